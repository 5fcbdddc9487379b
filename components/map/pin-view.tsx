import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';

/** One meal's pin, or a cluster's count. */
export function PinView({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      {count === 1 ? (
        <View style={styles.pin}>
          <Icon name="ellipse" size={12} color="surface" />
        </View>
      ) : (
        <View style={[styles.pin, styles.cluster]}>
          <Text variant="tab" color="onInk">
            {count > 999 ? '999+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Marks the middle of the map that it is drawn over. */
export function CentrePin() {
  return (
    <View style={useStyles().centre}>
      <PinView count={1} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  target: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  pin: {
    ...centred,
    width: 32,
    height: 32,
    borderWidth: 3,
    borderRadius: RADIUS.round,
    borderColor: colors.surface,
    backgroundColor: colors.coral,
  },
  cluster: { width: 42, height: 42, backgroundColor: colors.ink },
  centre: { ...centred, ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
