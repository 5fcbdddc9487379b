import pTimeout from 'p-timeout';

import { MINUTE_MS } from '@/domain/local-time';
import type { MealEntry } from '@/domain/meal';

import type { Core } from './core';

const FIX_TIMEOUT_MS = 10_000;
// After this long, the phone may no longer be where the meal was.
const STILL_AT_THE_TABLE_MS = 2 * MINUTE_MS;

export function createLocationTagger({ device, stores }: Core) {
  const { clock, locator } = device;
  let lastShot: MealEntry | null = null;

  /** Gives a meal just shot one fix, if the user has agreed. Failure is silent. */
  async function tag(shot: MealEntry): Promise<void> {
    lastShot = shot;
    if (!stores.settings.state.getState().autoLocation) return;
    try {
      if (!(await locator.permission.check()).granted) return;
      const fix = await pTimeout(locator.fix(), { milliseconds: FIX_TIMEOUT_MS });
      // Timers stop while the app is suspended, so a fix from hours later can still beat ours.
      if (clock.now() - Date.parse(shot.createdAt) > STILL_AT_THE_TABLE_MS) return;
      await stores.places.applyFix(shot.id, fix);
    } catch {
      // The meal is saved, and simply has no place.
    }
  }

  return {
    tag,

    /** Asks the system, and turns auto location on if it agrees. */
    async enable(): Promise<boolean> {
      const { granted } = await locator.permission.request();
      await stores.settings.update({ autoLocation: granted, locationOffered: true });
      if (lastShot) void tag(lastShot);
      return granted;
    },

    disable: () => stores.settings.update({ autoLocation: false, locationOffered: true }),
  };
}

export type LocationTagger = ReturnType<typeof createLocationTagger>;
