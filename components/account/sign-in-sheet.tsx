import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';
import { PROVIDERS, type Provider } from '@/domain/account';
import { useAccount } from '@/hooks/use-account';

import { useAfterSignIn } from './use-after-sign-in';

export function SignInSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { account: previous, expired } = useAccount();
  const afterSignIn = useAfterSignIn();
  const signIn = useAction(async (provider: Provider) =>
    afterSignIn(await account.signIn(provider)),
  );
  const title = t(expired ? 'signIn.againTitle' : 'signIn.title');
  const body =
    expired && previous
      ? `${t('account.expired')} ${t(`signIn.lastUsed.${previous.provider}`)}`
      : t('signIn.body');
  return (
    <Sheet label={title} onClose={onClose}>
      <Message icon="cloud-outline" title={title} body={body}>
        {PROVIDERS.map((provider) => (
          <Button
            key={provider}
            icon={`logo-${provider}`}
            label={t(`signIn.${provider}`)}
            busy={signIn.busy && signIn.input === provider}
            disabled={signIn.busy}
            onPress={() => signIn.run(provider)}
          />
        ))}
        <Button kind="soft" label={t('common.notNow')} onPress={onClose} />
      </Message>
    </Sheet>
  );
}
