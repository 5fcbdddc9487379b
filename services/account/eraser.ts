import type { SyncStores } from '@/stores/sync';

import type { Core } from '../core';

/** Clears what an account leaves behind once its rows are gone. */
export function createEraser(core: Core, { erasure, position }: SyncStores) {
  const listeners = new Set<() => unknown>();

  return {
    /** A listener may return a promise. If it rejects, it is called again at the next launch. */
    onErased(listener: () => unknown) {
      listeners.add(listener);
    },

    /** It stays due until every step has succeeded, so neither a kill nor an error skips one. */
    async finish() {
      if (!(await erasure.isDue())) return;
      const steps = await Promise.allSettled([
        position.removeCursor(),
        core.stores.settings.update({ lastSyncAt: null }),
        // Last the caches, or a screen could fill them again from a file that is still there.
        core.darkroom.sweep().finally(() => core.device.images.clearDisplayCaches()),
        ...[...listeners].map(async (listener) => listener()),
      ]);
      await erasure.scrubDatabase();
      if (steps.every(({ status }) => status === 'fulfilled')) await erasure.markDone();
    },
  };
}
