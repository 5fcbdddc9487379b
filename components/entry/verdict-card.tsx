import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { RATINGS } from '@/domain/meal';
import { useChosenField, type EntryForm } from '@/hooks/use-entry-form';

export function VerdictCard({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const [rating, rate] = useChosenField(form, 'rating');
  const [again, setAgain] = useChosenField(form, 'wouldEatAgain');

  function press(star: number) {
    haptics.select();
    rate(star === rating ? null : star);
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={t('entry.rating')} style={styles.stars}>
        {RATINGS.map((star) => {
          const lit = star <= (rating ?? 0);
          return (
            <Tap
              key={star}
              role="radio"
              aria-checked={star === rating}
              aria-label={t('meal.stars', { count: star })}
              onPress={() => press(star)}
              style={styles.star}
            >
              <Icon name={lit ? 'star' : 'star-outline'} size={28} color={lit ? 'star' : 'muted'} />
            </Tap>
          );
        })}
      </View>
      <Chip
        label={t('meal.wouldEatAgain')}
        icon="repeat"
        fill="well"
        checked={again}
        onPress={() => setAgain(!again)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 0,
    paddingHorizontal: 6,
    paddingVertical: 8,
  },
  stars: { flexDirection: 'row' },
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
