import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { ListRow, type ListRowProps } from './list-row';

/** The whole row is the control, and the switch is its picture. */
export function SwitchRow({ on, ...row }: ListRowProps & { on: boolean }) {
  return <ListRow {...row} role="switch" aria-checked={on} end={<Toggle on={on} />} />;
}

function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : 150;
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          on && styles.thumbOn,
          { transitionProperty: 'left', transitionDuration },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.well },
  trackOn: { backgroundColor: colors.ink },
  thumb: {
    left: 0,
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    backgroundColor: colors.muted,
  },
  thumbOn: { left: 20, backgroundColor: colors.onInk },
}));
