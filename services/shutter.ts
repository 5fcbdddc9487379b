import pTimeout, { TimeoutError } from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import type { Sensor } from '@/device/camera';
import { momentIn } from '@/domain/local-time';
import type { MealEntry } from '@/domain/meal';

import { createChore } from './chore';
import type { Core } from './core';
import type { LocationTagger } from './location-tagger';

const SENSOR_TIMEOUT_MS = 10_000;

type ShotResult =
  { outcome: 'saved'; entry: MealEntry } | { outcome: 'busy' | 'limit' | 'failed' | 'unanswered' };

export function createShutter(
  { device, stores, darkroom, rightOfWay }: Core,
  tagger: LocationTagger,
) {
  const { clock, files, haptics } = device;
  const state = createStore(() => ({ busy: false, exposures: 0 }));
  /** While a shot is under way, the places that were left before it. */
  let placesBefore: Promise<number> | null = null;

  // Only a diary that seems full makes the sensor wait for a count. The insert has the last word.
  let seemsFull = false;
  const recount = createChore(async () => {
    seemsFull = (await stores.meals.placesLeft()) <= 0;
  });
  stores.events.on('changed', recount);
  void recount();

  async function save(sensor: Sensor, places: Promise<number>): Promise<ShotResult> {
    const tappedAt = clock.now();
    if (seemsFull && (await places) <= 0) return { outcome: 'limit' };

    const exposure = sensor.takePhoto();
    haptics.shutter();
    state.setState(({ exposures }) => ({ exposures: exposures + 1 }));
    const moment = momentIn(clock.timeZone(), tappedAt);
    const uri = await pTimeout(exposure, { milliseconds: SENSOR_TIMEOUT_MS });

    const entry = await darkroom
      .keepOriginal(uri, (photo) => stores.meals.add({ photo, moment, place: 'here' }))
      .catch(async (error) => {
        await files.discard(uri);
        throw error;
      });
    if (!entry) return { outcome: 'limit' };
    void tagger.tag(entry);
    return { outcome: 'saved', entry };
  }

  return {
    state,

    /** `saved` means that the photo and its row are both in durable storage. Never rejects. */
    async press(sensor: Sensor): Promise<ShotResult> {
      if (placesBefore) {
        const takingLastPlace = (await placesBefore) <= 1;
        return { outcome: takingLastPlace ? 'limit' : 'busy' };
      }
      placesBefore = stores.meals.placesLeft().catch(() => Infinity);
      state.setState({ busy: true });
      const shot = save(sensor, placesBefore).catch((error): ShotResult => ({
        outcome: error instanceof TimeoutError ? 'unanswered' : 'failed',
      }));
      rightOfWay.take(shot);
      const result = await shot;
      placesBefore = null;
      state.setState({ busy: false });
      return result;
    },
  };
}
