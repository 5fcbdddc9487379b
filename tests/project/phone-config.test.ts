import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import appConfig from '@/app.config';
import { photoPaths } from '@/domain/photo';
import english from '@/locales/native/en.json';
import korean from '@/locales/native/ko.json';
import { dependencies, version } from '@/package.json';
import withDiaryBackup from '@/plugins/with-diary-backup';

const root = path.join(__dirname, '../..');
const DEBUG = { NODE_ENV: 'development' };

function run(tool, args, settings = {}) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const command = [require.resolve(`expo/bin/${tool}`), ...args, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: root, env, encoding: 'utf8' }));
}

function configWith(env, command = '') {
  jest.replaceProperty(process, 'env', env);
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  try {
    return appConfig();
  } finally {
    jest.restoreAllMocks();
  }
}

const nameOf = (element) => element.$['android:name'].replace('android.permission.', '');

let config, infoPlist, entitlements, manifest, application;

beforeAll(() => {
  config = run('cli', ['config', '--type', 'introspect'], {
    EXPO_NO_DOTENV: '1',
    BAPSNAP_SIGN_IN_REDIRECT: 'https://app.example.com/sign-in',
    GOOGLE_MAPS_API_KEY: 'maps-key',
  });
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

describe('permissions', () => {
  test('iOS asks for the camera, photos and location while in use', () => {
    const texts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(texts.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    // The dev client knows its own text by these words, and takes it out of a release.
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("Android asks for the camera and location, with the libraries' manifests merged in", async () => {
    const expoModules = run('autolinking', ['resolve', '--platform', 'android']).modules;
    const libraries = await Promise.all(
      [...Object.keys(dependencies), ...expoModules.map(({ packageName }) => packageName)]
        .map((name) =>
          path.join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
        )
        .filter(existsSync)
        .map(
          async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest,
        ),
    );
    const declared = [manifest, ...libraries].flatMap((each) => each['uses-permission'] ?? []);
    const removed = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
    const merged = new Set(declared.map(nameOf));
    removed.forEach((permission) => merged.delete(nameOf(permission)));

    expect([...merged].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
    // These can also come from Maven artifacts, whose manifests only Gradle sees.
    expect(removed.map(nameOf)).toEqual(
      expect.arrayContaining(['RECORD_AUDIO', 'USE_BIOMETRIC', 'USE_FINGERPRINT']),
    );
  });
});

describe('backup', () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'bapsnap-backup-'));
  afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

  function rulesAt(attribute) {
    const file = `${application.$[attribute].slice(1)}.xml`;
    return XML.readXMLAsync({ path: path.join(platformProjectRoot, 'app/src/main/res', file) });
  }

  test("Android takes the diary, and not the token's shared preferences", async () => {
    // Introspection skips the step that writes files.
    const { mods } = withDiaryBackup({ _internal: { projectRoot: root } });
    await mods.android.dangerous({ modRequest: { platformProjectRoot } });
    const older = (await rulesAt('android:fullBackupContent'))['full-backup-content'];
    const newer = (await rulesAt('android:dataExtractionRules'))['data-extraction-rules'];
    const folders = ['SQLite', ...Object.values(photoPaths('id')).map(path.dirname)];

    expect(application.$['android:allowBackup']).toBe('true');
    for (const { include } of [older, ...newer['cloud-backup'], ...newer['device-transfer']]) {
      expect(include.map(({ $ }) => `${$.domain}:${$.path}`)).toEqual([
        ...folders.map((folder) => `file:${folder}`),
        'database:RKStorage',
      ]);
    }
  });

  test('iOS takes the settings along with the documents', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('the API address', () => {
  test.each([
    ['expo export', { NODE_ENV: 'production' }, 'export'],
    ['Xcode', { CONFIGURATION: 'Release' }, ''],
    ['Xcode under another name', { ...DEBUG, CONFIGURATION: 'Staging' }, ''],
    ['Gradle', {}, ''],
    ['Gradle in a development shell', DEBUG, 'export:embed'],
  ])('must be https in a release made by %s', (_, env, command) => {
    const apiUrl = (url) => configWith({ ...env, BAPSNAP_API_URL: url }, command).extra.apiUrl;
    for (const url of [undefined, '', 'http://api.example.com', 'api.example.com', 'https://']) {
      expect(() => apiUrl(url)).toThrow(/needs an https address.*BAPSNAP_API_URL/s);
    }
    expect(apiUrl('https://api.example.com/')).toBe('https://api.example.com');
  });

  test.each([
    ['expo run', DEBUG, 'run:android'],
    ["Xcode's Debug", { CONFIGURATION: 'Debug' }, ''],
    ["expo export's first look, before it loads .env", {}, 'export'],
  ])('is the local backend for %s', (_, env, command) => {
    expect(configWith(env, command).extra.apiUrl).toBe('http://localhost:8787');
  });
});

describe('other settings', () => {
  test('have defaults, also when left blank', () => {
    const styles = { light: 'mapbox/streets-v12', dark: 'mapbox/dark-v11' };
    const { extra, ios, android } = configWith({ ...DEBUG, GOOGLE_MAPS_API_KEY: '' });
    expect(extra).toEqual({
      apiUrl: 'http://localhost:8787',
      signInRedirect: 'bapsnap://sign-in',
      mapboxToken: '',
      mapStyles: { en: styles, ko: styles },
      hasGoogleMapsKey: false,
    });
    expect([ios.associatedDomains, android.intentFilters]).toEqual([undefined, undefined]);
  });

  test('a Korean map style falls back to the general one', () => {
    const env = { MAPBOX_TOKEN: 'pk.a', MAPBOX_STYLE_DARK: 'me/a', MAPBOX_STYLE_LIGHT_KO: 'me/b' };
    expect(configWith({ ...DEBUG, ...env }).extra).toMatchObject({
      mapboxToken: 'pk.a',
      mapStyles: { en: { dark: 'me/a' }, ko: { light: 'me/b', dark: 'me/a' } },
    });
  });

  test.each([
    ['MAPBOX_TOKEN', 'sk.secret'],
    ['MAPBOX_STYLE_LIGHT', 'mapbox://styles/me/a'],
    ['BAPSNAP_SIGN_IN_REDIRECT', 'http://app.example.com/sign-in'],
    ['BAPSNAP_SIGN_IN_REDIRECT', 'other://sign-in'],
  ])('%s refuses %s', (name, value) => {
    expect(() => configWith({ ...DEBUG, [name]: value })).toThrow(name);
  });

  test("the Google Maps key goes to Android's manifest", () => {
    const key = application['meta-data'].find((item) => nameOf(item).endsWith('geo.API_KEY'));
    expect(key.$['android:value']).toBe('maps-key');
    expect(config.extra.hasGoogleMapsKey).toBe(true);
  });

  test('an https sign-in redirect becomes a verified link', () => {
    const filter = application.activity[0]['intent-filter'].find(
      ({ $ }) => $?.['android:autoVerify'],
    );
    expect(Object.values(filter.data[0].$)).toEqual(['https', 'app.example.com', '/sign-in']);
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:app.example.com',
      'webcredentials:app.example.com',
    ]);
  });
});

describe('the app', () => {
  test("has the package's version, stays upright, follows the theme and uses scenes", () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
    expect(infoPlist).toMatchObject({
      CFBundleShortVersionString: version,
      UIUserInterfaceStyle: 'Automatic',
      UIApplicationSceneManifest: { UIApplicationSupportsMultipleScenes: false },
    });
  });

  test('embeds Inter and Pretendard in three weights, and no other font', () => {
    const [, { android }] = config.plugins.find(([name]) => name === 'expo-font');
    const fonts = android.fonts.flatMap(({ fontFamily, fontDefinitions }) =>
      fontDefinitions.map((font) => ({ name: `${fontFamily} ${font.weight}`, file: font.path })),
    );
    const files = Object.fromEntries(fonts.map(({ name, file }) => [name, path.basename(file)]));

    expect(files).toEqual({
      'Inter 400': 'Inter_400Regular.ttf',
      'Inter 600': 'Inter_600SemiBold.ttf',
      'Inter 700': 'Inter_700Bold.ttf',
      'Pretendard 400': 'Pretendard-Regular.otf',
      'Pretendard 600': 'Pretendard-SemiBold.otf',
      'Pretendard 700': 'Pretendard-Bold.otf',
    });
    expect(infoPlist.UIAppFonts).toEqual(Object.values(files));
    expect(fonts.filter(({ file }) => !existsSync(path.join(root, file)))).toEqual([]);
  });

  test('has its name and permission texts in English and Korean', () => {
    const { CFBundleDisplayName, ...texts } = korean.ios;
    expect(infoPlist).toMatchObject({ ...english.ios, CFBundleLocalizations: ['en', 'ko'] });
    expect(config.locales.ko).toBe('./locales/native/ko.json');
    expect(Object.keys(korean.ios)).toEqual(Object.keys(english.ios));
    expect([CFBundleDisplayName, korean.android.app_name]).toEqual(['밥스냅', '밥스냅']);
    for (const text of Object.values(texts)) expect(text).toMatch(/^[가-힣 ]+요\.$/);
  });

  test('has an opaque iOS icon', async () => {
    const icon = await sharp(path.join(root, config.icon)).metadata();
    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test.each(['foregroundImage', 'monochromeImage'])(
    "keeps its %s inside Android's safe circle",
    async (layer) => {
      const image = sharp(path.join(root, config.android.adaptiveIcon[layer]));
      const alphaByDp = await image.resize(108).extractChannel('alpha').raw().toBuffer();
      const radii = [...alphaByDp].map((alpha, at) =>
        alpha > 16 ? Math.hypot((at % 108) - 53.5, Math.floor(at / 108) - 53.5) : 0,
      );
      expect(Math.max(...radii)).toBeGreaterThan(24);
      expect(Math.max(...radii)).toBeLessThan(33);
    },
  );
});
