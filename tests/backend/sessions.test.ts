import { test } from 'node:test';

import { DAY_MS } from '@/domain/local-time';

import { assertRefused, newUser, onBothStores } from './client';

onBothStores('a session', (backend) => {
  test('ends after 180 days without use', async (t) => {
    const [idle, active] = [await newUser(backend), await newUser(backend)];
    const start = Date.now();
    const day = (count) => new Date(start + count * DAY_MS);
    await backend.sweep(day(179));
    t.mock.timers.enable({ apis: ['Date'], now: day(179) });
    await active.pull();
    t.mock.timers.reset();

    await backend.sweep(day(181));
    assertRefused(await idle.send('GET', '/sync/pull?since=0'), 401, 'unauthorized');
    await active.pull();
  });
});
