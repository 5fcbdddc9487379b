import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import { createCore } from '@/services/core';
import { createRightOfWay } from '@/services/right-of-way';

/** Bytes that pass for a JPEG, and say what they show and at what size. */
export function sketch(subject, width = 4032, height = 3024) {
  const body = Buffer.from(JSON.stringify({ subject, width, height }));
  return new Uint8Array([0xff, 0xd8, ...body, 0xff, 0xd9]);
}

export const readSketch = (bytes) => JSON.parse(Buffer.from(bytes.slice(2, -2)).toString());

const sketchCodec = {
  size: async (bytes) => readSketch(bytes),
  resize: async (bytes, { width, height }) => sketch(readSketch(bytes).subject, width, height),
};

const STORAGE = 'file:///documents/';
const never = () => new Promise(() => {});
const half = (bytes) => bytes.slice(0, bytes.length >> 1);
const isWrite = (sql) => /^\s*(insert|update|delete|commit|create|alter)/i.test(sql);

/**
 * A phone whose storage outlives its app: real SQLite, and files in memory. Every effect passes
 * through `phone.onStep`, before and after, where a test can call `kill` or set `diskFull`.
 */
export function createTestPhone({
  codec = sketchCodec,
  databasePath = ':memory:',
  ...extras
} = {}) {
  const sqlite = new Sqlite(databasePath);
  let process = null;

  const phone = {
    sqlite,
    files: new Map(),
    temporary: new Map(),
    keyValues: new Map(),
    secrets: new Map(),
    now: Date.parse('2026-03-02T03:30:00Z'),
    timeZone: 'Asia/Seoul',
    diskFull: false,
    locationAllowed: true,
    locate: async () => ({ lat: 37.5446, lng: 127.0559 }),
    picks: [],
    onStep: (_name) => {},

    addTemporary(bytes) {
      const uri = `file:///cache/${randomUUID()}`;
      phone.temporary.set(uri, { bytes, madeAt: phone.now });
      return uri;
    },
    pick(bytes, details = {}) {
      const uri = phone.addTemporary(bytes);
      phone.picks.push({ uri, width: 800, height: 600, bytes: bytes.length, exif: {}, ...details });
    },
    setForeground: (foreground) => process.onForeground(foreground),
    setOnline: (online) => process.onNetwork(online),

    /** Ends the app where it stands: none of its calls has an effect or an answer again. */
    kill() {
      if (!process?.alive) return;
      process.alive = false;
      if (sqlite.inTransaction) sqlite.exec('rollback');
      process.onKilled();
    },

    launch({ afterglowMs = 0 } = {}) {
      phone.kill();
      phone.now += 1;
      const current = { alive: true };
      const killed = new Promise((resolve) => (current.onKilled = resolve));
      process = current;
      const { device, sensorShowing } = createDevice(phone, current, codec);
      const core = createCore({ ...device, ...extras }, createRightOfWay(afterglowMs));
      return { core, killed, sensorShowing };
    },
  };
  return phone;
}

function createDevice(phone, process, codec) {
  async function step(name, effect) {
    await null;
    if (process.alive) phone.onStep(`before ${name}`);
    if (!process.alive) return never();
    const result = await effect();
    if (process.alive) phone.onStep(`after ${name}`);
    return process.alive ? result : never();
  }
  function needRoom() {
    if (phone.diskFull) throw new Error('No space left on device');
  }
  function bytesAt(uri) {
    const bytes = phone.files.get(uri.replace(STORAGE, '')) ?? phone.temporary.get(uri)?.bytes;
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  }
  // Neither a move nor a write is atomic.
  async function writeInTwo(path, bytes) {
    await step('start file', () => phone.files.set(path, half(bytes)));
    await step('finish file', () => (needRoom(), phone.files.set(path, bytes)));
  }
  function query(sql, parameters) {
    if (isWrite(sql)) needRoom();
    try {
      const statement = phone.sqlite.prepare(sql);
      return statement.reader ? statement.all(parameters) : (statement.run(parameters), []);
    } catch (error) {
      // Its own error class belongs to whichever test file loaded it first.
      throw new Error(error.message);
    }
  }
  const keyValues = (map) => ({
    getItem: (key) => step('read value', () => map.get(key) ?? null),
    setItem: (key, value) => step('write value', () => (needRoom(), void map.set(key, value))),
    removeItem: (key) => step('remove value', () => void map.delete(key)),
  });
  const locationAnswer = async () => ({ granted: phone.locationAllowed, canAskAgain: false });
  const takePicks = async () => phone.picks.splice(0);

  const device = {
    clock: { now: () => phone.now, timeZone: () => phone.timeZone },
    newId: randomUUID,
    languages: () => ['en'],
    haptics: { shutter() {}, select() {}, error() {} },
    keyValues: keyValues(phone.keyValues),
    secrets: keyValues(phone.secrets),
    photoPicker: { fromLibrary: takePicks, fromCamera: takePicks, interrupted: takePicks },
    locator: {
      permission: { check: locationAnswer, request: locationAnswer },
      fix: () => phone.locate(),
    },
    signals: {
      watchForeground: (listener) => (process.onForeground = listener),
      watchNetwork: (listener) => (process.onNetwork = listener),
    },
    openDatabase: () =>
      step('open database', () => ({
        query: (sql, parameters) =>
          step(`sql ${sql.trim().split(/\s/)[0]}`, () => query(sql, parameters)),
        close: async () => {},
      })),
    files: {
      uri: (path) => STORAGE + path,
      keep: async (uri, path) => {
        await writeInTwo(path, bytesAt(uri));
        phone.temporary.delete(uri);
      },
      write: writeInTwo,
      read: (path) => step('read file', () => bytesAt(path)),
      list: (folder) =>
        step('list', () => [...phone.files.keys()].filter((path) => path.startsWith(`${folder}/`))),
      remove: (path) => step('remove file', () => void phone.files.delete(path)),
      discard: (uri) => step('discard', () => void phone.temporary.delete(uri)),
      discardOlderThan: (epochMs) =>
        step('discard old', () => {
          for (const [uri, { madeAt }] of phone.temporary) {
            if (madeAt < epochMs) phone.temporary.delete(uri);
          }
        }),
    },
    images: {
      clearDisplayCaches: () => step('clear image caches', () => {}),
      async edit(uri, work) {
        const source = await step('decode', () => bytesAt(uri));
        const { width, height } = await codec.size(source);
        const saveJpeg = async (size) => {
          const jpeg = await codec.resize(source, size);
          // Android reports success for a file that a full disk cut short.
          return step('encode', () => phone.addTemporary(phone.diskFull ? half(jpeg) : jpeg));
        };
        return work({ size: { width, height }, saveJpeg });
      },
    },
  };
  const sensorShowing = (bytes) => ({
    takePhoto: () => step('take photo', () => (needRoom(), phone.addTemporary(bytes))),
  });
  return { device, sensorShowing };
}
