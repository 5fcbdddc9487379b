import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ErrorText } from './error-text';
import type { IconName } from './icon';
import { Message } from './message';
import { Sheet } from './sheet';
import { useAction } from './use-action';

type Props = {
  icon: IconName;
  title: string;
  body: string;
  action: string;
  /** The action destroys something. */
  danger?: boolean;
  /** Why the last try didn't work. */
  error?: string | false;
  guardMs?: number;
  onConfirm(): unknown;
  onClose(): void;
};

export function ConfirmSheet({
  icon,
  title,
  body,
  action,
  danger,
  error,
  guardMs,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const confirm = useAction(async () => onConfirm());
  return (
    <Sheet label={title} guardMs={guardMs} onClose={onClose}>
      <Message icon={icon} title={title} body={body}>
        {error && <ErrorText>{error}</ErrorText>}
        <Button
          label={action}
          kind={danger ? 'danger' : 'main'}
          busy={confirm.busy}
          onPress={() => confirm.run()}
        />
        <Button
          label={t(danger ? 'common.cancel' : 'common.notNow')}
          kind="soft"
          disabled={confirm.busy}
          onPress={onClose}
        />
      </Message>
    </Sheet>
  );
}
