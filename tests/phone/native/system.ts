import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { permission, phone } from './phone';

export const systemEvents = new EventEmitter();

export function addListener(event, listener) {
  systemEvents.on(event, listener);
  return { remove: () => void systemEvents.off(event, listener) };
}

const haptic = async (kind = 'selection') => void phone.haptics.push(kind);

export const systemModules = {
  ExpoCrypto: { randomUUID },
  ExpoFontLoader: { getLoadedFonts: () => ['ionicons'] },
  ExpoHaptics: { impactAsync: haptic, notificationAsync: haptic, selectionAsync: haptic },
  ExpoLocalization: {
    getCalendars: () => [{ timeZone: phone.timeZone }],
    getLocales: () => [{ languageCode: phone.language }],
  },
  ExpoLocation: {
    getForegroundPermissionsAsync: permission('location').check,
    requestForegroundPermissionsAsync: permission('location').request,
    // It has no timeout, so it answers only when a test has it do so.
    getCurrentPositionAsync: (options) =>
      new Promise((resolve) => {
        const arrive = (latitude, longitude) => resolve({ coords: { latitude, longitude } });
        phone.fixes.push({ options, arrive });
      }),
  },
  ExpoNetwork: { addListener, getNetworkStateAsync: async () => ({ isConnected: phone.online }) },
  ExpoSecureStore: { getValueWithKeyAsync: async () => null, async deleteValueWithKeyAsync() {} },
};

/** Answers in place of the network, so that no request leaves the test. */
export async function answerRequest(config) {
  const reply = (data) => ({ status: 200, headers: {}, config, data });
  if (phone.online && config.url.includes('/geo/reverse')) return reply('{"name":"Seongsu-dong"}');
  if (phone.online && phone.tilesServed && config.url.includes('/tiles/')) return reply('');
  throw new Error(`Nothing answers at ${config.url}`);
}
