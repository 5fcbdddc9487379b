import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toasts';
import { useAccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';

import { showSaved } from './save-toasts';

/** Presses the shutter, and tells the user how it went. */
export function useShot() {
  const { t } = useTranslation();
  const { device, shutter, viewfinder } = useServices();
  const { show } = useAccountPrompt();
  const navigation = useNavigation();

  return async function shoot() {
    const { sensor } = viewfinder.state.getState();
    if (!sensor) return;
    const shot = await shutter.press(sensor);
    switch (shot.outcome) {
      case 'saved':
        return showSaved(t, shot.entry, (id) => navigation.navigate('Entry', { id }));
      case 'limit':
        return show({ kind: 'limit' });
      case 'unanswered':
      case 'failed':
        device.haptics.error();
        showToast('error', t('capture.saveFailed'));
        if (shot.outcome === 'unanswered') viewfinder.fail('unanswered');
    }
  };
}
