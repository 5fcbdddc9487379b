import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAccountPrompt, type AccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';
import { GUEST_LIMIT } from '@/domain/meal';

import { SignInSheet } from './sign-in-sheet';
import { useAfterSignIn } from './use-after-sign-in';

// The limit sheet rises where the shutter was, so the rest of a burst must not dismiss it.
const BURST_GUARD_MS = 700;

export function AccountSheet({ prompt }: { prompt: AccountPrompt }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { show } = useAccountPrompt();
  const afterSignIn = useAfterSignIn();
  const close = () => show(null);

  switch (prompt.kind) {
    case 'limit': {
      const limit = t('limit.body', { limit: GUEST_LIMIT });
      return (
        <ConfirmSheet
          icon="albums"
          title={t('limit.title')}
          body={prompt.imported ? `${t('import.partly', prompt.imported)} ${limit}` : limit}
          action={t('account.signIn')}
          guardMs={BURST_GUARD_MS}
          onConfirm={() => show({ kind: 'signIn' })}
          onClose={close}
        />
      );
    }
    case 'signIn':
      return <SignInSheet onClose={close} />;
    case 'otherAccount':
      return (
        <ConfirmSheet
          danger
          icon="people-outline"
          title={t('otherAccount.title')}
          body={t('otherAccount.body', { count: prompt.choice.unsynced })}
          action={t('otherAccount.accept')}
          onConfirm={async () => afterSignIn(await prompt.choice.confirm())}
          onClose={() => {
            prompt.choice.decline();
            close();
          }}
        />
      );
    case 'upload':
      return (
        <ConfirmSheet
          icon="cloud-upload-outline"
          title={t('upload.title', { count: prompt.count })}
          body={t('upload.body')}
          action={t('upload.accept')}
          onConfirm={() => account.uploadGuestMeals().then(close)}
          onClose={close}
        />
      );
  }
}
