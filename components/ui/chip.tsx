import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';

import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

type Props = {
  label: string;
  onPress(): void;
  /** Makes the chip a toggle. */
  checked?: boolean;
  /** Makes the chip show the value of this field, and open its picker. */
  picks?: string;
};

export function Chip({ label, onPress, checked, picks }: Props) {
  const { colors } = useTheme();
  const { haptics } = useServices().device;
  const color = checked ? 'onInk' : 'ink';
  return (
    <Tap
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={picks ? `${picks}: ${label}` : label}
      style={styles.target}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <View style={[styles.pill, { backgroundColor: colors[checked ? 'ink' : 'surface'] }]}>
        <Text strong color={color} style={styles.label}>
          {label}
        </Text>
        {picks && <Icon name="chevron-down" size={14} color="muted" />}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.panel,
  },
  label: { flexShrink: 1 },
});
