import {
  NOTE_MAX_LENGTH,
  NUTRIENTS,
  PLACE_NAME_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  type Nutrient,
} from './meal';
import { mealDetailsSchema } from './meal-schema';

const TEXT_LIMITS = {
  title: TITLE_MAX_LENGTH,
  note: NOTE_MAX_LENGTH,
  placeName: PLACE_NAME_MAX_LENGTH,
};

export type TypedField = Nutrient | keyof typeof TEXT_LIMITS;
export type FieldProblem =
  'tooLong' | 'notANumber' | 'negative' | 'tooBig' | 'notWhole' | 'ambiguous';
type Reading = { value: string | number | null; problem?: never } | { problem: FieldProblem };

export const isNutrient = (field: string): field is Nutrient => field in NUTRIENTS;
export const isTypedField = (field: string): field is TypedField =>
  isNutrient(field) || field in TEXT_LIMITS;
export const limitOf = (field: TypedField) =>
  isNutrient(field) ? NUTRIENTS[field].max : TEXT_LIMITS[field];

const PLAIN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

function readAmount(nutrient: Nutrient, typed: string): Reading {
  const { whole, max } = NUTRIENTS[nutrient];
  // Only full-width forms are folded: all of NFKC would read 5² as 52.
  const text = typed.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'));
  if (/^[-−–]\s*[\d.,]/.test(text)) return { problem: 'negative' };
  // Sodium 1,200 and protein 1.200 are clear. With the marks swapped, either reading is likely.
  if ((whole ? /^[1-9]\d?\.\d{3}$/ : /^[1-9]\d{0,2},\d{3}$/).test(text))
    return { problem: 'ambiguous' };

  const grouped = GROUPED.test(text);
  if (!grouped && !PLAIN.test(text)) return { problem: 'notANumber' };
  const value = Number(text.replaceAll(',', grouped ? '' : '.'));
  if (!mealDetailsSchema.shape[nutrient].safeParse(value).success) {
    return { problem: value > max ? 'tooBig' : 'notWhole' };
  }
  // Calories of 1,00 are a mistyped thousand far more often than they are one.
  return whole && !grouped && text.includes(',') ? { problem: 'ambiguous' } : { value };
}

/** The value that typed text means, or why it means none. Blank is null. */
export function readField(field: TypedField, typed: string): Reading {
  const text = typed.replaceAll('\0', '').normalize('NFC').trim();
  if (text === '') return { value: null };
  if (isNutrient(field)) return readAmount(field, text);
  const value = field === 'note' ? text : text.replace(/[\r\n]+/g, ' ');
  return mealDetailsSchema.shape[field].safeParse(value).success
    ? { value }
    : { problem: 'tooLong' };
}

/** Text that `readField` reads back as the same value. */
export function writeField(value: string | number | null): string {
  if (typeof value !== 'number') return value ?? '';
  // No thousands mark, or one backspace would turn it into a decimal one.
  return value.toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 20 });
}
