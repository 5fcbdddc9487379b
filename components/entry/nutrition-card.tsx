import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TOUCH_TARGET } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/theme-context';
import { NUTRIENTS, type Nutrient } from '@/domain/meal';
import { useTypedField, type EntryForm } from '@/hooks/use-entry-form';

import { FieldError } from './field-error';

const UNSET = '–';
const IN_THREES: Nutrient[][] = [
  ['proteinG', 'carbsG', 'fatG'],
  ['fiberG', 'sugarG', 'sodiumMg'],
];
const IN_TWOS: Nutrient[][] = [
  ['proteinG', 'carbsG'],
  ['fatG', 'fiberG'],
  ['sugarG', 'sodiumMg'],
];
// The narrowest screen that fits three of the longest amounts, at the default text size.
const WIDTH_FOR_THREE = 330;

function NutrientTile({ form, name }: { form: EntryForm; name: Nutrient }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useTypedField(form, name);
  const { unit, whole } = NUTRIENTS[name];
  const variant = name === 'calories' ? 'title' : 'section';
  return (
    <Fill>
      <Text aria-hidden variant="caption" color="muted" style={styles.label}>
        {t(`nutrient.${name}`)}
      </Text>
      <View style={styles.value}>
        {/* An unseen copy of the number puts the unit right after it. */}
        <Text aria-hidden variant={variant} color="unseen" numberOfLines={1} ellipsizeMode="clip">
          {input.value || UNSET}
          <Text variant="caption" color="muted">{` ${unit}`}</Text>
        </Text>
        <TextField
          {...input}
          variant={variant}
          color={input['aria-invalid'] ? 'coral' : 'ink'}
          label={t(`nutrient.${name}`)}
          accessibilityHint={unit}
          placeholder={UNSET}
          inputMode={whole ? 'numeric' : 'decimal'}
          enterKeyHint="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Fill>
  );
}

function TileRow({ form, names }: { form: EntryForm; names: Nutrient[] }) {
  return (
    <View>
      <Row>
        {names.map((name) => (
          <NutrientTile key={name} form={form} name={name} />
        ))}
      </Row>
      {names.map((name) => (
        <FieldError key={name} form={form} name={name} />
      ))}
    </View>
  );
}

export function NutritionCard({ form }: { form: EntryForm }) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const cramped = screen.width < WIDTH_FOR_THREE * screen.fontScale * useTheme().fontScale;
  return (
    <Card style={styles.card}>
      <TileRow form={form} names={['calories']} />
      <View style={styles.rule} />
      {(cramped ? IN_TWOS : IN_THREES).map((names) => (
        <TileRow key={names[0]} form={form} names={names} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 4, paddingBottom: 8 },
  rule: { height: 1, marginBottom: 6, backgroundColor: colors.well },
  label: { marginBottom: -6 },
  value: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
