import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import type { MealFilter } from '@/domain/meal-query';
import { createPins } from '@/domain/pins';
import { areTilesServed, tileSource } from '@/services/map-tiles';
import { NOT_FROM_THE_DIARY } from '@/services/read-cache';

import { useOnline } from './use-presence';

const PROBE_AGAIN_MS = 30_000;

export function usePins(filter: MealFilter) {
  const { device, stores } = useServices();
  return useQuery({
    queryKey: ['pins', filter],
    queryFn: async () => {
      const [places, latest] = await Promise.all([
        stores.queries.places(filter),
        stores.queries.latest(filter),
      ]);
      return { filter, pins: createPins(places, device.maps.widestView, latest?.lng ?? 0) };
    },
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

/** The tiles for the theme and language in use, and whether only cached ones can be had. */
export function useTiles() {
  const { mapbox } = useServices().device.maps;
  const { language, scheme } = useTheme();
  const online = useOnline();
  const source = mapbox && tileSource(mapbox, language, scheme);
  const { data: served } = useQuery({
    queryKey: ['tilesServed', source, online],
    queryFn: source && online ? () => areTilesServed(source) : skipToken,
    staleTime: PROBE_AGAIN_MS,
    refetchInterval: (query) => query.state.data === false && PROBE_AGAIN_MS,
    meta: NOT_FROM_THE_DIARY,
  });
  return {
    tiles: source && { ...source, cachedOnly: !served },
    offline: !online || served === false,
  };
}
