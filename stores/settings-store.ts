import { createStore } from 'zustand/vanilla';

import type { KeyValues } from '@/device/key-values';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

const KEY = 'settings';

export function createSettingsStore(keyValues: KeyValues) {
  const state = createStore<Settings>(() => DEFAULT_SETTINGS);

  // Unreadable settings must not keep anyone from the camera.
  const loaded = keyValues
    .getItem(KEY)
    .then((json) => state.setState({ ...JSON.parse(json ?? '{}') }))
    .catch(() => {});

  return {
    state,
    loaded,
    /** Applies the change, then stores it. */
    async update(change: Partial<Settings>) {
      await loaded;
      state.setState(change);
      await keyValues.setItem(KEY, JSON.stringify(state.getState()));
    },
  };
}
