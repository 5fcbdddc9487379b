import { createStore } from 'zustand/vanilla';

import type { PickedPhoto } from '@/device/photo-picker';
import { exifMoment, exifPlace } from '@/domain/exif';
import { momentIn } from '@/domain/local-time';
import type { MealEntry, MealPhoto } from '@/domain/meal';
import { isTooLarge, MAX_PICKED_PHOTOS } from '@/domain/photo';

import type { Core } from './core';
import { UnreadablePhotoError } from './photo-printer';
import { tryAgainLater } from './try-again-later';

export type Refusal = 'unreadable' | 'tooLarge' | 'tooMany' | 'failed' | 'limit';
export type ImportReport = { saved: MealEntry[]; refused: Refusal[] };

type Save = (picked: PickedPhoto) => Promise<MealEntry | Refusal>;

/** Brings photos in from the picker, as new meals or in place of a meal's photo. */
export function createImporter({ device, stores, darkroom, presence }: Core) {
  const { clock, files, photoPicker } = device;
  const progress = createStore<{ done: number; total: number } | null>(() => null);

  async function develop(
    picked: PickedPhoto,
    claim: (photo: MealPhoto) => Promise<MealEntry | null>,
  ): Promise<MealEntry | Refusal | null> {
    if (isTooLarge(picked)) return 'tooLarge';
    return darkroom
      .develop(picked, claim)
      .catch((error) => (error instanceof UnreadablePhotoError ? 'unreadable' : 'failed'));
  }

  async function addMeal(picked: PickedPhoto): Promise<MealEntry | Refusal> {
    if ((await stores.meals.placesLeft()) <= 0) return 'limit';
    const [zone, now] = [clock.timeZone(), clock.now()];
    const moment = exifMoment(picked.exif, zone, now) ?? momentIn(zone, now);
    const place = stores.settings.state.getState().autoLocation ? exifPlace(picked.exif) : null;
    return (
      (await develop(picked, (photo) => stores.meals.add({ photo, moment, place }))) ?? 'limit'
    );
  }

  async function bringIn(picks: PickedPhoto[], save: Save): Promise<ImportReport> {
    const report: ImportReport = { saved: [], refused: [] };
    for (const [done, picked] of picks.entries()) {
      progress.setState({ done, total: picks.length });
      // Older Android pickers ignore the limit that they are given.
      const result =
        done < MAX_PICKED_PHOTOS ? await save(picked).catch(() => 'failed' as const) : 'tooMany';
      if (typeof result === 'string') report.refused.push(result);
      else report.saved.push(result);
      await files.discard(picked.uri).catch(tryAgainLater);
    }
    progress.setState(null);
    return report;
  }

  /** What the latest pick was for. It outlives Android's activity, as the pick itself does. */
  let purpose: Save = addMeal;

  async function pickFor(save: Save, pick: () => Promise<PickedPhoto[]>) {
    purpose = save;
    return bringIn(await presence.errand(pick), save);
  }

  return {
    progress,

    async addFromLibrary(): Promise<ImportReport> {
      if ((await stores.meals.placesLeft()) <= 0) return { saved: [], refused: ['limit'] };
      return pickFor(addMeal, () => photoPicker.fromLibrary(MAX_PICKED_PHOTOS));
    },

    /** The meal keeps its old photo until the new one is stored. */
    replacePhoto: (id: string, source: 'camera' | 'library') =>
      pickFor(
        async (picked) =>
          (await develop(picked, (photo) => stores.meals.replacePhoto(id, photo))) ?? 'failed',
        () => (source === 'camera' ? photoPicker.fromCamera() : photoPicker.fromLibrary(1)),
      ),

    /** Finishes a pick that Android interrupted by destroying the activity. */
    resumeInterrupted: async () => bringIn(await photoPicker.interrupted(), purpose),
  };
}
