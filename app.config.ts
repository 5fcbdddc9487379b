import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import english from './locales/native/en.json';
import { version } from './package.json';

const APP_ID = 'com.bapsnap.app';
const SCHEME = 'bapsnap';
// Both stores want a higher one with each upload.
const BUILD_NUMBER = 1;

const PAPER = '#FAF7F0';
const CORAL = '#FF7A70';

/**
 * No one signal marks every release. Gradle embeds this config with no sign of its variant, so a
 * build that doesn't say what it is counts as a release.
 */
function isRelease(): boolean {
  const mode = process.env.NODE_ENV;
  const xcodeConfiguration = process.env.CONFIGURATION;
  const expoCommand = process.argv[2];
  if (mode === 'production') return true;
  if (xcodeConfiguration) return !xcodeConfiguration.includes('Debug');
  // Gradle bundles only for a release, and keeps a NODE_ENV that the shell had set.
  if (expoCommand === 'export:embed') return true;
  // `expo export` reads the config once before it sets NODE_ENV and loads `.env`, and again after.
  return !mode && expoCommand !== 'export';
}

const releaseApiUrl = z.url({
  protocol: /^https$/,
  error: 'A release needs an https address. For a debug build, set NODE_ENV=development.',
});
const debugApiUrl = z
  .url({ protocol: /^https?$/, error: 'Give an http or https address.' })
  .default('http://localhost:8787');
const mapStyle = z.string().regex(/^[\w.-]+\/[\w-]+$/, 'Give the style as owner/style.');

function readSettings() {
  const schema = z.object({
    BAPSNAP_API_URL: isRelease() ? releaseApiUrl : debugApiUrl,
    BAPSNAP_SIGN_IN_REDIRECT: z
      .url({ protocol: RegExp(`^(https|${SCHEME})$`), error: `Give an https or ${SCHEME} link.` })
      .default(`${SCHEME}://sign-in`),
    GOOGLE_MAPS_API_KEY: z.string().optional(),
    MAPBOX_TOKEN: z
      .string()
      .refine((token) => !token.startsWith('sk.'), 'Give a public token: it ships in the app.')
      .default(''),
    MAPBOX_STYLE_LIGHT: mapStyle.default('mapbox/streets-v12'),
    MAPBOX_STYLE_DARK: mapStyle.default('mapbox/dark-v11'),
    MAPBOX_STYLE_LIGHT_KO: mapStyle.optional(),
    MAPBOX_STYLE_DARK_KO: mapStyle.optional(),
  });
  const filledIn = Object.entries(process.env).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(filledIn));
  if (error) throw new Error(`Check the build's settings:\n${z.prettifyError(error)}`);
  return data;
}

const fontFamily = (name: string, file: (weight: number, style: string) => string) => ({
  fontFamily: name,
  fontDefinitions: Object.entries({ Regular: 400, SemiBold: 600, Bold: 700 }).map(
    ([style, weight]) => ({ path: `./node_modules/${file(weight, style)}`, weight }),
  ),
});

const FONTS = [
  fontFamily(
    'Inter',
    (weight, style) => `@expo-google-fonts/inter/${weight}${style}/Inter_${weight}${style}.ttf`,
  ),
  fontFamily('Pretendard', (_, style) => `pretendard/dist/public/static/Pretendard-${style}.otf`),
];

const PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  './plugins/with-diary-backup.ts',
  // Built with the iOS 27 SDK, an app without scenes stops at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-camera',
    { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
  ],
  [
    'expo-font',
    {
      android: { fonts: FONTS },
      // iOS takes the family and the weight from the names inside each file.
      ios: { fonts: FONTS.flatMap((font) => font.fontDefinitions.map(({ path }) => path)) },
    },
  ],
  ['expo-image-picker', { microphonePermission: false }],
  ['expo-localization', { supportedLocales: ['en', 'ko'], supportsRTL: false }],
  [
    'expo-location',
    {
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 144,
      backgroundColor: PAPER,
      dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
    },
  ],
];

// The project template or a library's own manifest would add each of these.
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

export default function appConfig(): ExpoConfig {
  const settings = readSettings();
  const redirect = new URL(settings.BAPSNAP_SIGN_IN_REDIRECT);
  const appLink = redirect.protocol === 'https:' ? redirect : undefined;
  const { MAPBOX_STYLE_LIGHT: light, MAPBOX_STYLE_DARK: dark } = settings;
  const { CFBundleDisplayName: name, ...permissionTexts } = english.ios;

  return {
    name,
    slug: 'bapsnap',
    scheme: SCHEME,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: './locales/native/en.json', ko: './locales/native/ko.json' },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      infoPlist: permissionTexts,
      // The sign-in browser returns to an https address only under `webcredentials`.
      associatedDomains:
        appLink && ['applinks', 'webcredentials'].map((use) => `${use}:${appLink.hostname}`),
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: true,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: CORAL,
      },
      intentFilters: appLink && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: appLink.hostname, path: appLink.pathname }],
        },
      ],
    },
    plugins: [
      ...PLUGINS,
      ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_API_KEY }],
    ],
    extra: {
      apiUrl: settings.BAPSNAP_API_URL.replace(/\/+$/, ''),
      signInRedirect: settings.BAPSNAP_SIGN_IN_REDIRECT,
      mapboxToken: settings.MAPBOX_TOKEN,
      mapStyles: {
        en: { light, dark },
        ko: {
          light: settings.MAPBOX_STYLE_LIGHT_KO ?? light,
          dark: settings.MAPBOX_STYLE_DARK_KO ?? dark,
        },
      },
      hasGoogleMapsKey: settings.GOOGLE_MAPS_API_KEY !== undefined,
    },
  };
}
