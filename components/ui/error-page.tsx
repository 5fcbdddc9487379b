import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { MessagePage } from './message';

export function ErrorPage({ kind, onRetry }: { kind: 'diaryError' | 'crash'; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <MessagePage icon="alert-circle" title={t(`${kind}.title`)} body={t(`${kind}.body`)}>
      <Button label={t('common.retry')} onPress={() => onRetry()} />
    </MessagePage>
  );
}
