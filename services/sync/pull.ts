import { ROWS_PER_STEP } from '@/domain/sync-batches';

import type { Link } from './link';

/** Takes in every change after the cursor, which moves only once a page's rows are committed. */
export async function pull({ stores, api, userId, giveWay, madeHeadway }: Link) {
  const { inbox, position } = stores;
  await inbox.receiveHeldBack(userId);
  let since = await position.cursor(userId);
  for (let hasMore = true; hasMore;) {
    const page = await api.pull(since, await position.checkpoint());
    for (const readBatch of page.batches) {
      await giveWay();
      const changes = readBatch();
      const pulledVersion = Math.max(...changes.map(({ version }) => version));
      await inbox.receive(userId, changes, { checkpoint: page.checkpoint, pulledVersion });
    }
    if (page.cursor !== since) {
      await position.saveCursor({ userId, lastServerVersion: page.cursor });
      madeHeadway();
    }
    ({ cursor: since, hasMore } = page);
  }
}

/**
 * For a server that was restored from a backup: every meal is compared and offered again. The
 * checkpoint goes last, so that after a kill the server refuses it again and this starts over.
 */
export async function forgetHistory({ core, stores: { outbox, position }, giveWay }: Link) {
  for (let afterId: string | undefined = ''; afterId !== undefined;) {
    await giveWay();
    afterId = (await outbox.unconfirm(afterId, ROWS_PER_STEP)).at(-1)?.id;
  }
  await position.rewind();
  core.stores.events.changed();
}
