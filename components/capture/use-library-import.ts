import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/use-action';
import { useAccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';
import type { ImportReport } from '@/services/importer';

import { showRefusals, showSaved } from './save-toasts';

/** Adds photos from the library, and tells the user what became of each. */
export function useLibraryImport() {
  const { t } = useTranslation();
  const { importer } = useServices();
  const { show } = useAccountPrompt();
  const navigation = useNavigation();

  const { run, busy } = useAction(async (importing: Promise<ImportReport>) => {
    const report = await importing;
    const { saved, refused } = report;
    if (refused.includes('limit')) {
      const imported = { saved: saved.length, total: saved.length + refused.length };
      show({ kind: 'limit', imported: saved.length > 0 ? imported : undefined });
    }
    if (refused.length > 0) showRefusals(t, report);
    else if (saved.length > 1) {
      showToast('success', t('capture.saved'), {
        detail: t('import.photos', { count: saved.length }),
        open: () => navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true }),
      });
    } else if (saved[0]) showSaved(t, saved[0], (id) => navigation.navigate('Entry', { id }));
  }, t('capture.saveFailed'));

  useEffect(() => run(importer.resumeInterrupted()), [importer, run]);

  return { pick: () => run(importer.addFromLibrary()), busy };
}

export type LibraryImport = ReturnType<typeof useLibraryImport>;
