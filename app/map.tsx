import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasMap } from '@/components/map/map-view';
import { MealMap } from '@/components/map/meal-map';
import { PlaceRow } from '@/components/map/place-row';
import { FilterBar } from '@/components/timeline/filter-bar';
import { MealList } from '@/components/timeline/meal-list';
import { NoMeals } from '@/components/timeline/no-meals';
import { RoundButton } from '@/components/ui/round-button';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { TabPage } from '@/components/ui/tab-page';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/theme';
import { LOCATED_FILTER, type MealFilter } from '@/domain/meal-query';

export function MapScreen() {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const clearance = useTabBarClearance();
  const [filter, setFilter] = useState(LOCATED_FILTER);
  const [listed, setListed] = useState(!hasMap);
  const renderEmpty = (shown: MealFilter) => (
    <NoMeals
      filter={shown}
      preset={LOCATED_FILTER}
      onChange={setFilter}
      icon="map-outline"
      text={t('map.empty')}
    />
  );
  return (
    <TabPage title={t('tabs.Map')}>
      <FilterBar filter={filter} preset={LOCATED_FILTER} onChange={setFilter}>
        {hasMap && (
          <RoundButton
            label={t(listed ? 'map.showMap' : 'map.showList')}
            icon={listed ? 'map-outline' : 'list'}
            fill="surface"
            onPress={() => setListed(!listed)}
          />
        )}
      </FilterBar>
      {!hasMap && (
        <Text variant="caption" color="muted" style={styles.notice}>
          {t('map.unavailable')}
        </Text>
      )}
      {listed ? (
        <MealList
          flat
          filter={filter}
          sort="newest"
          RowView={PlaceRow}
          bottomClearance={clearance}
          renderEmpty={renderEmpty}
        />
      ) : (
        <MealMap filter={filter} renderEmpty={renderEmpty} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
