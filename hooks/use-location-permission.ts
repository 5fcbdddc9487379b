import { useQuery } from '@tanstack/react-query';

import { useServices, useSetting } from '@/context/services-context';
import { NOT_FROM_THE_DIARY } from '@/services/read-cache';

import { useForeground } from './use-presence';

/** Undefined until it is known. Looks again on each return, perhaps from Settings. */
export function useLocationPermission(): boolean | undefined {
  const { permission } = useServices().device.locator;
  return useQuery({
    queryKey: ['locationPermission', useForeground(), useSetting('autoLocation')],
    queryFn: async () => (await permission.check()).granted,
    staleTime: 0,
    gcTime: 0,
    meta: NOT_FROM_THE_DIARY,
  }).data;
}
