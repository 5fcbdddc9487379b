import type { Coordinates } from './meal';
import type { MealDetails } from './meal-schema';

export const NO_LOCATION = { lat: null, lng: null, placeName: null, locationSource: null };

/** A map that is dragged round the world reports longitudes past 180°. */
function onEarth({ lat, lng }: Coordinates): Coordinates {
  const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;
  return { lat: rounded(lat), lng: rounded(lng - 360 * Math.round(lng / 360)) };
}

export function placeOf({ lat, lng }: Pick<MealDetails, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export const describeCoordinates = ({ lat, lng }: Coordinates) =>
  `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

// About 200 m. A pin nudged less than this is the same restaurant, whose name may be typed.
const NUDGE_DEGREES = 0.002;

/** The edit that puts a meal's pin on a spot. A new place gets a new name, unless told not to. */
export function pinnedAt(
  meal: Pick<MealDetails, 'lat' | 'lng'>,
  spot: Coordinates,
  keepName = false,
): Partial<MealDetails> {
  const [before, { lat, lng }] = [placeOf(meal), onEarth(spot)];
  const nudged = before && Math.hypot(lat - before.lat, lng - before.lng) < NUDGE_DEGREES;
  return { lat, lng, locationSource: 'manual', ...(!nudged && !keepName && { placeName: null }) };
}
