import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toasts';
import { useAccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';
import type { SignInResult } from '@/services/account';

/** Leads from a sign-in's result to the next sheet, if there is one. */
export function useAfterSignIn() {
  const { t } = useTranslation();
  const { meals } = useServices().stores;
  const { show } = useAccountPrompt();

  return async (result: SignInResult) => {
    switch (result.outcome) {
      case 'signedIn': {
        const count = await meals.guestCount();
        return show(count > 0 ? { kind: 'upload', count } : null);
      }
      case 'otherAccount':
        return show({ kind: 'otherAccount', choice: result });
      case 'unreachable':
        return showToast('error', t('account.unreachable'));
      case 'failed':
        return showToast('error', t('signIn.failed'));
    }
  };
}
