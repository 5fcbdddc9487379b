import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from './toasts';

/** Work that a press starts: it can show as busy, and says so if it fails. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  failure?: string,
) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => work(input),
    onError: () => showToast('error', failure ?? t('common.failed')),
  });
  return { run: mutate, busy: isPending, input: variables };
}
