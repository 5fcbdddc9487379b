import { registerRootComponent } from 'expo';

import { createApp } from '@/app/app';
import { readBuildSettings } from '@/device/build-settings';
import { camera } from '@/device/camera';
import { DatePicker } from '@/device/date-picker';
import { files } from '@/device/files';
import { createLocator } from '@/device/locator';
import { createMaps } from '@/device/maps';
import { photoPicker } from '@/device/photo-picker';
import { portable } from '@/device/portable';
import { secrets } from '@/device/secrets';
import { createSignInBrowser } from '@/device/sign-in-browser';
import { openDatabase } from '@/device/sqlite';
import { system } from '@/device/system';

const build = readBuildSettings();

registerRootComponent(
  createApp({
    ...portable,
    apiUrl: build.apiUrl,
    camera,
    DatePicker,
    files,
    locator: createLocator(),
    maps: createMaps(build),
    openDatabase,
    photoPicker,
    secrets,
    signInBrowser: createSignInBrowser(build.signInRedirect),
    system,
  }),
);
