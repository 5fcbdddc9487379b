import { useEffect, useState } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/services-context';
import type { MealEntry } from '@/domain/meal';
import { isTypedField, readField, writeField, type TypedField } from '@/domain/typed-fields';

type ChosenField = 'mealType' | 'rating' | 'wouldEatAgain' | 'capturedAt';
type FormValues = Record<TypedField, string> & Pick<MealEntry, ChosenField>;

export type EntryForm = Pick<UseFormReturn<FormValues>, 'control' | 'setValue'> & {
  entry: MealEntry;
};

const valuesOf = (entry: MealEntry) =>
  Object.fromEntries(
    Object.entries(entry).map(([name, value]) => [
      name,
      isTypedField(name) ? writeField(entry[name]) : value,
    ]),
  ) as FormValues;

export function useEntryForm(entry: MealEntry): EntryForm {
  const [defaultValues] = useState(() => valuesOf(entry));
  const { control, setValue } = useForm<FormValues>({ mode: 'onChange', defaultValues });
  return { control, setValue, entry };
}

/** A field that is set with a tap. */
export function useChosenField<Name extends ChosenField>(
  { control, entry }: EntryForm,
  name: Name,
) {
  const { drafts } = useServices();
  const { value, onChange } = useController({ control, name }).field;
  const current = entry[name];
  useEffect(() => void onChange(current), [onChange, current]);

  function choose(chosen: MealEntry[Name]) {
    onChange(chosen);
    drafts.stage(entry.id, { [name]: chosen });
  }
  return [value as MealEntry[Name], choose] as const;
}

/** A field that is typed into. Text that is invalid stays on screen, and is not saved. */
export function useTypedField({ control, setValue, entry }: EntryForm, name: TypedField) {
  const { drafts } = useServices();
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text) => readField(name, text).problem ?? true },
  });

  // Follows changes from elsewhere, but never while focused: that would break Korean typing.
  const current = writeField(entry[name]);
  const atRest = !focused && !readField(name, field.value).problem;
  useEffect(() => {
    if (atRest) setValue(name, current);
  }, [atRest, current, name, setValue]);

  function onChangeText(text: string) {
    field.onChange(text);
    const reading = readField(name, text);
    if (reading.problem) drafts.withdraw(entry.id, name);
    else drafts.stage(entry.id, { [name]: reading.value });
  }

  return {
    value: field.value,
    'aria-invalid': fieldState.invalid,
    onChangeText,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  };
}
