import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

const ICON_ON = {
  scrim: 'onPhoto',
  surface: 'ink',
  well: 'ink',
  ink: 'onInk',
  clear: 'muted',
} satisfies Partial<Record<ColorName, ColorName>>;

type Props = TapProps & {
  label: string;
  icon: IconName;
  fill: keyof typeof ICON_ON;
  size?: number;
};

export function RoundButton({ label, icon, fill, size = TOUCH_TARGET, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <Tap
      aria-label={label}
      {...props}
      style={[styles.round, { width: size, height: size, backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={ICON_ON[fill]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
