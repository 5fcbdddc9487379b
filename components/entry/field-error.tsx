import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorText } from '@/components/ui/error-text';
import { limitOf, type FieldProblem, type TypedField } from '@/domain/typed-fields';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useFormats } from '@/hooks/use-formats';

import { fieldLabel } from './field-label';

/** Why a field isn't saved and, for a number, what stays stored meanwhile. */
export function FieldError({ form, name }: { form: EntryForm; name: TypedField }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const problem = useFormState({ control: form.control, name }).errors[name]?.message as
    FieldProblem | undefined;
  if (!problem) return null;

  const [field, stored] = [fieldLabel(t, name), form.entry[name]];
  const reason = t(`fieldError.${problem}`, { max: formats.number(limitOf(name)) });
  const outcome =
    typeof stored === 'number'
      ? t('fieldError.kept', { field, value: formats.number(stored) })
      : t('fieldError.unsaved', { field });
  return <ErrorText>{`${reason} ${outcome}`}</ErrorText>;
}
