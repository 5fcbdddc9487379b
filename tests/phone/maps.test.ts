import { act, fireEvent, screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import path from 'node:path';
import { Linking } from 'react-native';

import { readBuildSettings } from '@/device/build-settings';
import { createMaps } from '@/device/maps';
import { DAY_MS } from '@/domain/local-time';

import { caches, documents, filesUnder, IOS, phone, writeFile } from './native/phone';
import { picture } from './native/pictures';
import {
  device,
  launch,
  nativeViews,
  openFirstMeal,
  pass,
  setOnline,
  storedMeals,
  tap,
} from './phone-app';

const DIRECTIONS = IOS
  ? 'https://maps.apple.com/?daddr=37.544600,127.055900'
  : 'geo:37.544600,127.055900?q=37.544600,127.055900';

const maps = () => nativeViews('RNMapsMapView');
const tileLayer = () => nativeViews(IOS ? 'AIRMapUrlTile' : 'RNMapsUrlTile')[0];

async function finishLoadingMaps() {
  act(() => maps().forEach((map) => map.props.onMapReady()));
  await pass(200);
}

async function openMap() {
  await tap('Open diary');
  await tap('Map');
  fireEvent(screen.getByLabelText('Loading'), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
  await pass(100);
  await finishLoadingMaps();
}

describe('with a located meal', () => {
  beforeEach(async () => {
    await launch();
    await tap('Take photo');
    await tap('Turn on');
    phone.fixes[0].arrive(37.5446, 127.0559);
    await pass(1000);
  });

  test('a pin opens its card, and Directions the platform’s maps app', async () => {
    await openMap();
    fireEvent.press(screen.getByLabelText('1 meal here'), { stopPropagation() {} });
    await pass(200);
    expect(screen.getByTestId('place-row')).toHaveTextContent(/Seongsu-dong/);
    await tap('Directions');
    expect(Linking.openURL.mock.calls).toEqual([[DIRECTIONS]]);

    Linking.openURL.mockRejectedValueOnce(new Error('No app takes this link'));
    await tap('Directions');
    expect(screen.getByText('No maps app could be opened.')).toBeOnTheScreen();
  });

  test.each([
    ['Mapbox token', { mapboxToken: '' }, 0],
    ['Google key', { hasGoogleMapsKey: false }, IOS ? 1 : 0],
  ])('no map that needs a missing %s mounts, and the list works', async (_, lacking, mounted) => {
    await launch({ maps: createMaps({ ...readBuildSettings(), ...lacking }) });
    await tap('Open diary');
    await tap('Map');
    if (mounted) await tap('Show list');
    await tap('Directions');
    expect(Linking.openURL.mock.calls).toEqual([[DIRECTIONS]]);
    await tap(/Seongsu-dong/);
    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Seongsu-dong');
    expect(maps()).toHaveLength(mounted);
  });

  test('Mapbox’s tiles replace the base map, in a new layer and folder for each style', async () => {
    await openMap();
    expect(maps()[0].props).toMatchObject({
      mapType: IOS ? 'standard' : 'none',
      toolbarEnabled: false,
    });
    const light = tileLayer();
    expect(light.props).toMatchObject({
      urlTemplate:
        'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
      tileSize: 512,
      tileCacheMaxAge: 7 * 24 * 3600,
      shouldReplaceMapContent: true,
      offlineMode: false,
    });
    expect(light.props.minimumZ).toBeUndefined();
    expect(path.resolve(light.props.tileCachePath)).toBe(caches('map-tiles', 'mapbox-streets-v12'));

    await tap('Settings');
    await tap('Dark');
    await tap('Map');
    expect(tileLayer().props.tileCachePath).toContain('mapbox-dark-v11');
    expect(tileLayer() === light).toBe(false);
  });

  test.each([
    ['offline', () => setOnline(false)],
    ['refused by Mapbox', () => (phone.tilesServed = false)],
  ])('%s, it reads only cached tiles and says so', async (_, cutOff) => {
    await cutOff();
    await openMap();
    expect(tileLayer().props.offlineMode).toBe(true);
    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  });

  test('a pin lands where the map was sent, even if the map reports no move', async () => {
    await openFirstMeal();
    await tap('Set location');
    await finishLoadingMaps();
    await tap('Use current location');
    phone.fixes[1].arrive(35.1, 129.04);
    await pass(100);
    await tap('Use this spot', { wait: 600 });
    expect(storedMeals()).toMatchObject([
      { lat: expect.closeTo(35.1), lng: expect.closeTo(129.04), locationSource: 'manual' },
    ]);
  });
});

test('a launch prunes tiles past 30 days and error bodies, and signing out takes the rest', async () => {
  const tile = await picture({ width: 8, height: 8, format: 'png' });
  const cache = (name, bytes, days) =>
    writeFile(caches('map-tiles', 'style', '3', name), bytes, Date.now() - days * DAY_MS);
  cache('6/1', tile, 29);
  cache('6/2', tile, 31);
  cache('7/1', '{"message":"Too Many Requests"}', 0);
  cache('7/2', '', 0);
  await launch();
  expect(filesUnder(caches('map-tiles'))).toEqual(['style/3/6/1']);

  new Sqlite(documents('SQLite', 'diary.db'))
    .exec(`insert into account (userId, provider, signedInAt) values ('one', 'apple', '2026')`)
    .close();
  await launch();
  for (const name of ['Open diary', 'Not now', 'Settings', 'Sign out', 'Sign out']) await tap(name);
  expect(filesUnder(caches())).toEqual([]);
  await expect(device.maps.tileCache.clear()).resolves.toBeUndefined();
});
