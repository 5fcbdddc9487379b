import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '@/components/ui/toasts';
import type { MealEntry } from '@/domain/meal';

/** Says "Saved" over the camera only. In the diary it would cover the search field. */
export function useSavedToast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', hideToast), [navigation]);

  return (saved: MealEntry[]) => {
    const [first] = saved;
    if (!first || !navigation.isFocused()) return;
    const one = {
      detail: t(`mealType.${first.mealType}`),
      open: () => navigation.navigate('Entry', { id: first.id }),
    };
    const several = {
      detail: t('import.photos', { total: saved.length }),
      open: () => navigation.navigate('Tabs', { screen: 'Timeline' }),
    };
    showToast('success', t('capture.saved'), saved.length > 1 ? several : one);
  };
}
