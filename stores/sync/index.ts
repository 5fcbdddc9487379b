import type { Device } from '@/device/device';

import type { Stores } from '../stores';
import { createAccountStore } from './account-store';
import { createBacklog } from './backlog';
import { createConflictStore } from './conflict-store';
import { createErasureStore } from './erasure-store';
import { createInbox } from './inbox';
import { createOutbox } from './outbox';
import { createPositionStore } from './position-store';
import { createTokenStore } from './token-store';

export const createSyncStores = (device: Device, { db, events, meals }: Stores) => ({
  accounts: createAccountStore(db, events),
  backlog: createBacklog(db, events),
  conflicts: createConflictStore(db, events, meals),
  erasure: createErasureStore(db),
  inbox: createInbox(db, events, device.newId),
  outbox: createOutbox(db),
  position: createPositionStore(db, device.keyValues),
  tokens: createTokenStore(device.secrets),
});

export type SyncStores = ReturnType<typeof createSyncStores>;
