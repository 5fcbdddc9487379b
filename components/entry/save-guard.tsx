import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';
import type { EntryForm } from '@/hooks/use-entry-form';

/** Saves on the way out, and speaks up wherever typed text would otherwise be lost. */
export function SaveGuard({ form: { control, entry } }: { form: EntryForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useServices();
  const saveFailed = useStore(drafts.state, (all) => all[entry.id]?.failed);
  const { run: save, busy } = useAction(drafts.save, t('entry.saveFailed'));
  const { errors } = useFormState({ control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const { id, lat } = entry;
  const tooLong = errors.title ?? errors.note ?? (lat !== null && errors.placeName);

  useEffect(() => () => save(id), [save, id]);
  // The banner may be scrolled out of sight.
  useEffect(() => {
    if (saveFailed) showToast('error', t('entry.saveFailed'));
  }, [saveFailed, t]);
  usePreventRemove(Boolean(tooLong), ({ data: { action } }) =>
    // Deleting the meal leaves this way, and has asked already.
    action.type === 'POP_TO_TOP' ? navigation.dispatch(action) : setLeaving(action),
  );

  return (
    <>
      {saveFailed && (
        <Banner icon="alert-circle" text={t('entry.saveFailedBody')}>
          <Button compact label={t('common.retry')} busy={busy} onPress={() => save(id)} />
        </Banner>
      )}
      {leaving && (
        <ConfirmSheet
          danger
          icon="create-outline"
          title={t('entry.leaveTitle')}
          body={t('entry.leaveBody')}
          action={t('entry.leave')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}
