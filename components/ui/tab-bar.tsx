import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, GUTTER, RADIUS } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { themedStyles, useTheme } from '@/context/theme-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { Icon } from './icon';
import { RoundButton } from './round-button';
import { Tap } from './tap';
import { Text } from './text';

const HEIGHT = 62;
const TABS = [
  { name: 'Timeline', icon: 'albums' },
  { name: 'Map', icon: 'map' },
  { name: 'GoTo', icon: 'repeat' },
  { name: 'Settings', icon: 'settings' },
] as const;

// VoiceOver has no trait for a tab, and would not say that it can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const useBottomMargin = () => Math.max(useSafeAreaInsets().bottom, GUTTER);

/** How much of the screen's foot the floating bar covers. */
export const useTabBarClearance = () => useBottomMargin() + HEIGHT + 12;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { haptics } = useServices().device;
  const styles = useStyles();
  const bottom = useBottomMargin();
  const transitionDuration = useReducedMotion() ? 0 : 180;
  const current = TABS.findIndex((tab) => tab.name === state.routes[state.index]?.name);

  function open(name: string) {
    haptics.select();
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { bottom }]}>
      <View style={styles.pill}>
        <BlurView tint={scheme} intensity={40} style={styles.blur}>
          <View style={styles.glass} />
        </BlurView>
        <View role="tablist" style={styles.tabs}>
          <Animated.View
            style={[
              styles.highlight,
              {
                left: `${(100 * current) / TABS.length}%`,
                transitionProperty: 'left',
                transitionDuration,
              },
            ]}
          />
          {TABS.map(({ name, icon }, index) => {
            const selected = index === current;
            const color = selected ? 'ink' : 'muted';
            return (
              <Tap
                key={name}
                role={TAB_ROLE}
                aria-selected={selected}
                aria-label={t(`tabs.${name}`)}
                onPress={() => open(name)}
                style={styles.tab}
              >
                <Icon name={selected ? icon : `${icon}-outline`} size={22} color={color} />
                <Text variant="tab" color={color} numberOfLines={1}>
                  {t(`tabs.${name}`)}
                </Text>
              </Tap>
            );
          })}
        </View>
      </View>
      <RoundButton
        label={t('tabs.Capture')}
        icon="camera"
        fill="ink"
        size={HEIGHT}
        onPress={() => open('Capture')}
        style={styles.camera}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { position: 'absolute', left: 12, right: 12, flexDirection: 'row', gap: 8 },
  pill: { flex: 1, padding: 4, borderRadius: RADIUS.round, boxShadow: FLOATING_SHADOW },
  blur: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: HEIGHT / 2 },
  glass: {
    flex: 1,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.glass,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  highlight: {
    position: 'absolute',
    width: `${100 / TABS.length}%`,
    height: '100%',
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  camera: { boxShadow: FLOATING_SHADOW },
}));
