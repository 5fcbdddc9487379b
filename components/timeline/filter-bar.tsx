import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { TextField } from '@/components/ui/text-field';
import { GUTTER, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import { MEAL_TYPES } from '@/domain/meal';
import { togglingMealType, type MealFilter } from '@/domain/meal-query';

type Props = {
  filter: MealFilter;
  /** What the screen always filters by, which gets no chip. */
  preset: MealFilter;
  onChange(filter: MealFilter): void;
  /** The button beside the search field. */
  children: ReactNode;
};

export function FilterBar({ filter, preset, onChange, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const search = (text: string) => onChange({ ...filter, search: text });
  return (
    <View>
      <Row style={styles.top}>
        <Row style={styles.search}>
          <Icon name="search" size={18} color="muted" />
          <TextField
            label={t('timeline.search')}
            placeholder={t('timeline.search')}
            value={filter.search}
            onChangeText={search}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.field}
          />
          {filter.search !== '' && (
            <RoundButton
              label={t('timeline.clearSearch')}
              icon="close-circle"
              fill="clear"
              onPress={() => search('')}
            />
          )}
        </Row>
        {children}
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {!preset.wouldEatAgain && (
          <Chip
            label={t('meal.wouldEatAgain')}
            checked={filter.wouldEatAgain}
            onPress={() => onChange({ ...filter, wouldEatAgain: !filter.wouldEatAgain })}
          />
        )}
        {MEAL_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`mealType.${type}`)}
            checked={filter.mealTypes.includes(type)}
            onPress={() => onChange(togglingMealType(filter, type))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { paddingHorizontal: GUTTER },
  search: { flex: 1, paddingLeft: 14, borderRadius: RADIUS.round, backgroundColor: colors.surface },
  field: { flex: 1 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 2 },
}));
