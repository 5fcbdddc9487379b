import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import project from '@/package.json';

const inRoot = (...parts) => path.join(__dirname, '../..', ...parts);
const read = (...parts) => readFileSync(inRoot(...parts), 'utf8');

/** Each file that a patch touches, with the text that each of its hunks leaves there. */
function changesIn(patch) {
  return patch
    .split(/^diff --git a\//m)
    .slice(1)
    .map((diff) => {
      const [header, ...hunks] = diff.split(/^@@.*\n/m);
      const results = hunks.map((hunk) => hunk.replace(/^[-\\].*\n/gm, '').replace(/^./gm, ''));
      return { file: header.split(' ')[0], results };
    });
}

const patches = readdirSync(inRoot('patches')).map((file) => {
  const [name, version] = path.basename(file, '.patch').split(/\+(?=\d)/);
  return { name: name.replace('+', '/'), version, changes: changesIn(read('patches', file)) };
});

test('an install fails if a patch no longer fits', () => {
  expect(project.scripts.postinstall).toContain('patch-package --error-on-fail');
});

test.each(patches)('$name $version is installed and patched', ({ name, version, changes }) => {
  expect(JSON.parse(read('node_modules', name, 'package.json')).version).toBe(version);
  expect(changes).not.toEqual([]);
  for (const { file, results } of changes) {
    for (const result of results) expect(read(file)).toContain(result.trimEnd());
  }
});

// Otherwise Expo links the module's prebuilt binary, and the patch does nothing.
test.each(['ios', 'android'])('%s builds each patched Expo module from source', (platform) => {
  const patched = patches
    .filter(({ name }) => existsSync(inRoot('node_modules', name, 'expo-module.config.json')))
    .filter(({ name, changes }) =>
      changes.some(({ file }) => file.includes(`${name}/${platform}/`)),
    )
    .map(({ name }) => name);

  expect(new Set(project.expo.autolinking[platform].buildFromSource)).toEqual(new Set(patched));
});
