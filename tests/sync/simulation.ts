import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { photoPaths } from '@/domain/photo';
import { searchTextOf } from '@/domain/search';
import { VERSION_FIELDS } from '@/domain/sync-merge';

import { finishedFiles } from '../support/capture-app';
import { createLedger } from './ledger';
import { createWire, simulatePhone } from './simulated-phone';
import { keyOf, newLogin } from './sync-app';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const STEPS = 50;

function createDice(seed) {
  let rolls = 0;
  const hex = () =>
    createHash('md5')
      .update(`${seed} ${(rolls += 1)}`)
      .digest('hex');
  const below = (count) => parseInt(hex().slice(0, 8), 16) % count;
  return {
    below,
    chance: (odds) => below(1000) < odds * 1000,
    pick: (items) => items[below(items.length)],
    name: (kind) => `${kind} ${(rolls += 1)}`,
    uuid: () => hex().replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
}

function watchBanners({ sqlite }, onBanner) {
  sqlite.function('onBanner', (id, lostValues) => (onBanner(id, lostValues), null));
  sqlite.exec(`create temp trigger banners after update on meals
    when new.lostValues is not null and new.lostValues is not old.lostValues
      or new.lostPhotoId is not null and new.lostPhotoId is not old.lostPhotoId
    begin select onBanner(new.id, new.lostValues); end`);
}

const asEntry = (row) => ({
  ...Object.fromEntries(VERSION_FIELDS.map((field) => [field, row[field]])),
  wouldEatAgain: row.wouldEatAgain === 1,
});

async function dismissLostPhotos(app) {
  await app.core.tidy();
  for (const { id, lostPhotoId } of app.rows().filter((row) => row.lostPhotoId)) {
    assert.ok(app.phone.files.has(photoPaths(lostPhotoId).photo), 'a lost photo keeps its file');
    await app.conflicts.dismiss(id);
  }
  await app.core.tidy();
}

async function assertAllEqual(apps, server) {
  const entries = server.entries.filter((entry) => !entry.deletedAt);
  entries.sort((a, b) => (a.id < b.id ? -1 : 1));
  const keys = entries.map((entry) => entry.photoRemoteKey);
  assert.deepEqual(server.photos, keys.toSorted(), 'the server has one photo for each meal');

  for (const app of apps) {
    await dismissLostPhotos(app);
    assert.deepEqual(app.rows().map(asEntry), entries);
    assert.deepEqual(app.ids().map(app.photo).map(keyOf), keys);
    assert.deepEqual([...app.phone.files.keys()].sort(), finishedFiles(app.phone));
    assert.deepEqual(await app.sync.counts(), { pending: 0, failed: 0, photosToFetch: 0 });
    assert.deepEqual(app.phone.sqlite.prepare('select id from sharedVersions').all(), []);
    assert.equal(app.sync.state.getState().phase, 'idle');
    for (const row of app.rows()) {
      assert.equal(row.searchText, searchTextOf(row));
      if (row.placeName) assert.equal(row.placeName, `Near ${row.lat}`);
    }
  }
}

async function simulate(world, seed, { restores }, tally) {
  const [dice, ledger, wire, login] = [createDice(seed), createLedger(), createWire(), newLogin()];
  const phones = [];
  while (phones.length < 3) {
    const app = await world.signedIn(login, { newId: dice.uuid });
    watchBanners(app.phone, (id, values) => (tally('conflict'), ledger.offered(id, values)));
    phones.push(simulatePhone(app, { dice, ledger, wire, tally }));
  }

  let backup = world.backend.snapshot();
  for (let step = 0; step < STEPS; step += 1) {
    await dice.pick(phones).step();
    if (dice.chance(0.15)) await wire.deliverLate();
    if (restores && dice.chance(0.05)) backup = world.backend.snapshot();
    if (restores && dice.chance(0.04)) await backup.restore();
  }

  await wire.deliverLate();
  for (const phone of phones) phone.calm();
  const apps = phones.map((phone) => phone.app());
  for (const app of [...apps, ...apps, ...apps]) await app.sync.now();

  await world.sweepUploads();
  await assertAllEqual(apps, await world.held(login));
  ledger.check(apps[0], { serverWasRestored: restores });
  assert.equal(await apps[0].account.deleteAccount(), 'deleted');
  world.discardPhones();
}

/** Plays three phones of one user through random days, and checks where they end. */
export async function runSeeds(t, world, { seeds, ...options }) {
  const count = Number(process.env.SEEDS ?? seeds);
  const met = {};
  const tally = (event) => (met[event] = (met[event] ?? 0) + 1);
  for (let seed = FIRST_SEED; seed < FIRST_SEED + count; seed += 1) {
    // Only the seed decides when a phone syncs.
    t.mock.timers.enable({ apis: ['setTimeout'] });
    await simulate(world, seed, options, tally).catch((error) => {
      t.diagnostic(`Repeat it with FIRST_SEED=${seed} SEEDS=1`);
      throw error;
    });
    t.mock.timers.reset();
  }
  t.diagnostic(JSON.stringify(met));
  const trouble = ['5xx', 'lost reply', 'late request', 'kill', 'write during a push', 'conflict'];
  for (const event of trouble) assert.ok((met[event] ?? 0) >= Math.floor(count / 4), event);
}
