import { createPrivateKey } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import * as z from 'zod/mini';

import { DEFAULT_RATES } from '@/backend/routes/options';

export const DEFAULT_RETURN_URL = 'bapsnap://sign-in';

const LOG_LEVELS = ['error', 'warn', 'info', 'silent'] as const;

function whole(fallback: number, min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  const inRange = z.int(error).check(z.gte(min, error), z.lte(max, error));
  return z._default(z.pipe(z.transform(Number), inRange), fallback);
}

const rate = (fallback: number) => whole(fallback, 1, 1_000_000_000);

const appleKeyFile = z.pipe(
  z.string(),
  z.transform((file, context) => {
    try {
      const key = createPrivateKey(readFileSync(file));
      if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
    } catch {
      // An unreadable file gets the same advice as a wrong one.
    }
    context.issues.push({ code: 'custom', input: file, message: "must name Apple's .p8 key file" });
    return z.NEVER;
  }),
);

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isAddressList = (list: string) =>
  list.split(',').every((item) => address.safeParse(item.trim()).success);

const settingsSchema = z.object({
  DATABASE_URL: z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
  PHOTO_DIR: z.string(),
  BOUNDARY_FILE: z.string().check(z.refine(existsSync, 'names no file')),
  PUBLIC_URL: z.pipe(
    z.url({
      protocol: /^https$/,
      error: 'must be an https address such as https://api.example.com',
    }),
    z.transform((url) => url.replace(/\/+$/, '')),
  ),
  GRANT_SECRET: z.string().check(z.minLength(32, 'must be at least 32 random characters')),
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: appleKeyFile,

  APP_RETURN_URL: z._default(z.url('must be an address'), DEFAULT_RETURN_URL),
  API_HOST: z._default(z.string(), '127.0.0.1'),
  API_PORT: whole(8787, 0, 65_535),
  TRUST_PROXY: z._default(
    z.string().check(z.refine(isAddressList, 'must list IP addresses or ranges, with commas')),
    '127.0.0.1,::1',
  ),
  LOG_LEVEL: z._default(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
  RATE_SIGN_IN: rate(DEFAULT_RATES.signIn),
  RATE_PLACES: rate(DEFAULT_RATES.places),
  RATE_SYNC: rate(DEFAULT_RATES.sync),
  RATE_PHOTOS: rate(DEFAULT_RATES.photos),
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Throws one error that names every setting at fault, and shows none of their values. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${given[name] ? message : 'is missing'}`;
  });
  throw new Error(['check these settings, which .env.example explains:', ...faults].join('\n'));
}
