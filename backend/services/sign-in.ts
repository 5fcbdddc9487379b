import type { Attempt } from '@/backend/db/store';
import type { Provider } from '@/domain/account';
import type { SignInReply, SignInRequest } from '@/domain/wire';

import { openSession, userFrom } from './accounts';
import type { Parts } from './parts';
import { Refusal } from './refusal';
import { randomToken, sha256 } from './secrets';

const STEP_LIFETIME_MS = 10 * 60_000;
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

type Callback = { state: string; code?: string; error?: string; name?: string };

const stepExpiry = () => new Date(Date.now() + STEP_LIFETIME_MS);
const callbackUrl = (parts: Parts, provider: Provider) =>
  `${parts.publicUrl}/auth/${provider}/callback`;

/** Step 1: gives the provider's page. The app's PKCE challenge becomes the token's nonce. */
export async function startSignIn(
  parts: Parts,
  request: Omit<Attempt, 'state' | 'expiresAt'>,
): Promise<string> {
  if (!parts.allowsReturnUrl(request.returnUrl)) {
    throw new Refusal('bad_request', 'redirect_uri is not the address that this server allows.');
  }
  const state = randomToken();
  await parts.store.addAttempt({ ...request, state, expiresAt: stepExpiry() });
  return parts.providers[request.provider].authorizeUrl({
    callbackUrl: callbackUrl(parts, request.provider),
    state,
    nonce: request.challenge,
  });
}

/** Step 2: takes the provider's answer, and gives the address that leads back into the app. */
export async function returnToApp(parts: Parts, provider: Provider, callback: Callback) {
  const attempt = await parts.store.takeAttempt(provider, callback.state, new Date());
  if (!attempt) {
    throw new Refusal('bad_request', 'This sign-in has expired. Start again from the app.');
  }
  const url = new URL(attempt.returnUrl);
  url.searchParams.set(...(await outcomeOf(parts, attempt, callback)));
  url.searchParams.set('state', attempt.appState);
  return url.href;
}

async function outcomeOf(
  parts: Parts,
  { provider, challenge }: Attempt,
  { code, error, name }: Callback,
): Promise<['id_token' | 'error', string]> {
  if (error && CANCELLED.includes(error)) return ['error', 'access_denied'];
  try {
    if (!code) throw new Error('The provider sent no code');
    const client = parts.providers[provider];
    const { idToken, refreshToken } = await client.exchange(code, callbackUrl(parts, provider));
    const claims = await client.verify(idToken, challenge);
    const identity = { ...claims, provider, name: claims.name ?? name, refreshToken };
    // Saved now, since Apple won't repeat the name if the app misses this return.
    await parts.store.saveUser(await userFrom(parts, identity));
    await parts.store.addTicket(sha256(idToken), stepExpiry());
    return ['id_token', idToken];
  } catch (err) {
    parts.log.warn({ err, provider }, 'A sign-in failed at the provider');
    return ['error', 'server_error'];
  }
}

/** Step 3: trades the token for a session, once, and only with the verifier that began it. */
export async function finishSignIn(
  parts: Parts,
  provider: Provider,
  { idToken, codeVerifier }: SignInRequest,
): Promise<SignInReply> {
  const claims = await parts.providers[provider].verify(idToken, sha256(codeVerifier, 'base64url'));
  if (!(await parts.store.takeTicket(sha256(idToken), new Date()))) {
    throw new Refusal('unauthorized', 'This sign-in has expired or was already used.');
  }
  return openSession(parts, { ...claims, provider });
}
