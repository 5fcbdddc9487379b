import type { Coordinates } from '@/domain/meal';
import type { PlaceNamer } from '@/services/place-names';

const REPLY_MS = 100;

/** Gives every place the same name, after a moment, and can be set to fail. */
export function createFakePlaceNamer(name: string | null) {
  const namer: PlaceNamer & { failing: boolean; asked: Coordinates[] } = {
    failing: false,
    asked: [],
    async placeName(place) {
      namer.asked.push(place);
      await new Promise((resolve) => setTimeout(resolve, REPLY_MS));
      if (namer.failing) throw new Error('The place namer was set to fail');
      return name;
    },
  };
  return namer;
}
