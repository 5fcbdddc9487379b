import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MessagePage } from '@/components/ui/message';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';

import { ImportProgress } from './import-progress';
import type { LibraryImport } from './use-library-import';

export type CameraTrouble = 'denied' | 'failed' | 'unanswered';

type Props = {
  trouble: CameraTrouble;
  library: LibraryImport;
  onRetry(): void;
  onOpenDiary(): void;
};

export function CameraUnavailable({ trouble, library, onRetry, onOpenDiary }: Props) {
  const { t } = useTranslation();
  const settings = useAction(useServices().device.system.openSettings);
  return (
    <MessagePage
      icon="camera"
      title={t(`capture.${trouble}.title`)}
      body={t(`capture.${trouble}.body`)}
    >
      {trouble === 'denied' ? (
        <Button label={t('common.openSettings')} onPress={() => settings.run()} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        label={t('capture.addFromLibrary')}
        kind="soft"
        disabled={library.busy}
        onPress={library.pick}
      />
      <ImportProgress />
      <Button label={t('capture.openDiary')} kind="plain" onPress={onOpenDiary} />
    </MessagePage>
  );
}
