import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import { NUTRIENTS, type Nutrient } from '@/domain/meal';
import { useTypedField, type EntryForm } from '@/hooks/use-entry-form';

import { FieldError } from './field-error';

const UNSET = '–';

function NutrientTile({ form, name, wide }: { form: EntryForm; name: Nutrient; wide: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useTypedField(form, name);
  const { unit, whole } = NUTRIENTS[name];
  const variant = name === 'calories' ? 'title' : 'section';
  return (
    <Fill style={wide && styles.wide}>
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
        {names.map((name, column) => (
          <NutrientTile key={name} form={form} name={name} wide={column === 2} />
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
  return (
    <Card style={styles.card}>
      <TileRow form={form} names={['calories']} />
      <View style={styles.rule} />
      <TileRow form={form} names={['proteinG', 'carbsG', 'fatG']} />
      <TileRow form={form} names={['fiberG', 'sugarG', 'sodiumMg']} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 4, paddingBottom: 8 },
  rule: { height: 1, marginBottom: 6, backgroundColor: colors.well },
  // The last column holds sodium, the longest number.
  wide: { flex: 1.5 },
  label: { marginBottom: -6 },
  value: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
