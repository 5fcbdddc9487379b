import axios from 'axios';

import type { Scheme } from '@/constants/theme';
import type { MapboxAccess, TileSource } from '@/device/maps/types';
import type { Language } from '@/domain/settings';

const PROBE_TIMEOUT_MS = 8000;

export function tileSource(
  { token, styles }: MapboxAccess,
  language: Language,
  scheme: Scheme,
): TileSource {
  const style = styles[language][scheme];
  const path = `styles/v1/${style}/tiles/256/{z}/{x}/{y}@2x`;
  return {
    style,
    urlTemplate: `https://api.mapbox.com/${path}?access_token=${encodeURIComponent(token)}`,
  };
}

/** Asked before the map loads any, because iOS would cache a refusal as if it were a tile. */
export const areTilesServed = ({ urlTemplate }: TileSource) =>
  axios
    .get(urlTemplate.replace('{z}/{x}/{y}', '0/0/0'), {
      responseType: 'arraybuffer',
      timeout: PROBE_TIMEOUT_MS,
    })
    .then(
      () => true,
      () => false,
    );
