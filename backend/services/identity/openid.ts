import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { stringify } from 'node:querystring';
import * as z from 'zod/mini';

import { Refusal } from '@/backend/services/refusal';

/** Well inside the 15 s that a phone waits for us. */
const PROVIDER_TIMEOUT_MS = 5000;

export type Endpoints = {
  issuers: string[];
  authorize: string;
  token: string;
  keys: string;
};

const claimsSchema = z.object({
  sub: z.string().check(z.minLength(1)),
  nonce: z.string(),
  name: z.optional(z.nullable(z.string())),
  email: z.optional(z.nullable(z.string())),
});
export type Claims = z.infer<typeof claimsSchema>;

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.optional(z.string()) });

export interface IdentityProvider {
  authorizeUrl(attempt: { callbackUrl: string; state: string; nonce: string }): string;
  exchange(code: string, callbackUrl: string): Promise<{ idToken: string; refreshToken?: string }>;
  /** Checks the signature, issuer, audience, expiry and nonce. */
  verify(idToken: string, nonce: string): Promise<Claims>;
  /** Present where deleting an account must end its grant. */
  revoke?(refreshToken: string): Promise<void>;
}

export type Client = { id: string; secret(): Promise<string> };

export async function postAsClient(client: Client, url: string, fields: Record<string, string>) {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: client.id,
      client_secret: await client.secret(),
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const body = await response.text();
  if (response.ok) return body;
  // Only the error's code is safe to log: the rest may repeat what was sent.
  const code = /"error"\s*:\s*"([a-z_]+)"/.exec(body)?.[1] ?? 'no error code';
  throw new Error(`${url} answered ${response.status} (${code})`);
}

/** Tells keys that can't be fetched, which is worth a retry, from a key that doesn't exist. */
function remoteKeys(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url), { timeoutDuration: PROVIDER_TIMEOUT_MS });
  return (header, token) =>
    keys(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new Refusal('unavailable', 'The sign-in provider is not answering.', { cause });
    });
}

function invalidToken(fault: string) {
  return new Refusal('unauthorized', `The identity token is not valid (${fault}).`);
}

export function openIdProvider(
  client: Client,
  endpoints: Endpoints,
  authorizeParameters: Record<string, string>,
): IdentityProvider {
  const keys = remoteKeys(endpoints.keys);

  return {
    // Apple wants %20 between scopes, where URLSearchParams would write a plus.
    authorizeUrl: ({ callbackUrl, state, nonce }) =>
      `${endpoints.authorize}?${stringify({
        ...authorizeParameters,
        response_type: 'code',
        client_id: client.id,
        redirect_uri: callbackUrl,
        state,
        nonce,
      })}`,

    async exchange(code, callbackUrl) {
      const fields = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const body = await postAsClient(client, endpoints.token, fields);
      const tokens = tokensSchema.parse(JSON.parse(body));
      return { idToken: tokens.id_token, refreshToken: tokens.refresh_token };
    },

    async verify(idToken, nonce) {
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ['RS256'],
        issuer: endpoints.issuers,
        audience: client.id,
        requiredClaims: ['exp'],
        clockTolerance: 30,
      }).catch((error: Refusal | { claim?: string }) => {
        throw error instanceof Refusal ? error : invalidToken(error.claim ?? 'signature');
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (!claims) throw invalidToken('claims');
      if (claims.nonce !== nonce) throw invalidToken('nonce');
      return claims;
    },
  };
}
