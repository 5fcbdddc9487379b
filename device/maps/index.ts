import { Platform } from 'react-native';

import type { BuildSettings } from '../build-settings';
import { NativeMap } from './native-map';
import { tileCache } from './tile-cache';
import type { Maps } from './types';

// Phone maps stop zooming out long before the whole world fits an upright screen.
const WIDEST_VIEW = 60;

export function createMaps({ mapboxToken, mapStyles, hasGoogleMapsKey }: BuildSettings): Maps {
  const mapbox = mapboxToken ? { token: mapboxToken, styles: mapStyles } : null;
  // On Android the view is Google's, and crashes the app if it mounts without a key.
  const canMount = mapbox !== null && (Platform.OS !== 'android' || hasGoogleMapsKey);
  return { Surface: canMount ? NativeMap : null, widestView: WIDEST_VIEW, mapbox, tileCache };
}
