import type { Account } from '@/domain/account';

import type { Database } from '../database';
import type { DiaryEvents } from '../diary-events';

type Standing = { expired: boolean };

/**
 * Names each change that may exist only on this phone. Another edit gives a meal another name.
 * Once the session has expired that is every meal, since the server may have lost them with it.
 */
async function unsyncedChanges(db: Database, { expired }: Standing): Promise<string[]> {
  const rows = await db
    .selectFrom('meals')
    .select(['id', 'updatedAt'])
    .where('syncState', 'not in', expired ? ['local'] : ['local', 'synced'])
    .execute();
  return rows.map(({ id, updatedAt }) => `${id} ${updatedAt}`);
}

/** The account that the phone's meals belong to. */
export function createAccountStore(db: Database, events: DiaryEvents) {
  return {
    async find(): Promise<Account | null> {
      const columns = ['userId', 'provider', 'displayName', 'email', 'signedInAt'] as const;
      return (await db.selectFrom('account').select(columns).executeTakeFirst()) ?? null;
    },

    /** Any other account must have been removed first. */
    async save(account: Account) {
      await db
        .insertInto('account')
        .values(account)
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(account))
        .execute();
      events.changed();
    },

    async adoptGuestMeals() {
      await db.transaction().execute(async (trx) => {
        await trx
          .updateTable('meals')
          .set({ ownerId: trx.selectFrom('account').select('userId') })
          .where('ownerId', 'is', null)
          .where('deletedAt', 'is', null)
          .execute();
        // The answer to each meal's push brings what the server holds of it.
        await trx.deleteFrom('heldBack').execute();
      });
      events.changed();
    },

    unsyncedChanges: (standing: Standing) => unsyncedChanges(db, standing),

    /** Asks and removes in one transaction, so that no save can come between the two. */
    remove: (standing: Standing, mayLose: (changes: string[]) => boolean): Promise<boolean> =>
      db.transaction().execute(async (trx) => {
        if (!mayLose(await unsyncedChanges(trx, standing))) return false;
        await trx.deleteFrom('meals').where('ownerId', 'is not', null).execute();
        await trx.deleteFrom('tombstones').execute();
        await trx.deleteFrom('heldBack').execute();
        await trx.deleteFrom('account').execute();
        await trx.insertInto('erasures').defaultValues().execute();
        return true;
      }),
  };
}
