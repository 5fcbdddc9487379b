import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { createSignInBrowser } from '@/device/sign-in-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
  digestStringAsync: async (_algorithm, text) =>
    jest.requireActual('node:crypto').createHash('sha256').update(text).digest('base64'),
}));

const RETURN_URL = 'bapsnap://sign-in';
const linkFor = (url, query) => `${RETURN_URL}?${query}&state=${/state=(\w+)/.exec(url)[1]}`;
const returning = (query) => async (url) => ({ type: 'success', url: linkFor(url, query) });

let onLink;
function authorize(browser) {
  Linking.addEventListener.mockImplementation((_event, listener) => {
    onLink = listener;
    return { remove() {} };
  });
  openAuthSessionAsync.mockImplementation(browser);
  return createSignInBrowser(RETURN_URL).authorize('https://api.example.test/auth/google/start');
}

test('gives the token with the verifier behind the challenge', async () => {
  const { idToken, codeVerifier } = await authorize(returning('id_token=abc'));
  const challenge = jest.requireActual('node:crypto').createHash('sha256').update(codeVerifier);
  expect(idToken).toBe('abc');
  expect(openAuthSessionAsync.mock.lastCall[0]).toContain(challenge.digest('base64url'));
});

test('closing the page and refusing consent both cancel', async () => {
  expect(await authorize(async () => ({ type: 'cancel' }))).toBeNull();
  expect(await authorize(async () => ({ type: 'dismiss' }))).toBeNull();
  expect(await authorize(returning('error=access_denied'))).toBeNull();
});

test('another error and a foreign state both fail', async () => {
  await expect(authorize(returning('error=server_error'))).rejects.toThrow();
  const foreign = async () => ({ type: 'success', url: `${RETURN_URL}?id_token=abc&state=x` });
  await expect(authorize(foreign)).rejects.toThrow();
});

test('only Android waits for a link that comes after the dismissal', async () => {
  const proof = await authorize(async (url) => {
    const listener = onLink;
    setTimeout(() => listener({ url: linkFor(url, 'id_token=late') }), 50);
    return { type: 'dismiss' };
  });
  expect(proof?.idToken).toBe(Platform.OS === 'android' ? 'late' : undefined);
});
