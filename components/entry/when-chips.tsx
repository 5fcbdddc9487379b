import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { Row } from '@/components/ui/layout';
import { MEAL_TYPES, type MealType } from '@/domain/meal';
import { useChosenField, type EntryForm } from '@/hooks/use-entry-form';
import { useFormats } from '@/hooks/use-formats';
import { useToday } from '@/hooks/use-today';

import { DateTimeSheet } from './date-time-sheet';

/** The meal type and the time, each opening its picker. */
export function WhenChips({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [mealType, setMealType] = useChosenField(form, 'mealType');
  const [capturedAt, setCapturedAt] = useChosenField(form, 'capturedAt');
  const [picking, setPicking] = useState<'type' | 'time' | null>(null);
  const moment = { capturedAt, utcOffsetMin: form.entry.utcOffsetMin };
  const nameOf = (type: MealType) => t(`mealType.${type}`);
  const close = () => setPicking(null);
  return (
    <Row wrap style={styles.chips}>
      <Chip
        picks={t('entry.mealType')}
        label={nameOf(mealType)}
        onPress={() => setPicking('type')}
      />
      <Chip
        picks={t('entry.dateTime')}
        label={formats.dayAndTime(moment, today)}
        onPress={() => setPicking('time')}
      />
      {picking === 'type' && (
        <ChoiceSheet
          title={t('entry.mealType')}
          options={MEAL_TYPES}
          chosen={mealType}
          labelOf={nameOf}
          onChoose={setMealType}
          onClose={close}
        />
      )}
      {picking === 'time' && (
        <DateTimeSheet moment={moment} onChange={setCapturedAt} onClose={close} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, marginTop: -8, marginBottom: -2 } });
