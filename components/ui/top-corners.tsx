import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

const MARGIN = 10;

/** How far down the screen something must start to stay clear of the corner buttons. */
export const useTopClearance = () => useSafeAreaInsets().top + TOUCH_TARGET + 2 * MARGIN;

type Props = {
  /** Backs the buttons with a bar, once the photo has scrolled away. */
  solid?: boolean;
  children: ReactNode;
};

/** Floats buttons in the top corners of a photo, and keeps the status bar readable over it. */
export function TopCorners({ solid, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View
      style={[
        styles.corners,
        { paddingTop: insets.top + MARGIN },
        solid && { backgroundColor: colors.page },
      ]}
    >
      {focused && !solid && <StatusBar style="light" />}
      {!solid && (
        <LinearGradient
          colors={[colors.shade, colors.clear]}
          style={[styles.shade, { height: insets.top * 1.5 }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  corners: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingBottom: MARGIN,
    pointerEvents: 'box-none',
  },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
