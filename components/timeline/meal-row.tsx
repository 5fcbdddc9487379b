import { View } from 'react-native';

import { MealImage } from '@/components/ui/meal-image';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import type { MealEntry } from '@/domain/meal';
import { useFormats } from '@/hooks/use-formats';

import { MealBadges } from './meal-badges';
import { NutritionLine } from './nutrition-line';

export type MealRowProps = {
  entry: MealEntry;
  today: string;
  /** No heading above the row gives its day. */
  dated: boolean;
  onOpen(id: string): void;
};

export function MealRow({ entry, today, dated, onOpen }: MealRowProps) {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <Tap testID="meal-row" onPress={() => onOpen(entry.id)} style={styles.card}>
      <MealImage photo={entry} size="thumbnail" style={styles.photo} />
      <View style={styles.details}>
        <View style={styles.firstLine}>
          {entry.title ? (
            <Text variant="section" strong numberOfLines={2} style={styles.title}>
              {entry.title}
            </Text>
          ) : (
            <MealBadges entry={entry} />
          )}
          <Text variant="caption" color="muted" style={dated && styles.ownLine}>
            {dated ? formats.dayAndTime(entry, today) : formats.time(entry)}
          </Text>
        </View>
        {entry.title ? <MealBadges entry={entry} /> : null}
        <NutritionLine entry={entry} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: GUTTER,
    marginBottom: 10,
    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  photo: { width: 84, height: 84, borderRadius: RADIUS.photo },
  details: { flex: 1, gap: 4 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  ownLine: { width: '100%' },
}));
