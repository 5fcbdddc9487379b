import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';

import { useCoverApp } from './sheet-host';
import { Text } from './text';

const SLIDE = { duration: 220 };
// A sheet must not stay untouchable if the end of its slide goes unreported.
const LONGEST_SLIDE_MS = 2000;

type Props = {
  label: string;
  /** Shows the label as a heading. */
  headed?: boolean;
  /** Leaves drags on the content to the wheels in it. */
  holdsWheels?: boolean;
  onClose(): void;
  /** How long it ignores touches once open, for when it rises under a tapping finger. */
  guardMs?: number;
  children: ReactNode;
};

/** Shown for as long as it is mounted. */
export function Sheet({ label, headed, holdsWheels, onClose, guardMs = 0, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { device, presence } = useServices();
  const [settled, setSettled] = useState(false);
  // While it slides, a tap meant for one button could land on another.
  const [guarded, setGuarded] = useState(true);

  useCoverApp();
  useEffect(() => device.system.interceptBack(onClose), [device, onClose]);
  useEffect(() => presence.onReturnFromLongAbsence(onClose), [presence, onClose]);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const timer = setTimeout(() => setGuarded(false), settled ? guardMs : LONGEST_SLIDE_MS);
    return () => clearTimeout(timer);
  }, [settled, guardMs]);

  return (
    <Portal>
      <GestureHandlerRootView
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <BottomSheet
          // Its defaults announce an English "Bottom Sheet" slider, and hide the content on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Background}
          handleComponent={Handle}
          animationConfigs={SLIDE}
          topInset={insets.top + GUTTER}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          onChange={() => setSettled(true)}
          enableContentPanningGesture={!holdsWheels}
          onClose={onClose}
        >
          <BottomSheetScrollView scrollEnabled={!holdsWheels}>
            <View style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
              {headed && (
                <Text variant="section" role="heading" style={styles.heading}>
                  {label}
                </Text>
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {guarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </Portal>
  );
}

function Background() {
  return <View style={useStyles().background} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: RADIUS.round,
    opacity: 0.35,
    backgroundColor: colors.muted,
  },
  heading: { marginBottom: 6 },
  content: { paddingTop: 8, paddingHorizontal: GUTTER + 4 },
}));
