import type { Coordinates } from '@/domain/meal';
import type { Language } from '@/domain/settings';

import { createChore } from './chore';
import type { Core } from './core';

/** Gives null for a place that has no name, and rejects if it couldn't find out. */
export type PlaceNamer = {
  placeName(place: Coordinates, language: Language): Promise<string | null>;
};

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;

/** Names every meal that has only coordinates, whenever the network allows. */
export function startNamingPlaces(
  { stores, presence, rightOfWay }: Core,
  namer: PlaceNamer,
  language: () => Language,
) {
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function nameNext(): Promise<boolean> {
    await rightOfWay.giveWay();
    const meal = presence.state.getState().online && (await stores.places.nextUnnamed());
    if (!meal) return false;
    await stores.places.applyName(
      meal,
      await namer.placeName({ lat: meal.lat, lng: meal.lng }, language()),
    );
    return true;
  }

  const nameAll = createChore(async () => {
    clearTimeout(retry);
    try {
      while (await nameNext()) failures = 0;
    } catch {
      retry = setTimeout(nameAll, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    }
  });

  stores.events.on('changed', nameAll);
  presence.onOnline(nameAll);
  presence.onForeground(nameAll);
  return nameAll();
}
