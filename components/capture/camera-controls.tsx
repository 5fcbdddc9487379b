import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Fill, Row } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { TopCorners } from '@/components/ui/top-corners';
import { useAction } from '@/components/ui/use-action';
import { GUTTER } from '@/constants/theme';
import { useServices, useSetting } from '@/context/services-context';

import { Blink } from './blink';
import { DiaryButton, SIDE_BUTTON_SIZE } from './diary-button';
import { ImportProgress } from './import-progress';
import { LocationOffer } from './location-offer';
import { PinchArea } from './pinch-area';
import { ShutterButton } from './shutter-button';
import type { LibraryImport } from './use-library-import';
import { useShot } from './use-shot';
import { ZoomBadge } from './zoom-badge';

export type CameraScreenProps = { library: LibraryImport; onOpenDiary(): void };

export function CameraControls({ library, onOpenDiary }: CameraScreenProps) {
  const { t } = useTranslation();
  const { shutter, stores, viewfinder } = useServices();
  const { live, warm, magnification } = useStore(viewfinder.state);
  const insets = useSafeAreaInsets();
  const flash = useSetting('flash');
  const remember = useAction(stores.settings.update);
  const shoot = useShot();

  function switchCamera() {
    // Android would drop the shot that is under way.
    if (!shutter.state.getState().busy) viewfinder.switchCamera();
  }

  return (
    <Fill>
      <Blink />
      {warm && <PinchArea onPinch={viewfinder.zoomBy} />}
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
          <ZoomBadge magnification={magnification} onReset={viewfinder.resetZoom} />
        )}
        <Row style={styles.controls}>
          <DiaryButton showsPhoto={warm} onPress={onOpenDiary} />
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
    </Fill>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    gap: GUTTER,
    pointerEvents: 'box-none',
  },
  controls: { justifyContent: 'space-between', paddingHorizontal: 20 },
});
