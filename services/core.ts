import type { Device } from '@/device/device';
import { createStores } from '@/stores/stores';

import { createChore } from './chore';
import { createDarkroom } from './darkroom';
import { createPresence } from './presence';
import { createRightOfWay } from './right-of-way';
import { tryAgainLater } from './try-again-later';

/** What every service builds on: the device, the stores and the photo files. */
export function createCore(device: Device, rightOfWay = createRightOfWay()) {
  const launchedAt = device.clock.now();
  const stores = createStores(device);
  const presence = createPresence(device);
  const darkroom = createDarkroom(device, stores.photos, rightOfWay);

  /** Removes what no meal uses and resizes what the camera kept, whichever launch left it. */
  const tidy = createChore(async () => {
    await rightOfWay.giveWay();
    await darkroom.sweep().catch(tryAgainLater);
    await darkroom.finishOriginals();
  });
  stores.events.on('changed', tidy);
  presence.onForeground(tidy);

  return {
    device,
    stores,
    presence,
    darkroom,
    rightOfWay,
    tidy,

    /** Rejects if the database won't open, and then removes nothing. */
    async open() {
      await stores.db.connection().execute(async () => {});
      await device.files.discardOlderThan(launchedAt).catch(tryAgainLater);
      void tidy();
    },
  };
}

export type Core = ReturnType<typeof createCore>;
