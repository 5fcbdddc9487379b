import type { Maps } from '@/device/maps/types';

import { LeafletMap } from './leaflet-map';

const styles = { light: 'mapbox/streets-v12', dark: 'mapbox/dark-v11' };

/** With no token, the map has a plain grid for its base. */
export const createMaps = (token: string | null): Maps => ({
  Surface: (props) => <LeafletMap {...props} />,
  widestView: 360,
  mapbox: token ? { token, styles: { en: styles, ko: styles } } : null,
  // The browser looks after its own cache.
  tileCache: { prune: async () => {}, clear: async () => {} },
});
