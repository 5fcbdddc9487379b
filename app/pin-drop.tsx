import { useTranslation } from 'react-i18next';

import { WithMeal } from '@/components/entry/with-meal';
import { PinDrop } from '@/components/map/pin-drop';
import { PushedPage } from '@/components/ui/pushed-page';
import type { ScreenProps } from '@/constants/routes';
import { LOCATED_FILTER } from '@/domain/meal-query';
import { placeOf } from '@/domain/place';
import { useLatestMeal } from '@/hooks/use-meals';

export function PinDropScreen({ route }: ScreenProps<'PinDrop'>) {
  const { t } = useTranslation();
  const lastLocated = useLatestMeal(LOCATED_FILTER);
  return (
    <WithMeal id={route.params.id}>
      {(entry) => (
        <PushedPage title={t('place.set')}>
          {lastLocated !== undefined && (
            <PinDrop
              entry={entry}
              start={placeOf(entry) ?? (lastLocated && placeOf(lastLocated))}
            />
          )}
        </PushedPage>
      )}
    </WithMeal>
  );
}
