import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/choice-sheet';
import type { IconName } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { SORTS, type MealFilter, type Sort } from '@/domain/meal-query';

import { FilterBar } from './filter-bar';
import { MealList } from './meal-list';
import { MealRow } from './meal-row';
import { NoMeals } from './no-meals';

type Props = { preset: MealFilter; defaultSort: Sort; emptyIcon: IconName; emptyText: string };

/** The diary as a list, with search, filters and sorting. */
export function MealBrowser({ preset, defaultSort, emptyIcon, emptyText }: Props) {
  const { t } = useTranslation();
  const clearance = useTabBarClearance();
  const [filter, setFilter] = useState(preset);
  const [sort, setSort] = useState(defaultSort);
  const [sorting, setSorting] = useState(false);
  return (
    <>
      <FilterBar filter={filter} preset={preset} onChange={setFilter}>
        <RoundButton
          label={t('timeline.sort')}
          icon="swap-vertical"
          fill={sort === defaultSort ? 'surface' : 'ink'}
          onPress={() => setSorting(true)}
        />
      </FilterBar>
      <MealList
        filter={filter}
        sort={sort}
        RowView={MealRow}
        bottomClearance={clearance}
        renderEmpty={(shown) => (
          <NoMeals
            filter={shown}
            preset={preset}
            onChange={setFilter}
            icon={emptyIcon}
            text={emptyText}
          />
        )}
      />
      {sorting && (
        <ChoiceSheet
          title={t('timeline.sort')}
          options={SORTS}
          chosen={sort}
          labelOf={(option) => t(`sort.${option}`)}
          onChoose={setSort}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
}
