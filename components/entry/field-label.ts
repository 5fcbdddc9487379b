import type { TFunction } from 'i18next';

import { isNutrient, type TypedField } from '@/domain/typed-fields';

export function fieldLabel(t: TFunction, field: TypedField): string {
  if (isNutrient(field)) return t(`nutrient.${field}`);
  return field === 'placeName' ? t('place.name') : t(`entry.${field}`);
}
