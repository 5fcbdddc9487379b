import { StyleSheet } from 'react-native';

import { GUTTER, RADIUS, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const KINDS = {
  main: { fill: 'ink', text: 'onInk' },
  soft: { fill: 'well', text: 'ink' },
  danger: { fill: 'coral', text: 'onInk' },
  plain: { fill: 'clear', text: 'ink' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

type Props = TapProps & {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a row of buttons inside a card. */
  compact?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  kind = 'main',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const { fill, text } = KINDS[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, compact && styles.compact, { backgroundColor: colors[fill] }, style]}
    >
      {busy ? <Spinner color={text} /> : icon && <Icon name={icon} size={18} color={text} />}
      <Text strong centered color={text} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  compact: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
