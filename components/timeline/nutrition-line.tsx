import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { NUTRIENT_NAMES, type MealEntry, type Nutrient } from '@/domain/meal';
import { useFormats } from '@/hooks/use-formats';
import { NO_BREAK_SPACE } from '@/locales/formats';

/** Whatever nutrition is set, and nothing for the rest. */
export function NutritionLine({ entry }: { entry: MealEntry }) {
  const { t } = useTranslation();
  const formats = useFormats();

  function describe(nutrient: Nutrient) {
    const amount = entry[nutrient];
    return amount === null
      ? ''
      : t(`nutrientAtAGlance.${nutrient}`, { amount: formats.number(amount) });
  }
  const [calories, ...others] = NUTRIENT_NAMES.map(describe);
  // Lines break between amounts, never inside one.
  const details = others
    .filter(Boolean)
    .map((text) => text.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);

  if (!calories && !details) return null;
  return (
    <Row wrap style={styles.line}>
      {calories !== '' && <Text strong>{calories}</Text>}
      {details !== '' && (
        <Text variant="caption" color="muted" style={styles.details}>
          {details}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline', rowGap: 0 },
  details: { flexShrink: 1 },
});
