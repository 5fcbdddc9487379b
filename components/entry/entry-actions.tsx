import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showRefusals } from '@/components/capture/show-refusals';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { RoundButton } from '@/components/ui/round-button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';

export function EntryActions({ id, fill }: { id: string; fill: 'scrim' | 'surface' }) {
  const { t } = useTranslation();
  const { device, importer, stores } = useServices();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<'replace' | 'delete' | null>(null);
  const close = () => setAsking(null);

  const replace = useAction(async (source: 'camera' | 'library') => {
    close();
    const allowed = source === 'library' || (await device.camera.permission.request()).granted;
    if (allowed) showRefusals(t, await importer.replacePhoto(id, source));
    else showToast('error', t('entry.cameraOff'));
  }, t('capture.saveFailed'));

  async function remove() {
    await stores.meals.remove(id);
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Row>
      <RoundButton
        label={t('entry.replacePhoto')}
        icon="image-outline"
        fill={fill}
        disabled={replace.busy}
        onPress={() => setAsking('replace')}
      />
      <RoundButton
        label={t('entry.delete')}
        icon="trash-outline"
        fill={fill}
        onPress={() => setAsking('delete')}
      />
      {asking === 'replace' && (
        <Sheet headed label={t('entry.replacePhoto')} onClose={close}>
          <ListRow
            icon="camera-outline"
            label={t('entry.takeNewPhoto')}
            onPress={() => replace.run('camera')}
          />
          <ListRow
            icon="images-outline"
            label={t('entry.chooseFromLibrary')}
            onPress={() => replace.run('library')}
          />
        </Sheet>
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          danger
          icon="trash-outline"
          title={t('entry.deleteTitle')}
          body={t('entry.deleteBody')}
          action={t('entry.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </Row>
  );
}
