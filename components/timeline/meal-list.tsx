import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentType, type ReactNode } from 'react';

import { ErrorPage } from '@/components/ui/error-page';
import { Loading } from '@/components/ui/spinner';
import { useServices } from '@/context/services-context';
import type { MealEntry } from '@/domain/meal';
import { isByDate, withDays, type MealFilter, type Sort } from '@/domain/meal-query';
import { useMealPages } from '@/hooks/use-meals';
import { useToday } from '@/hooks/use-today';

import { DayHeading } from './day-heading';
import type { MealRowProps } from './meal-row';

// Holding the first visible row in place would hide a new meal above it.
const NO_ANCHOR = { disabled: true };

type Props = {
  filter: MealFilter;
  sort: Sort;
  RowView: ComponentType<MealRowProps>;
  /** Leaves out the day headings that a date sort has. */
  flat?: boolean;
  renderEmpty(filter: MealFilter): ReactNode;
  bottomClearance: number;
};

export function MealList({ filter, sort, RowView, flat, renderEmpty, bottomClearance }: Props) {
  const navigation = useNavigation();
  const { sync } = useServices();
  const today = useToday();
  const list = useRef<FlashListRef<string | MealEntry>>(null);
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useMealPages(
    filter,
    sort,
  );

  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter, sort]);

  if (isError) return <ErrorPage kind="diaryError" onRetry={refetch} />;
  if (!data) return <Loading />;

  const entries = data.pages.flatMap((page) => page.entries);
  // The last result stays up while the next one loads, and is drawn as what it is.
  const shown = data.pages[0] ?? { filter, sort };
  if (entries.length === 0) return renderEmpty(shown.filter);

  const headed = !flat && isByDate(shown.sort);
  const open = (id: string) => navigation.navigate('Entry', { id });

  async function loadMore() {
    // Asking during a refresh only joins it, and cancelling it would leave stale rows.
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    if (hasNextPage) await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={list}
      data={headed ? withDays(entries) : entries}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} today={today} />
        ) : (
          <RowView entry={item} today={today} dated={!headed} onOpen={open} />
        )
      }
      onViewableItemsChanged={({ viewableItems }) =>
        sync.prioritise(
          viewableItems.flatMap(({ item }) => (typeof item === 'object' ? item.id : [])),
        )
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 4, paddingBottom: bottomClearance }}
    />
  );
}
