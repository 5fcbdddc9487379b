import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MessagePage } from '@/components/ui/message';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';
import type { CameraFault } from '@/services/viewfinder';

import type { CameraScreenProps } from './camera-controls';
import { ImportProgress } from './import-progress';
import { LocationOffer } from './location-offer';

type Props = CameraScreenProps & { trouble: CameraFault | 'denied' };

export function CameraUnavailable({ trouble, library, onOpenDiary }: Props) {
  const { t } = useTranslation();
  const { device, viewfinder } = useServices();
  const settings = useAction(device.system.openSettings);
  return (
    <MessagePage
      icon="camera"
      title={t(`capture.${trouble}.title`)}
      body={t(`capture.${trouble}.body`)}
    >
      {trouble === 'denied' ? (
        <Button label={t('common.openSettings')} onPress={() => settings.run()} />
      ) : (
        <Button label={t('common.retry')} onPress={viewfinder.retry} />
      )}
      <Button
        label={t('capture.addFromLibrary')}
        kind="soft"
        disabled={library.busy}
        onPress={library.pick}
      />
      <ImportProgress />
      <LocationOffer />
      <Button label={t('capture.openDiary')} kind="plain" onPress={onOpenDiary} />
    </MessagePage>
  );
}
