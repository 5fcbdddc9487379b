import type { MealDetails } from './meal-schema';

/** These four make sense only together, so a merge never takes them from different versions. */
export const PLACE_FIELDS = ['lat', 'lng', 'locationSource', 'placeName'] as const;
export type Place = Pick<MealDetails, (typeof PLACE_FIELDS)[number]>;

export const placeOf = ({ lat, lng, locationSource, placeName }: Place): Place => ({
  lat,
  lng,
  locationSource,
  placeName,
});

const isSameSpot = (a: Place, b: Place) =>
  a.lat === b.lat && a.lng === b.lng && a.locationSource === b.locationSource;

/** Whether `fuller` is the same spot, and lacks nothing that `place` says about it. */
export const isCoveredBy = (place: Place, fuller: Place) =>
  isSameSpot(place, fuller) && (place.placeName === null || place.placeName === fuller.placeName);

const gainedFix = (from: Place, to: Place) =>
  from.lat === null && from.placeName === null && to.locationSource === 'auto';

/** Whether the app alone, with a fix and a name, could have turned one place into the other. */
export const isAutomaticStep = (from: Place, to: Place) =>
  gainedFix(from, to) || isCoveredBy(from, to);

/**
 * The winner's place, with the fix or name that only the loser has. If the winner's author may
 * have seen that fix or name, they removed it, and it stays removed.
 */
export function mergePlace(winner: Place, loser: Place, seenByWinner: Place[]): Place {
  const wasRemoved = seenByWinner.some((seen) =>
    winner.lat === null ? seen.lat !== null : isSameSpot(seen, winner) && seen.placeName !== null,
  );
  const adds = loser.lat !== null && isAutomaticStep(winner, loser);
  return placeOf(adds && !wasRemoved ? loser : winner);
}
