import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { GrowingTextField } from '@/components/ui/text-field';
import { useTypedField, type EntryForm } from '@/hooks/use-entry-form';

import { FieldError } from './field-error';

export function NoteCard({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text aria-hidden variant="caption" color="muted">
        {t('entry.note')}
      </Text>
      <GrowingTextField
        {...useTypedField(form, 'note')}
        label={t('entry.note')}
        placeholder={t('entry.noteHint')}
      />
      <FieldError form={form} name="note" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 4 } });
