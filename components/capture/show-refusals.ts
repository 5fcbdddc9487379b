import type { TFunction } from 'i18next';

import { showToast } from '@/components/ui/toasts';
import { MAX_PICKED_PHOTOS, MAX_SOURCE_MEGABYTES, MAX_SOURCE_MEGAPIXELS } from '@/domain/photo';
import type { ImportReport } from '@/services/importer';

/** Names each reason that a picked photo was left out. The guest limit has its own sheet. */
export function showRefusals(t: TFunction, { saved, refused }: ImportReport) {
  const reasons = [...new Set(refused)]
    .filter((reason) => reason !== 'limit')
    .map((reason) =>
      t(`import.${reason}`, {
        count: refused.filter((other) => other === reason).length,
        most: MAX_PICKED_PHOTOS,
        megabytes: MAX_SOURCE_MEGABYTES,
        megapixels: MAX_SOURCE_MEGAPIXELS,
      }),
    );
  if (reasons.length === 0) return;
  const partly = t('import.partly', { saved: saved.length, total: saved.length + refused.length });
  showToast('error', (saved.length > 0 ? [partly, ...reasons] : reasons).join(' '));
}
