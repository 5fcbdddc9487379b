import type { KeyValues } from '@/device/key-values';

const KEY = 'session';

/** The token is kept with its user, so that it can never carry another account's meals. */
export type Credentials = { userId: string; token: string };

export const createTokenStore = (secrets: KeyValues) => ({
  read: async (): Promise<Credentials | null> => JSON.parse((await secrets.getItem(KEY)) ?? 'null'),
  save: ({ userId, token }: Credentials) => secrets.setItem(KEY, JSON.stringify({ userId, token })),
  remove: () => secrets.removeItem(KEY),
});
