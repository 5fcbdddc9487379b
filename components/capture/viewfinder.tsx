import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { TopCorners } from '@/components/ui/top-corners';
import { useAction } from '@/components/ui/use-action';
import { GUTTER } from '@/constants/theme';
import { useServices, useSetting } from '@/context/services-context';
import type { PreviewProps } from '@/device/camera';

import { Blink } from './blink';
import type { CameraTrouble } from './camera-unavailable';
import { DiaryButton, SIDE_BUTTON_SIZE } from './diary-button';
import { ImportProgress } from './import-progress';
import { LocationOffer } from './location-offer';
import { PinchArea } from './pinch-area';
import { ShutterButton } from './shutter-button';
import type { LibraryImport } from './use-library-import';
import { useShot } from './use-shot';
import { ZoomBadge } from './zoom-badge';

const START_TIMEOUT_MS = 10_000;
const MAX_MAGNIFICATION = 5;

type Props = {
  library: LibraryImport;
  onOpenDiary(): void;
  onTrouble(trouble: CameraTrouble): void;
};

/** The live camera and its controls. The camera is on for as long as this is mounted. */
export function Viewfinder({ library, onOpenDiary, onTrouble }: Props) {
  const { t } = useTranslation();
  const { device, stores } = useServices();
  const insets = useSafeAreaInsets();
  const flash = useSetting('flash');
  const remember = useAction(stores.settings.update);
  const { sensor, shoot } = useShot(() => onTrouble('unanswered'));
  const [live, setLive] = useState(false);
  const [facing, setFacing] = useState<PreviewProps['facing']>('back');
  const [magnification, setMagnification] = useState(1);

  useEffect(() => {
    if (live) return;
    const timer = setTimeout(() => onTrouble('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [live, onTrouble]);

  function switchCamera() {
    setFacing(facing === 'back' ? 'front' : 'back');
    setMagnification(1);
  }

  const zoomBy = (factor: number) =>
    setMagnification((now) => Math.min(MAX_MAGNIFICATION, Math.max(1, now * factor)));

  return (
    <View style={styles.viewfinder}>
      <device.camera.Preview
        ref={sensor}
        facing={facing}
        flash={flash}
        magnification={magnification}
        onReady={() => setLive(true)}
        onError={() => onTrouble('failed')}
      />
      {/* These load the animation and gesture libraries, which must not hold up the camera. */}
      {live && <Blink />}
      {live && <PinchArea onPinch={zoomBy} />}
      <TopCorners>
        <RoundButton
          role="switch"
          aria-checked={flash}
          label={t('capture.flash')}
          icon={flash ? 'flash' : 'flash-off'}
          fill="scrim"
          onPress={() => remember.run({ flash: !flash })}
        />
        <RoundButton
          label={t('capture.switchCamera')}
          icon="camera-reverse"
          fill="scrim"
          onPress={switchCamera}
        />
      </TopCorners>
      <View style={[styles.foot, { bottom: insets.bottom + 20 }]}>
        <LocationOffer />
        <ImportProgress />
        {magnification > 1 && (
          <ZoomBadge magnification={magnification} onReset={() => setMagnification(1)} />
        )}
        <Row style={styles.controls}>
          <DiaryButton onPress={onOpenDiary} />
          <ShutterButton live={live} onPress={shoot} />
          <RoundButton
            label={t('capture.addFromLibrary')}
            icon="images"
            fill="scrim"
            size={SIDE_BUTTON_SIZE}
            disabled={library.busy}
            onPress={library.pick}
          />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  foot: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    gap: GUTTER,
    pointerEvents: 'box-none',
  },
  controls: { justifyContent: 'space-between', paddingHorizontal: 20 },
});
