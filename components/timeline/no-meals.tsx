import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Message } from '@/components/ui/message';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { isNarrowed, type MealFilter } from '@/domain/meal-query';
import { isSearchTooLong, MAX_SEARCH_LENGTH } from '@/domain/search';

type Props = {
  filter: MealFilter;
  preset: MealFilter;
  onChange(filter: MealFilter): void;
  /** For when no search or chip is the reason. */
  icon: IconName;
  text: string;
};

export function NoMeals({ filter, preset, onChange, icon, text }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const reason = isSearchTooLong(filter.search)
    ? t('timeline.searchTooLong', { max: MAX_SEARCH_LENGTH })
    : undefined;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.empty, { paddingBottom }]}
    >
      {isNarrowed(filter, preset) ? (
        <Message icon="search" title={t('timeline.noMatches')} body={reason}>
          <Button
            label={t('timeline.clearFilters')}
            kind="soft"
            onPress={() => onChange(preset)}
            style={styles.clear}
          />
        </Message>
      ) : (
        <Message icon={icon} body={text} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // High enough to stay above the keyboard.
  empty: { paddingTop: 72, paddingHorizontal: 40 },
  clear: { alignSelf: 'center' },
});
