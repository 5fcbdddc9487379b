import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';

export function useDirections() {
  const { t } = useTranslation();
  return useAction(useServices().device.links.directions, t('place.noMapsApp')).run;
}
