import type { ServerChange } from '@/domain/wire';

import type { Database } from '../database';

/**
 * A phone restored from a backup can hold, as a guest's, meals that the account has too. Those
 * stay the guest's, and the server's latest word on each waits here.
 */
export async function holdBack(trx: Database, changes: ServerChange[]) {
  if (changes.length === 0) return;
  const rows = changes.map((change) => ({ id: change.entry.id, change: JSON.stringify(change) }));
  await trx.insertInto('heldBack').orReplace().values(rows).execute();
}

/** Takes out the changes whose guest meal has been deleted. */
export async function takeUnblocked(trx: Database): Promise<ServerChange[]> {
  const rows = await trx
    .deleteFrom('heldBack')
    .where('id', 'not in', trx.selectFrom('meals').select('id'))
    .returning('change')
    .execute();
  return rows.map(({ change }) => JSON.parse(change));
}
