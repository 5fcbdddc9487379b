import { createStore } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import { MINUTE_MS } from '@/domain/local-time';

const LONG_ABSENCE_MS = 5 * MINUTE_MS;

/** Whether the user is here and the network is up, and how long the user was away. */
export function createPresence({ signals, clock }: Pick<Device, 'signals' | 'clock'>) {
  const state = createStore(() => ({ foreground: true, online: true }));
  let onErrand = false;
  let leftAt: number | null = null;

  signals.watchNetwork((online) => state.setState({ online }));
  signals.watchForeground((foreground) => {
    if (!foreground && state.getState().foreground) leftAt = onErrand ? null : clock.now();
    // If Android destroyed the activity meanwhile, the errand itself never ends.
    if (foreground && !state.getState().foreground) onErrand = false;
    state.setState({ foreground });
  });

  const when = (key: 'foreground' | 'online', value: boolean) => (listener: () => void) =>
    state.subscribe((now, before) => {
      if (now[key] === value && before[key] !== value) listener();
    });
  const onForeground = when('foreground', true);

  return {
    state,
    onForeground,
    onBackground: when('foreground', false),
    onOnline: when('online', true),

    onReturnFromLongAbsence: (listener: () => void) =>
      onForeground(() => {
        if (leftAt !== null && clock.now() - leftAt >= LONG_ABSENCE_MS) listener();
      }),

    /** Runs something that takes the user out of the app, such as a picker. It is no absence. */
    async errand<T>(work: () => Promise<T>): Promise<T> {
      onErrand = true;
      try {
        return await work();
      } finally {
        onErrand = false;
      }
    },
  };
}
