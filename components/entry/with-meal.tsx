import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorPage } from '@/components/ui/error-page';
import { Page } from '@/components/ui/layout';
import { MessagePage } from '@/components/ui/message';
import { PushedPage } from '@/components/ui/pushed-page';
import type { MealEntry } from '@/domain/meal';
import { useMeal } from '@/hooks/use-meals';

/** Loads a meal for its screen, which another device may delete at any time. */
export function WithMeal({ id, children }: { id: string; children(entry: MealEntry): ReactNode }) {
  const { t } = useTranslation();
  const { entry, isPending, isError, refetch } = useMeal(id);
  if (entry) return children(entry);
  if (isPending) return <Page />;
  return (
    <PushedPage>
      {isError ? (
        <ErrorPage kind="diaryError" onRetry={refetch} />
      ) : (
        <MessagePage icon="trash-outline" body={t('entry.gone')} />
      )}
    </PushedPage>
  );
}
