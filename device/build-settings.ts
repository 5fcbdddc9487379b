import Constants from 'expo-constants';

import type { MapboxAccess } from './maps/types';

/** What `app.config.ts` took from the environment when the app was built. */
export type BuildSettings = {
  apiUrl: string;
  signInRedirect: string;
  mapboxToken: string;
  mapStyles: MapboxAccess['styles'];
  hasGoogleMapsKey: boolean;
};

export const readBuildSettings = () => Constants.expoConfig?.extra as BuildSettings;
