import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toasts';
import { useAccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';
import type { Sensor } from '@/device/camera';

import { showSaved } from './save-toasts';

/** Presses the shutter, and tells the user how it went. */
export function useShot(onUnanswered: () => void) {
  const { t } = useTranslation();
  const { shutter, device } = useServices();
  const { show } = useAccountPrompt();
  const navigation = useNavigation();
  const sensor = useRef<Sensor>(null);

  async function shoot() {
    if (!sensor.current) return;
    const shot = await shutter.press(sensor.current);
    switch (shot.outcome) {
      case 'saved':
        return showSaved(t, shot.entry, (id) => navigation.navigate('Entry', { id }));
      case 'limit':
        return show({ kind: 'limit' });
      case 'unanswered':
      case 'failed':
        device.haptics.error();
        showToast('error', t('capture.saveFailed'));
        if (shot.outcome === 'unanswered') onUnanswered();
    }
  }

  return { sensor, shoot };
}
