import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WithMeal } from '@/components/entry/with-meal';
import { BackButton } from '@/components/ui/back-button';
import { DarkPage } from '@/components/ui/layout';
import { MealImage } from '@/components/ui/meal-image';
import { TopCorners } from '@/components/ui/top-corners';
import type { ScreenProps } from '@/constants/routes';

export function PhotoScreen({ route }: ScreenProps<'Photo'>) {
  const { t } = useTranslation();
  return (
    <WithMeal id={route.params.id}>
      {(entry) => (
        <DarkPage>
          <TopCorners>
            <BackButton fill="scrim" />
          </TopCorners>
          <MealImage
            whole
            photo={entry}
            size="photo"
            label={t('entry.photo')}
            style={StyleSheet.absoluteFill}
          />
        </DarkPage>
      )}
    </WithMeal>
  );
}
