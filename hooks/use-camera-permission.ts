import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';

/** Null until it is known. Prompts at launch, and looks again on each return from Settings. */
export function useCameraPermission(): boolean | null {
  const { device, presence } = useServices();
  const { permission } = device.camera;
  const [granted, setGranted] = useState<boolean | null>(null);

  useEffect(() => {
    async function settle(mayPrompt: boolean) {
      const known = await permission.check();
      const prompting = mayPrompt && !known.granted && known.canAskAgain;
      setGranted((prompting ? await permission.request() : known).granted);
    }
    const look = (mayPrompt: boolean) => void settle(mayPrompt).catch(() => setGranted(false));
    look(true);
    return presence.onForeground(() => look(false));
  }, [permission, presence]);

  return granted;
}
