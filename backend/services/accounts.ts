import type { User } from '@/backend/db/store';
import type { Provider } from '@/domain/account';
import type { SignInReply } from '@/domain/wire';

import type { Parts } from './parts';
import { signedOut } from './refusal';
import { randomToken, seal, sha256, unseal } from './secrets';

const PROFILE_TEXT_MAX_LENGTH = 320;

type Identity = {
  provider: Provider;
  sub: string;
  name?: string | null;
  email?: string | null;
  refreshToken?: string;
};

/** A name-based UUID (version 8), so a server restored from any backup gives the same ID again. */
function userIdFor({ provider, sub }: Identity): string {
  return sha256(`${provider}:${sub}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/,
    '$1-$2-8$3-8$4-$5',
  );
}

function profileText(text: string | null | undefined): string | null {
  const printable = text?.slice(0, PROFILE_TEXT_MAX_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '');
  return printable?.normalize().trim() || null;
}

export async function userFrom(parts: Parts, identity: Identity): Promise<User> {
  const { provider, refreshToken } = identity;
  const keepsGrant = refreshToken && parts.providers[provider].revoke;
  return {
    id: userIdFor(identity),
    provider,
    displayName: profileText(identity.name),
    email: profileText(identity.email),
    sealedGrant: keepsGrant ? await seal(refreshToken, parts.grantSecret) : null,
  };
}

export async function openSession(parts: Parts, identity: Identity): Promise<SignInReply> {
  const token = randomToken();
  const user = await userFrom(parts, identity);
  const { id, provider, displayName, email } = await parts.store.addSession(sha256(token), user);
  return { token, userId: id, provider, displayName, email };
}

export async function userOfSession({ store }: Parts, token: string): Promise<string> {
  const userId = await store.findSessionUser(sha256(token), new Date());
  if (!userId) throw signedOut();
  return userId;
}

export const closeSession = ({ store }: Parts, token: string) => store.deleteSession(sha256(token));

export async function deleteAccount(parts: Parts, userId: string): Promise<void> {
  // If the rest fails with some files gone, each phone now gets a 409 and sends its photos again.
  await parts.store.withDiary(userId, (diary) => diary.replaceCheckpoints(randomToken(16)));
  const user = await parts.store.withDiary(userId, async (diary) => {
    const deleted = await diary.deleteUser();
    // Before the commit: if this fails, the account is still there to be deleted again.
    await parts.photos.removeAll(userId);
    return deleted;
  });
  if (!user?.sealedGrant) return;

  try {
    const refreshToken = await unseal(user.sealedGrant, parts.grantSecret);
    await parts.providers[user.provider].revoke?.(refreshToken);
  } catch (err) {
    parts.log.warn({ err }, 'An account was deleted, but its grant could not be revoked');
  }
}
