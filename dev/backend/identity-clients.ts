import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';

import { appleProvider } from '@/backend/services/identity/apple';
import { googleProvider } from '@/backend/services/identity/google';
import type { Parts } from '@/backend/services/parts';
import { randomToken } from '@/backend/services/secrets';
import type { Provider } from '@/domain/account';

export const CLIENT_IDS = { apple: 'test.bapsnap.services', google: 'test-bapsnap-web' };

const googleSecret = randomToken();
const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const appleTeam = { teamId: 'TESTTEAM01', keyId: 'TESTKEY001' };

export const issuerPath = (provider: Provider) => `/test-identity/${provider}`;

/** The production Apple and Google code, with the test provider's addresses and keys. */
export function testProviders(url: string): Parts['providers'] {
  function endpoints(provider: Provider) {
    const issuer = url + issuerPath(provider);
    return {
      issuers: [issuer] as [string],
      authorize: `${issuer}/authorize`,
      token: `${issuer}/token`,
      keys: `${issuer}/keys`,
      revoke: `${issuer}/revoke`,
    };
  }
  return {
    apple: appleProvider(
      { ...appleTeam, servicesId: CLIENT_IDS.apple, privateKey: appleKey.privateKey },
      endpoints('apple'),
    ),
    google: googleProvider(
      { clientId: CLIENT_IDS.google, clientSecret: googleSecret },
      endpoints('google'),
    ),
  };
}

/** The provider's side: Google compares a secret, and Apple verifies a signed one. */
export async function isKnownClient(
  provider: Provider,
  issuer: string,
  { client_id: id, client_secret: secret = '' }: Record<string, string | undefined>,
): Promise<boolean> {
  if (id !== CLIENT_IDS[provider]) return false;
  if (provider === 'google') return secret === googleSecret;
  return jwtVerify(secret, appleKey.publicKey, {
    algorithms: ['ES256'],
    issuer: appleTeam.teamId,
    subject: id,
    audience: issuer,
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({ protectedHeader }) => protectedHeader.kid === appleTeam.keyId,
    () => false,
  );
}
