import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/ui/use-action';
import { useAccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';
import type { ImportReport } from '@/services/importer';
import { tryAgainLater } from '@/services/try-again-later';

import { showRefusals } from './show-refusals';
import { useSavedToast } from './use-saved-toast';

/** Adds photos from the library, and tells the user what became of each. */
export function useLibraryImport() {
  const { t } = useTranslation();
  const { importer, tagger } = useServices();
  const { show } = useAccountPrompt();
  const showSaved = useSavedToast();

  const { run, busy } = useAction(async (importing: Promise<ImportReport>) => {
    const report = await importing;
    const { saved, refused } = report;
    if (refused.includes('limit')) {
      const imported = { saved: saved.length, total: saved.length + refused.length };
      show({ kind: 'limit', imported: saved.length > 0 ? imported : undefined });
    }
    if (refused.length > 0) showRefusals(t, report);
    else showSaved(saved);
    if (saved.length > 0) await tagger.offer().catch(tryAgainLater);
  }, t('capture.saveFailed'));

  useEffect(() => run(importer.resumeInterrupted()), [importer, run]);

  return { pick: () => run(importer.addFromLibrary()), busy };
}

export type LibraryImport = ReturnType<typeof useLibraryImport>;
