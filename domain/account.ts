export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export type Account = {
  userId: string;
  provider: Provider;
  displayName: string | null;
  email: string | null;
  signedInAt: string;
};
