import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';
import type { MealEntry } from '@/domain/meal';
import { isTypedField, writeField } from '@/domain/typed-fields';
import { useLostValues } from '@/hooks/use-account';
import { useFormats } from '@/hooks/use-formats';
import { useToday } from '@/hooks/use-today';

import { fieldLabel } from './field-label';

export function ConflictBanner({ entry }: { entry: MealEntry }) {
  const { t } = useTranslation();
  const { conflicts } = useServices();
  const formats = useFormats();
  const today = useToday();
  const lost = useLostValues(entry.id);
  const settle = useAction((choice: 'restore' | 'dismiss') => {
    // A focused field would keep its old text, and write it back over the restored one.
    Keyboard.dismiss();
    return conflicts[choice](entry.id);
  });
  const other = { ...entry, ...lost };

  function describe(field: string): string[] {
    if (isTypedField(field))
      return [`${fieldLabel(t, field)}: ${writeField(other[field]) || t('conflict.none')}`];
    const descriptions: Record<string, string> = {
      mealType: `${t('entry.mealType')}: ${t(`mealType.${other.mealType}`)}`,
      capturedAt: `${t('entry.dateTime')}: ${formats.dayAndTime(other, today)}`,
      rating: `${t('entry.rating')}: ${other.rating ?? t('conflict.none')}`,
      wouldEatAgain: `${t('meal.wouldEatAgain')}: ${t(other.wouldEatAgain ? 'conflict.yes' : 'conflict.no')}`,
      lat: t('conflict.pin'),
      photo: t('conflict.photo'),
    };
    return descriptions[field] ? [descriptions[field]] : [];
  }

  return (
    <Banner icon="git-compare-outline" text={t('conflict.body')}>
      <Text selectable color="muted">
        {Object.keys(lost ?? {})
          .flatMap(describe)
          .join('\n')}
      </Text>
      <Row wrap>
        <Button
          compact
          kind="soft"
          label={t('conflict.dismiss')}
          onPress={() => settle.run('dismiss')}
        />
        <Button compact label={t('conflict.restore')} onPress={() => settle.run('restore')} />
      </Row>
    </Banner>
  );
}
