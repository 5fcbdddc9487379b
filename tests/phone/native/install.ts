import 'react-native-gesture-handler/jestSetup';

import axios from 'axios';
import { AppState, NativeModules } from 'react-native';

import appConfig from '@/app.config';

import { ExpoCamera, NativeCameraView } from './camera';
import { FileSystem } from './file-system';
import { ExpoImage, ExpoImageManipulator } from './images';
import { IOS } from './phone';
import { ExponentImagePicker } from './picker';
import { ExpoSQLite } from './sqlite';
import { addListener, answerRequest, systemModules } from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// A debug build's expo-sqlite would open a socket to the dev server.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));
// Metro takes the sheet's source. The worklets of its CommonJS build capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// The test renderer gives views no native tag, which the sheet's scroll view needs.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: (view) => view && 1,
}));
// FlashList's own jestSetup names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

Object.assign(process.env, {
  BAPSNAP_API_URL: 'https://api.example.test',
  MAPBOX_TOKEN: 'pk.test',
  GOOGLE_MAPS_API_KEY: 'test',
});

const doubles = {
  ...systemModules,
  ExpoCamera,
  ExpoImage,
  ExpoImageManipulator,
  ExponentConstants: { manifest: IOS ? appConfig() : JSON.stringify(appConfig()) },
  ExponentImagePicker,
  ExpoSQLite,
  ExpoUpdates: null,
  FileSystem,
};

// Each library's own JavaScript runs. Only what it asks of the native side is replaced.
const core = jest.requireMock('expo-modules-core');
for (const [lookUp, natives] of Object.entries({
  requireNativeModule: doubles,
  requireOptionalNativeModule: doubles,
  requireNativeViewManager: { ExpoCamera: NativeCameraView },
})) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name) => (name in natives ? natives[name] : fromPreset(name));
}

const initialWindowMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
Object.defineProperties(NativeModules, {
  RNCSafeAreaContext: { value: { getConstants: () => ({ initialWindowMetrics }) } },
  RNDatePicker: { value: { addListener() {}, removeListeners() {} } },
  RNMapsAirModule: { value: {} },
});
Object.assign(AppState, { currentState: 'active', addEventListener: addListener });
axios.defaults.adapter = answerRequest;

// Node has these, and Hermes doesn't.
for (const part of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[part];
}
delete Array.prototype.toSorted;
delete globalThis.FinalizationRegistry;
