import type { EntryRow } from '@/backend/db/store';
import { isTombstone, type PushedChange, type PushResult, type ServerChange } from '@/domain/wire';

type Before = { version: number; rows: EntryRow[]; photosPresent: Set<string> };

export type PushPlan = {
  results: PushResult[];
  /** The rows to write, one for each ID. */
  rows: EntryRow[];
  version: number;
  /** Photos that an accepted entry names. */
  claimed: string[];
  /** Photos that an entry stopped using. Another entry may still use them. */
  released: string[];
};

/** What the server holds, if that stands in the change's way. */
function obstacleTo({ baseVersion, entry }: PushedChange, row: EntryRow): ServerChange | undefined {
  if (isTombstone(entry)) return undefined;
  const stored: ServerChange['entry'] = JSON.parse(row.body);
  // An automatic write, such as a place name, keeps its entry's stamp, so an equal stamp passes.
  const follows =
    !isTombstone(stored) && baseVersion === row.version && entry.updatedAt >= stored.updatedAt;
  return follows ? undefined : { version: row.version, entry: stored };
}

/** Settles a batch in order, as if each change came alone. An invalid change is undefined. */
export function planPush(changes: (PushedChange | undefined)[], before: Before): PushPlan {
  const rows = new Map(before.rows.map((row) => [row.id, row]));
  const claimed = new Set<string>();
  const released = new Set<string>();
  let { version } = before;

  const results = changes.map((change): PushResult => {
    if (!change) return { status: 'rejected', reason: 'invalid' };
    const { entry } = change;
    const { id } = entry;
    const photoKey = isTombstone(entry) ? null : entry.photoRemoteKey;
    const body = JSON.stringify(entry);

    const stored = rows.get(id);
    const repeat = stored && (stored.body === body || (!stored.photoKey && !photoKey));
    const current = stored && !repeat && obstacleTo(change, stored);
    if (current) return { status: 'stale', id, current };

    if (photoKey) {
      if (!before.photosPresent.has(photoKey)) {
        return { status: 'rejected', reason: 'photo_missing' };
      }
      claimed.add(photoKey);
    }
    if (repeat) return { status: 'accepted', id, version: stored.version };

    if (stored?.photoKey && stored.photoKey !== photoKey) released.add(stored.photoKey);
    version += 1;
    rows.set(id, { id, version, photoKey, body });
    return { status: 'accepted', id, version };
  });

  return {
    results,
    rows: [...rows.values()].filter((row) => row.version > before.version),
    version,
    claimed: [...claimed],
    released: [...released],
  };
}
