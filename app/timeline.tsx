import { useTranslation } from 'react-i18next';

import { MealBrowser } from '@/components/timeline/meal-browser';
import { TabPage } from '@/components/ui/tab-page';
import { NO_FILTER } from '@/domain/meal-query';

export function TimelineScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('tabs.Timeline')}>
      <MealBrowser
        preset={NO_FILTER}
        defaultSort="newest"
        emptyIcon="restaurant-outline"
        emptyText={t('timeline.empty')}
      />
    </TabPage>
  );
}
