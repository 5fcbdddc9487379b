import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import { RATINGS, type MealEntry } from '@/domain/meal';

export function MealBadges({
  entry: { mealType, rating, wouldEatAgain, syncState },
}: {
  entry: MealEntry;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badges}>
      <View style={styles.type}>
        <Text variant="caption" strong>
          {t(`mealType.${mealType}`)}
        </Text>
      </View>
      <Row>
        {rating !== null && (
          <View role="img" aria-label={t('meal.stars', { count: rating })} style={styles.stars}>
            {RATINGS.map((star) => (
              <Icon
                key={star}
                name={star <= rating ? 'star' : 'star-outline'}
                size={14}
                color={star <= rating ? 'star' : 'muted'}
              />
            ))}
          </View>
        )}
        {wouldEatAgain && (
          <View role="img" aria-label={t('meal.wouldEatAgain')}>
            <Icon name="repeat" size={18} color="coral" />
          </View>
        )}
        {syncState === 'conflict' && (
          <View role="img" aria-label={t('conflict.badge')}>
            <Icon name="git-compare-outline" size={16} color="coral" />
          </View>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  type: {
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  stars: { flexDirection: 'row' },
}));
