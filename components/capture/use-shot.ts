import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toasts';
import { useAccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';

import { useSavedToast } from './use-saved-toast';

/** Presses the shutter, and tells the user how it went. */
export function useShot() {
  const { t } = useTranslation();
  const { device, shutter, viewfinder } = useServices();
  const { show } = useAccountPrompt();
  const showSaved = useSavedToast();

  return async function shoot() {
    const { sensor } = viewfinder.state.getState();
    if (!sensor) return;
    const shot = await shutter.press(sensor);
    switch (shot.outcome) {
      case 'saved':
        return showSaved([shot.entry]);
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
