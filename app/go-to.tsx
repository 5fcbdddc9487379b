import { useTranslation } from 'react-i18next';

import { MealBrowser } from '@/components/timeline/meal-browser';
import { TabPage } from '@/components/ui/tab-page';
import { GO_TO_FILTER } from '@/domain/meal-query';

export function GoToScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('timeline.goToTitle')}>
      <MealBrowser
        preset={GO_TO_FILTER}
        defaultSort="ratingHigh"
        emptyIcon="repeat"
        emptyText={t('timeline.goToEmpty')}
      />
    </TabPage>
  );
}
