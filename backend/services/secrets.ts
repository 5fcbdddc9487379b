import { compactDecrypt, CompactEncrypt } from 'jose';
import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const sha256 = (data: string | Buffer, encoding: 'hex' | 'base64url' = 'hex') =>
  createHash('sha256').update(data).digest(encoding);

const keyFrom = (secret: string) => createHash('sha256').update(secret).digest();

export const seal = (text: string, secret: string): Promise<string> =>
  new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFrom(secret));

export async function unseal(sealed: string, secret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(sealed, keyFrom(secret));
  return Buffer.from(plaintext).toString();
}
