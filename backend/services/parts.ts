import type { FastifyBaseLogger } from 'fastify';

import type { PhotoFiles } from '@/backend/db/photo-files';
import type { Store } from '@/backend/db/store';
import type { Provider } from '@/domain/account';
import type { Coordinates } from '@/domain/meal';
import type { Language } from '@/domain/settings';

import type { IdentityProvider } from './identity/openid';

/** Everything that an entry point hands to the backend. */
export type Parts = {
  store: Store;
  photos: PhotoFiles;
  providers: Record<Provider, IdentityProvider>;
  namePlace(point: Coordinates, language: Language): Promise<string | null>;
  /** Where browsers reach this backend, with no slash at the end. */
  publicUrl: string;
  /** Whether a sign-in may end at this address. */
  allowsReturnUrl(url: string): boolean;
  /** Encrypts providers' refresh tokens. */
  grantSecret: string;
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>;
};
