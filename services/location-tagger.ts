import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '@/domain/local-time';
import type { Coordinates, MealEntry } from '@/domain/meal';

import type { Core } from './core';

const FIX_TIMEOUT_MS = 10_000;
// After this long, the phone may no longer be where the meal was.
const STILL_AT_THE_TABLE_MS = 2 * MINUTE_MS;

export function createLocationTagger({ device, stores }: Core) {
  const { clock, locator } = device;
  const offering = createStore(() => false);
  let lastShot: MealEntry | null = null;

  const fix = () => pTimeout(locator.fix(), { milliseconds: FIX_TIMEOUT_MS });

  /** Offers auto location, if it never has been. */
  async function offer() {
    const { autoLocation, locationOffered } = stores.settings.state.getState();
    if (!autoLocation && !locationOffered) {
      offering.setState(true);
      await stores.settings.update({ locationOffered: true });
    }
  }

  async function locate(shot: MealEntry) {
    await offer();
    const { autoLocation } = stores.settings.state.getState();
    const isRecent = () => clock.now() - Date.parse(shot.createdAt) < STILL_AT_THE_TABLE_MS;
    if (!autoLocation || !isRecent() || !(await locator.permission.check()).granted) return;
    const here = await fix();
    // Timers stop while the app is suspended, so a fix from hours later can still beat ours.
    if (isRecent()) await stores.places.applyFix(shot.id, here);
  }

  /** Gives a meal just shot one fix, or makes the one offer to. Failure is silent. */
  async function tag(shot: MealEntry) {
    lastShot = shot;
    await locate(shot).catch(() => {});
  }

  function choose(autoLocation: boolean) {
    offering.setState(false);
    return stores.settings.update({ autoLocation, locationOffered: true });
  }

  return {
    offering,
    offer,
    tag,

    /** Asks the system, and turns auto location on if it agrees. */
    async enable(): Promise<boolean> {
      const { granted } = await locator.permission.request();
      await choose(granted);
      if (lastShot) void tag(lastShot);
      return granted;
    },

    disable: () => choose(false),

    /** Where the phone is, for a user who asks. */
    async here(): Promise<Coordinates> {
      if (!(await locator.permission.request()).granted) throw new Error('Location is denied');
      return fix();
    },
  };
}

export type LocationTagger = ReturnType<typeof createLocationTagger>;
