import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/context/theme-context';
import type { MealEntry, Nutrient } from '@/domain/meal';
import { useFormats } from '@/hooks/use-formats';
import { NO_BREAK_SPACE } from '@/locales/formats';

// Korean always lists the three as 탄단지.
const MACROS = { en: ['proteinG', 'carbsG', 'fatG'], ko: ['carbsG', 'proteinG', 'fatG'] } as const;
const OTHERS = ['fiberG', 'sugarG', 'sodiumMg'] as const;

/** Whatever nutrition is set, and nothing for the rest. */
export function NutritionLine({ entry }: { entry: MealEntry }) {
  const { t } = useTranslation();
  const { language } = useTheme();
  const formats = useFormats();

  function describe(nutrient: Nutrient) {
    const amount = entry[nutrient];
    return amount === null
      ? ''
      : t(`nutrientAtAGlance.${nutrient}`, { amount: formats.number(amount) });
  }
  const calories = describe('calories');
  const others = [...MACROS[language], ...OTHERS].map(describe);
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
