import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';

const FADE = {
  animationName: { from: { opacity: 0.85 }, to: { opacity: 0 } },
  animationDuration: 220,
};

/** Darkens the preview for a moment at each exposure. */
export function Blink() {
  const styles = useStyles();
  const exposures = useStore(useServices().shutter.state, (shutter) => shutter.exposures);
  const [exposuresAtMount] = useState(exposures);
  if (exposures === exposuresAtMount) return null;
  return <Animated.View key={exposures} testID="blink" style={[styles.curtain, FADE]} />;
}

const useStyles = themedStyles((colors) => ({
  curtain: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    backgroundColor: colors.night,
    pointerEvents: 'none',
  },
}));
