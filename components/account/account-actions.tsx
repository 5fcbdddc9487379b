import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListCard, ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';
import { useAccount } from '@/hooks/use-account';

function SignOutRow() {
  const { t } = useTranslation();
  const { account } = useServices();
  const { expired } = useAccount();
  const [unsynced, setUnsynced] = useState<number | null>(null);
  const lastSync = useAction(async () => setUnsynced(await account.unsyncedAfterLastSync()));

  async function signOut(agreedLoss: number) {
    const result = await account.signOut(agreedLoss);
    setUnsynced(result.outcome === 'moreUnsynced' ? result.unsynced : null);
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        label={t('account.signOut')}
        disabled={lastSync.busy}
        end={lastSync.busy && <Spinner />}
        onPress={() => lastSync.run()}
      />
      {unsynced !== null && (
        <ConfirmSheet
          danger
          icon="log-out-outline"
          title={t('signOut.title')}
          body={
            unsynced > 0
              ? t(expired ? 'signOut.unconfirmed' : 'signOut.loss', { count: unsynced })
              : t('signOut.safe')
          }
          action={t('account.signOut')}
          onConfirm={() => signOut(unsynced)}
          onClose={() => setUnsynced(null)}
        />
      )}
    </>
  );
}

function DeleteAccountRow() {
  const { t } = useTranslation();
  const { account } = useServices();
  const [step, setStep] = useState<'asking' | 'unreachable' | 'unanswered' | null>(null);

  async function deleteAccount() {
    const outcome = await account.deleteAccount();
    setStep(outcome === 'deleted' || outcome === 'expired' ? null : outcome);
    if (outcome === 'expired') showToast('error', t('deleteAccount.signInFirst'));
  }

  return (
    <>
      <ListRow
        danger
        icon="trash-outline"
        label={t('account.deleteAccount')}
        onPress={() => setStep('asking')}
      />
      {step && (
        <ConfirmSheet
          danger
          icon="trash-outline"
          title={t('deleteAccount.title')}
          body={t('deleteAccount.body')}
          action={t('account.deleteAccount')}
          error={step !== 'asking' && t(`account.${step}`)}
          onConfirm={deleteAccount}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}

export function AccountActions() {
  return (
    <ListCard>
      <SignOutRow />
      <DeleteAccountRow />
    </ListCard>
  );
}
