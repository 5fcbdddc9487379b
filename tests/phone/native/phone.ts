import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

export const IOS = Platform.OS === 'ios';

/** The state behind every native double. A test sets it, and reads what the app did from it. */
export const phone = {};

export function unboxPhone() {
  const disk = fs.mkdtempSync(path.join(tmpdir(), 'bapsnap phone '));
  Object.assign(phone, {
    disk,
    container: path.join(disk, randomUUID()),
    diskFull: false,
    databaseFull: false,
    timeZone: 'Asia/Seoul',
    language: 'en',
    online: true,
    tilesServed: true,
    permissions: { camera: 'undetermined', location: 'undetermined' },
    /** What the user answers to a permission prompt. */
    answer: 'granted',
    prompts: [],
    haptics: [],
    fixes: [],
    sideways: false,
    camera: { views: new Set(), shots: [], startMs: 100, exposureMs: 200, inUse: false },
    picker: { chosen: [], pending: null, launches: [] },
    bitmaps: { held: new Set(), longestEdge: 0, cachedOnDisk: [] },
  });
}

export const documents = (...parts) => path.join(phone.container, 'Documents', ...parts);
export const caches = (...parts) => path.join(phone.container, 'Caches', ...parts);

/** Stamps the file with the test's clock, and gives its URI. */
export function writeFile(file, bytes, modifiedAt = Date.now()) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  fs.utimesSync(file, modifiedAt / 1000, modifiedAt / 1000);
  return pathToFileURL(file).href;
}

export const writeTemporary = (folder, bytes, extension = 'jpg') =>
  writeFile(caches(folder, `${randomUUID()}.${extension}`), bytes);

export const filesUnder = (folder) =>
  (fs.existsSync(folder) ? [...fs.readdirSync(folder, { recursive: true })] : [])
    .filter((name) => fs.statSync(path.join(folder, name)).isFile())
    .sort();

export const nativeError = (code) => Object.assign(new Error(code), { code });

export function permission(name) {
  const check = async () => ({
    granted: phone.permissions[name] === 'granted',
    canAskAgain: phone.prompts.filter((asked) => asked === name).length < (IOS ? 1 : 2),
  });
  async function request() {
    const { granted, canAskAgain } = await check();
    if (!granted && canAskAgain) {
      phone.prompts.push(name);
      phone.permissions[name] = phone.answer;
    }
    return check();
  }
  return { check, request };
}

/** The test's clock stands still while these run, so no result depends on the machine's speed. */
export const nativeWork = new Set();

export function offThread(work) {
  nativeWork.add(work);
  return work.finally(() => nativeWork.delete(work));
}
