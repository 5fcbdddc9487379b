import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import * as z from 'zod/mini';

import { openIdProvider, postAsClient, type Client, type IdentityProvider } from './openid';

const APPLE = {
  issuers: ['https://appleid.apple.com'] as [string],
  authorize: 'https://appleid.apple.com/auth/authorize',
  token: 'https://appleid.apple.com/auth/token',
  keys: 'https://appleid.apple.com/auth/keys',
  revoke: 'https://appleid.apple.com/auth/revoke',
};

type AppleSettings = { servicesId: string; teamId: string; keyId: string; privateKey: KeyObject };

export function appleProvider(settings: AppleSettings, endpoints = APPLE): IdentityProvider {
  const client: Client = {
    id: settings.servicesId,
    secret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
        .setIssuer(settings.teamId)
        .setSubject(settings.servicesId)
        .setAudience(endpoints.issuers[0])
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(settings.privateKey),
  };

  return {
    ...openIdProvider(client, endpoints, { scope: 'name email', response_mode: 'form_post' }),
    async revoke(token) {
      await postAsClient(client, endpoints.revoke, { token, token_type_hint: 'refresh_token' });
    },
  };
}

const namePart = z.optional(z.nullable(z.string()));
const userFieldSchema = z.object({ name: z.object({ firstName: namePart, lastName: namePart }) });

/** Apple gives the name once, at the first consent, as unsigned JSON beside the code. */
export function nameFromApple(userField: string): string | undefined {
  try {
    const { firstName, lastName } = userFieldSchema.parse(JSON.parse(userField)).name;
    const familyFirst = [lastName, firstName].join('');
    return /^\p{Script=Hangul}+$/u.test(familyFirst)
      ? familyFirst
      : [firstName, lastName].join(' ');
  } catch {
    return undefined;
  }
}
