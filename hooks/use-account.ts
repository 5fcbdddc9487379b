import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';

export const useAccount = () => useStore(useServices().account.state);

export function useSyncStatus() {
  const { sync } = useServices();
  const counts = useQuery({
    queryKey: ['syncCounts'],
    queryFn: () => sync.counts(),
    enabled: useIsFocused(),
  });
  return { ...useStore(sync.state), counts: counts.data };
}

export function useLostValues(id: string) {
  const { conflicts } = useServices();
  return useQuery({ queryKey: ['lostValues', id], queryFn: () => conflicts.find(id) }).data;
}
