import { test } from 'node:test';

import { runSeeds } from './simulation';
import { withBackend } from './sync-app';

const world = withBackend();

test('three phones end equal through lost replies, 5xx, wrong clocks and kills', (t) =>
  runSeeds(t, world, { seeds: 200, restores: false }));
