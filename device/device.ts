import type { ComponentType } from 'react';

import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DatePickerProps } from './date-picker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { KeyValues } from './key-values';
import type { Links } from './links';
import type { Locator } from './locator';
import type { Maps } from './maps/types';
import type { PhotoPicker } from './photo-picker';
import type { SignInBrowser } from './sign-in-browser';
import type { Signals } from './signals';
import type { SqlConnection } from './sqlite';
import type { System } from './system';

/** All that the app needs from the machine it runs on. An entry point hands it in. */
export type Device = {
  apiUrl: string;
  camera: Camera;
  clock: Clock;
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  haptics: Haptics;
  images: Images;
  keyValues: KeyValues;
  /** The system's language codes, most preferred first. */
  languages(): string[];
  links: Links;
  locator: Locator;
  maps: Maps;
  newId(): string;
  openDatabase(): Promise<SqlConnection>;
  photoPicker: PhotoPicker;
  secrets: KeyValues;
  signals: Signals;
  signInBrowser: SignInBrowser;
  system: System;
  version: string;
};
