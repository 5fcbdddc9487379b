import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';

const ROOT = path.resolve(__dirname, '../..');
const HERMES_MAGIC = 'c61fbc03c103191f';
const NOT_THE_APP = /^(dev|backend|tests|bench|scripts|plugins)\//;
// Another workspace lists these, and Expo and supercluster need them too.
const SHARED_PACKAGES = ['expo-asset', 'kdbush'];
// Node and Chromium have these, so no other test would notice a call to one.
const NOT_IN_HERMES =
  /\.toSorted\(|\bArray\.fromAsync\b|\bFinalizationRegistry\b|\bcrypto\.\w|\bIntl\.(?!DateTimeFormat|NumberFormat|Collator)\w+\(/;

const readJson = (...parts) => JSON.parse(readFileSync(path.join(...parts), 'utf8'));

function packagesOf(folder) {
  const { dependencies, devDependencies } = readJson(ROOT, folder, 'package.json');
  return Object.keys({ ...dependencies, ...devDependencies });
}

describe('the phone export', () => {
  const output = mkdtempSync(path.join(tmpdir(), 'bapsnap-export-'));

  before(async () => {
    const flags = ['-p', 'ios', '-p', 'android', '--source-maps', '--dump-assetmap'];
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', ...flags, '--output-dir', output],
      {
        cwd: ROOT,
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          BAPSNAP_API_URL: 'https://api.example.test',
        },
      },
    );
  });
  after(() => rmSync(output, { recursive: true, force: true }));

  for (const platform of ['ios', 'android']) {
    const bundle = () =>
      path.join(output, readJson(output, 'metadata.json').fileMetadata[platform].bundle);

    function modules() {
      const { sources, sourcesContent } = readJson(`${bundle()}.map`);
      return sources.map((source, index) => ({
        file: source.replace(/^\//, ''),
        text: sourcesContent[index],
      }));
    }
    const filesWhere = (matches) =>
      modules()
        .filter(matches)
        .map(({ file }) => file);

    test(`${platform} is Hermes bytecode`, () => {
      assert.equal(readFileSync(bundle()).toString('hex', 0, 8), HERMES_MAGIC);
    });

    test(`${platform} holds the entry point, every screen and the phone’s own services`, () => {
      const expected = [
        'index.ts',
        ...readdirSync(path.join(ROOT, 'app')).map((screen) => `app/${screen}`),
        'device/camera.tsx',
        'device/date-picker.tsx',
        'device/files.ts',
        'device/maps/native-map.tsx',
        'device/secrets.ts',
        'device/system.ts',
      ];
      assert.deepEqual(filesWhere(({ file }) => expected.includes(file)).sort(), expected.sort());
    });

    test(`${platform} holds nothing of the browser build, the backend or the tests`, () => {
      const { dependencies } = readJson(ROOT, 'package.json');
      const foreign = ['.', 'dev', 'backend']
        .flatMap(packagesOf)
        .filter((name) => !(name in dependencies) && !SHARED_PACKAGES.includes(name));
      assert.ok(foreign.includes('react-native-web'));
      const isStray = ({ file }) =>
        NOT_THE_APP.test(file) || foreign.some((name) => file.startsWith(`node_modules/${name}/`));
      assert.deepEqual(filesWhere(isStray), []);
    });

    test(`${platform}: the app’s own code names no built-in that Hermes is known to lack`, () => {
      const isAtRisk = ({ file, text }) =>
        !file.includes('node_modules/') && NOT_IN_HERMES.test(text);
      assert.deepEqual(filesWhere(isAtRisk), []);
    });
  }

  // The text fonts are linked into the native project, so only icon fonts pass through the bundler.
  test('Ionicons is the only icon font', () => {
    const fonts = Object.values(readJson(output, 'assetmap.json'))
      .filter(({ type }) => /^(ttf|otf|woff2?)$/.test(type))
      .map(({ name }) => name);
    assert.deepEqual(fonts, ['Ionicons']);
  });
});
