import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Card, Fill } from './layout';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

export type ListRowProps = TapProps & {
  label: string;
  icon?: IconName;
  danger?: boolean;
  end?: ReactNode;
};

export function ListRow({ label, icon, danger, end, ...props }: ListRowProps) {
  const color = danger ? 'coral' : 'ink';
  return (
    <Tap aria-label={label} {...props} style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <Fill>
        <Text color={color}>{label}</Text>
      </Fill>
      {end}
    </Tap>
  );
}

export const Chevron = () => <Icon name="chevron-forward" size={16} color="muted" />;

/** A card of rows, which bring their own height. */
export function ListCard({ children }: { children: ReactNode }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 6 },
  card: { gap: 0, paddingVertical: 4 },
});
