import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}) {
  const styles = useStyles();
  const now = Math.min(done, total);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={now}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${(100 * now) / Math.max(total, 1)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: RADIUS.round, backgroundColor: colors.well },
  bar: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.ink },
}));
