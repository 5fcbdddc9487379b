import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationOptions,
} from 'expo-location';

import type { Coordinates } from '@/domain/meal';

import type { Permission } from './permission';

export type Locator = {
  permission: Permission;
  /** One fix. It has no timeout, and can't be cancelled. */
  fix(): Promise<Coordinates>;
};

export const createLocator = (options?: LocationOptions): Locator => ({
  permission: {
    check: () => getForegroundPermissionsAsync(),
    request: () => requestForegroundPermissionsAsync(),
  },
  async fix() {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      // Android would put a dialog over the camera.
      mayShowUserSettingsDialog: false,
      ...options,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
});
