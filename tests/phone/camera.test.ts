import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { caches, filesUnder, IOS, phone } from './native/phone';
import {
  finishPhotos,
  launch,
  onAndroid,
  onIos,
  pass,
  photoOf,
  setAppState,
  storedMeals,
  storedPhotoFiles,
  tap,
} from './phone-app';

const UPRIGHT_JPEG = { format: 'jpeg', upright: true, hasExif: false };
const SHORT_EDGE = IOS ? 740 : 1200;

const cameraProps = () => [...phone.camera.views][0].props;

describe('a shot', () => {
  test('goes from a tap to "Saved", an upright 1600 px JPEG and a row under Today', async () => {
    await launch();
    expect(phone.prompts).toEqual(['camera']);
    await tap('Take photo');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(phone.haptics).toEqual(['medium']);
    expect(storedPhotoFiles()).toEqual([storedMeals()[0].photoLocalUri]);

    await finishPhotos();
    const [meal] = storedMeals();
    expect(await photoOf(meal)).toEqual({ ...UPRIGHT_JPEG, width: SHORT_EDGE, height: 1600 });
    expect(storedPhotoFiles()).toEqual([
      `photos/${meal.photoId}.jpg`,
      `thumbnails/${meal.photoId}.jpg`,
    ]);
    expect(filesUnder(caches())).toEqual([]);
    expect(phone.bitmaps.held.size).toBe(0);

    await tap('Open diary');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByTestId('meal-row')).toHaveTextContent(/Lunch.*12:30/);
  });

  test('from a phone held sideways is wide and upright', async () => {
    await launch();
    phone.sideways = true;
    await tap('Take photo');
    await finishPhotos();
    expect(await photoOf(storedMeals()[0])).toEqual({
      ...UPRIGHT_JPEG,
      width: 1600,
      height: SHORT_EDGE,
    });
  });

  test('never overlaps another, and uses no option that can lose it', async () => {
    await launch();
    await tap('Take photo', { wait: 50 });
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeBusy();
    await tap('Take photo');
    await tap('Take photo');
    expect(phone.camera.shots).toMatchObject([{ overlapped: false }, { overlapped: false }]);
    expect(storedMeals()).toHaveLength(2);
    expect(phone.camera.shots[0].options).not.toHaveProperty('pictureRef');
    expect(phone.camera.shots[0].options).not.toHaveProperty('fastMode');
  });

  test('is not asked of a camera that is still starting', async () => {
    phone.camera.startMs = 1000;
    await launch();
    await tap('Take photo', { wait: 1000 });
    expect(phone.haptics).toEqual([]);
    await tap('Take photo');
    expect(storedMeals()).toHaveLength(1);
  });

  onIos('waits for an output that is not ready yet', async () => {
    await launch();
    phone.camera.startMs = 400;
    await tap('Switch camera', { wait: 50 });
    await tap('Take photo', { wait: 800 });
    expect(storedMeals()).toHaveLength(1);
  });

  test('that never answers gets a message, and Retry brings the camera back', async () => {
    await launch();
    phone.camera.exposureMs = Infinity;
    await tap('Take photo', { wait: 10_200 });
    expect(screen.getByText('The camera didn’t respond')).toBeOnTheScreen();
    expect(phone.camera.views.size).toBe(0);

    phone.camera.exposureMs = 200;
    await tap('Retry');
    await tap('Take photo');
    expect(storedMeals()).toHaveLength(1);
  });

  test('that the camera could not write says so, and leaves nothing', async () => {
    await launch();
    phone.diskFull = true;
    await tap('Take photo');
    expect(screen.getByText("Couldn't save photo")).toBeOnTheScreen();
    expect(phone.haptics).toEqual(['medium', 'error']);
    expect([...storedMeals(), ...storedPhotoFiles()]).toEqual([]);
  });

  test.each([
    ['the screen', () => tap('Open diary', { wait: 50 })],
    ['the app', () => setAppState('background')],
  ])('is saved when the user leaves %s 100 ms after the tap', async (_, leave) => {
    await launch();
    await tap('Take photo', { wait: 100 });
    await leave();
    expect(storedMeals()).toHaveLength(0);
    expect(phone.camera.views.size).toBe(1);
    await pass(300);
    expect(storedMeals()).toHaveLength(1);
    expect(phone.camera.views.size).toBe(0);
  });

  test('holds off a switch of camera until it is saved', async () => {
    await launch();
    const facing = () => cameraProps().facing;
    await tap('Take photo', { wait: 100 });
    await tap('Switch camera', { wait: 400 });
    expect([facing(), storedMeals().length]).toEqual(['back', 1]);
    await tap('Switch camera');
    expect(facing()).toBe('front');
  });
});

describe('the camera', () => {
  test.each([
    ['reports an error', { inUse: true }, 0],
    ['stays silent', { startMs: Infinity }, 10_000],
  ])('offers Retry when it %s at the start', async (_, fault, wait) => {
    Object.assign(phone.camera, fault);
    await launch();
    await pass(wait);
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    Object.assign(phone.camera, { inUse: false, startMs: 100 });
    await tap('Retry');
    await tap('Take photo');
    expect(storedMeals()).toHaveLength(1);
  });

  test('shoots with flash on both sides of a switch, and remembers the flash', async () => {
    await launch();
    await tap('Take photo');
    await tap('Flash');
    await launch();
    await tap('Take photo');
    await tap('Switch camera');
    await tap('Take photo');
    expect(phone.camera.shots).toMatchObject([
      { facing: 'back', lit: false },
      { facing: 'back', lit: true },
      { facing: 'front', lit: true },
    ]);
    expect(storedMeals()).toHaveLength(3);
  });

  onAndroid('gets no new flash mode while the old lens is still bound', async () => {
    await launch();
    await tap('Flash');
    const { flashMode } = cameraProps();
    await tap('Switch camera');
    expect(cameraProps()).toMatchObject({ facing: 'front', flashMode });
  });

  test('zooms with a pinch, and keeps its focus, size and framing defaults', async () => {
    await launch();
    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
    act(() =>
      fireGestureHandler(gesture, [
        { state: State.ACTIVE, scale: 1 },
        { scale: 1.5 },
        { scale: 2 },
        { state: State.END },
      ]),
    );
    expect(screen.getByText('2.0×')).toBeOnTheScreen();
    const { zoom, autoFocus, pictureSize, ratio, children } = cameraProps();
    // Each platform's own formula, on a typical lens.
    expect(IOS ? 120 ** zoom : 8 * zoom).toBeCloseTo(2);
    expect({ autoFocus, pictureSize, ratio, children }).toEqual({ autoFocus: 'off' });

    await tap('Reset zoom');
    expect(cameraProps().zoom).toBe(0);
  });

  test('is released in the background, and comes back live', async () => {
    await launch();
    await setAppState('inactive');
    expect(phone.camera.views.size).toBe(1);
    await setAppState('background');
    expect(phone.camera.views.size).toBe(0);
    await setAppState('active');
    await pass(200);
    await tap('Take photo');
    expect(storedMeals()).toHaveLength(1);
  });

  test('once refused leads to Settings, and starts when it is allowed there', async () => {
    phone.answer = 'denied';
    await launch();
    expect(screen.getByRole('button', { name: 'Add from library' })).toBeOnTheScreen();
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await setAppState('background');
    phone.permissions.camera = 'granted';
    await setAppState('active');
    await pass(200);
    await tap('Take photo');
    expect(storedMeals()).toHaveLength(1);
    expect(phone.prompts).toEqual(['camera']);
  });
});

describe('auto location', () => {
  beforeEach(async () => {
    await launch();
    await tap('Take photo');
  });

  test('asks only once the user agrees, and raises no dialog over the camera', async () => {
    expect(phone.prompts).toEqual(['camera']);
    await tap('Turn on');
    expect(phone.prompts).toEqual(['camera', 'location']);
    expect(phone.fixes).toMatchObject([
      { options: { accuracy: 3, mayShowUserSettingsDialog: false } },
    ]);
    phone.fixes[0].arrive(37.5446, 127.0559);
    await finishPhotos();
    expect(storedMeals()).toMatchObject([
      { lat: 37.5446, lng: 127.0559, placeName: 'Seongsu-dong' },
    ]);
  });

  test('drops a fix that takes over ten seconds', async () => {
    await tap('Turn on', { wait: 10_200 });
    phone.fixes[0].arrive(37.5446, 127.0559);
    await pass(200);
    expect(storedMeals()).toMatchObject([{ lat: null }]);
  });
});
