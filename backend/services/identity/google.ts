import { openIdProvider, type Endpoints, type IdentityProvider } from './openid';

const GOOGLE: Endpoints = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function googleProvider(
  { clientId, clientSecret }: { clientId: string; clientSecret: string },
  endpoints = GOOGLE,
): IdentityProvider {
  return openIdProvider({ id: clientId, secret: async () => clientSecret }, endpoints, {
    scope: 'openid email profile',
    // Otherwise a browser that is signed in to Google offers no way to pick another account.
    prompt: 'select_account',
  });
}
