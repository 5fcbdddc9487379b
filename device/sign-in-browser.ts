import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import pTimeout from 'p-timeout';
import { Linking, Platform } from 'react-native';

import type { SignInRequest } from '@/domain/wire';

export type SignInBrowser = {
  /** Shows the provider's page. Null if the user backs out; rejects if the sign-in fails. */
  authorize(startUrl: string): Promise<SignInRequest | null>;
};

const LATE_LINK_MS = 1500;
// Or iOS never returns to an https address. It changes nothing for the app's own scheme.
const PROMPT_OPTIONS = { preferUniversalLinks: true };

export function createSignInBrowser(redirectUri: string): SignInBrowser {
  async function prompt(request: AuthRequest, startUrl: string): Promise<AuthSessionResult> {
    let onLink: (url: string) => void;
    const link = new Promise<string>((resolve) => (onLink = resolve));
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(redirectUri)) onLink(url);
    });
    try {
      const result = await request.promptAsync({ authorizationEndpoint: startUrl }, PROMPT_OPTIONS);
      if (Platform.OS !== 'android' || result.type !== 'dismiss') return result;
      // Android says `dismiss` once the app is back in front, which can be before the link comes.
      const url = await pTimeout(link, { milliseconds: LATE_LINK_MS, message: false });
      return url ? request.parseReturnUrl(url) : result;
    } finally {
      subscription.remove();
    }
  }

  return {
    async authorize(startUrl) {
      const request = new AuthRequest({ clientId: 'bapsnap', redirectUri });
      const result = await prompt(request, startUrl);
      if (!('params' in result) || result.error?.code === 'access_denied') return null;

      const { codeVerifier } = request;
      const idToken = result.params.id_token;
      if (result.error) throw result.error;
      if (!idToken || !codeVerifier) throw new Error('The sign-in came back with no token');
      return { idToken, codeVerifier };
    },
  };
}
