import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { clock } from './clock';
import type { Device } from './device';
import { haptics } from './haptics';
import { images } from './images';
import { links } from './links';
import { signals } from './signals';

/** The services that every entry point takes as they are. */
export const portable = {
  clock,
  haptics,
  images,
  keyValues: AsyncStorage,
  languages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  links,
  newId: () => randomUUID(),
  signals,
  version: Constants.expoConfig?.version ?? '',
} satisfies Partial<Device>;
