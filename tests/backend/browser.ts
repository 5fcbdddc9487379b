import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';

import { call } from './client';

export function startQuery(overrides) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    client_id: 'bapsnap',
    response_type: 'code',
    redirect_uri: 'bapsnap://sign-in',
    state: 'app-state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return { codeVerifier, query };
}

/** Does what the browser does up to the provider's answer. No email means Cancel. */
export async function consent(url, provider, email, overrides) {
  const { codeVerifier, query } = startQuery(overrides);
  const start = await call(url, 'GET', `/auth/${provider}/start?${query}`);
  const answer = await call(start.headers.get('location'), 'POST', '', {
    body: new URLSearchParams(email ? { email } : { cancel: '' }),
  });

  const unescape = (html) => html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  const inputs = [...answer.body.toString().matchAll(/hidden" name="(\w+)" value="([^"]*)"/g)];
  const fields =
    provider === 'apple'
      ? new URLSearchParams(inputs.map(([, name, value]) => [name, unescape(value)]))
      : new URL(answer.headers.get('location')).searchParams;

  const callBack = () =>
    provider === 'apple'
      ? call(url, 'POST', '/auth/apple/callback', { body: fields })
      : call(url, 'GET', `/auth/google/callback?${fields}`);
  return { codeVerifier, fields, callBack };
}

/** Goes on from a consent to the address that reopens the app. */
export async function backToApp({ codeVerifier, callBack }) {
  const reply = await callBack();
  assert.equal(reply.status, 303);
  const address = reply.headers.get('location');
  return {
    address,
    json: { idToken: new URL(address).searchParams.get('id_token'), codeVerifier },
  };
}

export async function signInByBrowser(url, provider, email) {
  const { json } = await backToApp(await consent(url, provider, email));
  const reply = await call(url, 'POST', `/auth/${provider}`, { json });
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return reply.body;
}
