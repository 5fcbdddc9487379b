import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import { format } from 'node:util';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { createApp } from '@/app/app';

import { documents, filesUnder, IOS, nativeWork, phone, unboxPhone } from './native/phone';
import { inspect } from './native/pictures';
import { closeDatabases } from './native/sqlite';
import { systemEvents } from './native/system';

// A module runs once, so a later launch needs the device that index.ts handed to the first.
jest.mock('@/app/app', () => ({ createApp: jest.fn(jest.requireActual('@/app/app').createApp) }));

const LUNCHTIME_IN_SEOUL = Date.parse('2026-03-02T03:30:00Z');
const STEP_MS = 50;

export const onIos = IOS ? test : () => {};
export const onAndroid = IOS ? () => {} : test;

/** The device services that index.ts built. */
export let device;
let running;

// A browser draws a string outside <Text>, where a phone reports an error.
function bareStrings(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(bareStrings);
}

/** Moves the phone's clock on. */
export async function pass(ms) {
  for (let passed = 0; passed < ms; passed += STEP_MS) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(STEP_MS);
      while (nativeWork.size > 0) {
        await Promise.allSettled(nativeWork);
        await jest.advanceTimersByTimeAsync(0);
      }
    });
  }
  expect(bareStrings(screen.toJSON())).toEqual([]);
}

export function kill() {
  running?.unmount();
  running = null;
  closeDatabases();
  systemEvents.removeAllListeners();
  jest.clearAllTimers();
}

function runEntryPoint() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  [device] = createApp.mock.lastCall;
  const [, getRoot] = register.mock.calls.find(([name]) => name === 'main');
  return getRoot();
}

export async function launch(deviceChanges) {
  kill();
  const Root = device ? createApp({ ...device, ...deviceChanges }) : runEntryPoint();
  running = render(createElement(Root));
  await pass(300);
}

export async function tap(name, { wait = 400 } = {}) {
  fireEvent.press(screen.getByRole(/button|checkbox|radio|switch|tab/, { name }));
  await pass(wait);
}

export async function openFirstMeal() {
  await tap('Open diary');
  fireEvent.press(screen.getAllByTestId('meal-row')[0]);
  await pass(200);
}

export function pick(...items) {
  phone.picker.chosen = items;
  return tap('Add from library');
}

/** Waits out the pause after a shot, in which the app resizes nothing. */
export const finishPhotos = () => pass(1200);

export async function setAppState(state) {
  act(() => void systemEvents.emit('change', state));
  await pass(STEP_MS);
}

export async function setOnline(isConnected) {
  phone.online = isConnected;
  act(() => void systemEvents.emit('onNetworkStateChanged', { isConnected }));
  await pass(200);
}

export const nativeViews = (name) => screen.UNSAFE_root.findAll((node) => node.type === name);

export function storedMeals() {
  const database = new Sqlite(documents('SQLite', 'diary.db'));
  const meals = database.prepare('select * from meals order by capturedAt').all();
  database.close();
  return meals;
}

export const storedPhotoFiles = () =>
  filesUnder(documents()).filter((name) => !/^SQLite/.test(name));
export const photoOf = (meal) => inspect(fs.readFileSync(documents(meal.photoLocalUri)));

// With a cold cache, the first test to open a screen also compiles its libraries.
jest.setTimeout(120_000);

let complaints;

beforeEach(async () => {
  jest.useFakeTimers({ now: LUNCHTIME_IN_SEOUL, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  }
  unboxPhone();
  await AsyncStorage.clear();
});

afterEach(() => {
  kill();
  fs.rmSync(phone.disk, { recursive: true });
  expect(complaints).toEqual([]);
});
