import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MealRowProps } from '@/components/timeline/meal-row';
import { Card, Fill } from '@/components/ui/layout';
import { MealImage } from '@/components/ui/meal-image';
import { RoundButton } from '@/components/ui/round-button';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS } from '@/constants/theme';
import { describeCoordinates, placeOf } from '@/domain/place';
import { useFormats } from '@/hooks/use-formats';

import { useDirections } from './use-directions';

/** A pin's card, on the map and in its lists. */
export function PlaceRow({ entry, today, onOpen }: MealRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const openDirections = useDirections();
  const place = placeOf(entry);
  if (!place) return null;
  return (
    <Card style={styles.card}>
      <Tap testID="place-row" onPress={() => onOpen(entry.id)} style={styles.meal}>
        <MealImage photo={entry} size="thumbnail" style={styles.photo} />
        <Fill>
          <Text strong numberOfLines={1}>
            {entry.title ?? t(`mealType.${entry.mealType}`)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {entry.placeName ?? describeCoordinates(place)}
          </Text>
          <Text variant="caption" color="muted">
            {formats.dayAndTime(entry, today)}
          </Text>
        </Fill>
      </Tap>
      <RoundButton
        label={t('place.directions')}
        icon="navigate"
        fill="well"
        onPress={() => openDirections(place)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: GUTTER,
    marginBottom: 10,
    padding: 10,
  },
  meal: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: 64, height: 64, borderRadius: RADIUS.photo },
});
