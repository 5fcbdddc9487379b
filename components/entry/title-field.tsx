import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GrowingTextField } from '@/components/ui/text-field';
import { useTypedField, type EntryForm } from '@/hooks/use-entry-form';

import { FieldError } from './field-error';

export function TitleField({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  return (
    <View>
      <GrowingTextField
        {...useTypedField(form, 'title')}
        oneParagraph
        variant="headline"
        label={t('entry.title')}
        placeholder={t('entry.titleHint')}
      />
      <FieldError form={form} name="title" />
    </View>
  );
}
