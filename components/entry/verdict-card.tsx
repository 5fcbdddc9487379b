import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-row';
import { Tap } from '@/components/ui/tap';
import { SwitchRow } from '@/components/ui/switch-row';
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
    <ListCard>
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
              <Icon name={lit ? 'star' : 'star-outline'} size={30} color={lit ? 'star' : 'muted'} />
            </Tap>
          );
        })}
      </View>
      <SwitchRow
        on={again}
        icon="repeat"
        label={t('meal.wouldEatAgain')}
        onPress={() => setAgain(!again)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', marginTop: 6, marginLeft: -9 },
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
