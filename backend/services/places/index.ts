import type { Parts } from '@/backend/services/parts';

import { loadBoundaries } from './boundaries';
import { loadCities } from './cities';

const PLAIN_KM = 2;
const NEAR_KM = 30;

/** Korean boundaries come first, since the nearest town there is often in the wrong province. */
export async function loadPlaceNamer(boundaryFile?: string): Promise<Parts['namePlace']> {
  const neighbourhoodAt = boundaryFile ? await loadBoundaries(boundaryFile) : undefined;
  const nearestCity = await loadCities();

  return async (point, language) => {
    const neighbourhood = neighbourhoodAt?.(point);
    if (neighbourhood) return neighbourhood[language];

    const city = nearestCity(point, NEAR_KM);
    if (!city) return null;
    if (city.km <= PLAIN_KM) return city.name;
    return { en: `Near ${city.name}`, ko: `${city.name} 근처` }[language];
  };
}
