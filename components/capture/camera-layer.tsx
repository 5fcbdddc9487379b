import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { COLORS } from '@/constants/theme';
import type { Camera } from '@/device/camera';
import type { Viewfinder } from '@/services/viewfinder';

type Props = { camera: Camera; viewfinder: Viewfinder; children: ReactNode };

/**
 * The preview, under every screen. It mounts before them, so that they load while the camera
 * warms up, and no navigator can detach it in mid-shot.
 */
export function CameraLayer({ camera, viewfinder, children }: Props) {
  const { attach, ready, fail } = viewfinder;
  const { allowed, wanted, fault, facing, flash, magnification } = useStore(viewfinder.state);
  const [started, setStarted] = useState(false);

  useEffect(() => {
    if (allowed === null) return;
    const timer = setTimeout(() => setStarted(true));
    return () => clearTimeout(timer);
  }, [allowed]);

  return (
    <View style={styles.layer}>
      {allowed && wanted && !fault && (
        <camera.Preview
          ref={attach}
          facing={facing}
          flash={flash}
          magnification={magnification}
          onReady={ready}
          onError={() => fail('failed')}
        />
      )}
      {started && children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.night },
});
