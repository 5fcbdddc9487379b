import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createApp } from '@/app/app';
import { createLocator } from '@/device/locator';
import { portable } from '@/device/portable';
import { createSignInBrowser } from '@/device/sign-in-browser';

import { Baselines } from './baselines';
import { declareFonts } from './fonts';
import { openBrowserDatabase } from './open-database';
import { pageSetting } from './page-settings';
import { camera } from './stand-ins/camera';
import { DatePicker } from './stand-ins/date-picker';
import { files } from './stand-ins/files';
import { createMaps } from './stand-ins/maps';
import { photoPicker } from './stand-ins/photo-picker';
import { secrets } from './stand-ins/secrets';
import { system } from './stand-ins/system';

// Not one of expo-location's own options: without it, a browser repeats its first fix for ever.
const FRESH_FIX: object = { maximumAge: 0 };

const createBrowserApp = () =>
  createApp({
    ...portable,
    apiUrl: `http://127.0.0.1:${Number(pageSetting('apiPort'))}`,
    camera,
    DatePicker,
    files,
    locator: createLocator(FRESH_FIX),
    maps: createMaps(pageSetting('mapboxToken')),
    openDatabase: openBrowserDatabase,
    photoPicker,
    secrets,
    signInBrowser: createSignInBrowser(`${location.origin}/`),
    system,
  });

// The sign-in pop-up comes back to this page, only to hand its result to the app.
if (maybeCompleteAuthSession().type !== 'success' || !window.opener) {
  declareFonts();
  registerRootComponent(pageSetting('baseline') ? Baselines : createBrowserApp());
}
