import { ApiError } from '@/services/api-client';

import { nextTurn, NO_PLACE, pinAt } from './sync-app';

const DAY_MS = 86_400_000;
const CLOCK_JUMPS = [-400 * DAY_MS, -DAY_MS, -5000, 5000, DAY_MS, 400 * DAY_MS];

/** What a person, or the app unasked, does to a phone's diary. Each is noted in the ledger. */
function createDeeds(current, dice, ledger) {
  const anyMeal = (fits = () => true) =>
    dice.pick(
      current()
        .rows()
        .filter((row) => !row.deletedAt && fits(row)),
    );
  const on = (fits, deed) => async () => {
    const row = anyMeal(fits);
    if (row) await deed(current(), row);
  };
  const always = () => true;
  const edit = (values) =>
    on(always, async (app, row) => {
      const change = values();
      ledger.editing(app.phone, row, change);
      if (await app.meals.edit(row.id, change)) ledger.edited(row, change);
    });
  const writeNote = edit(() => ({ note: dice.name('맛') }));

  async function shoot() {
    const subject = dice.name('meal');
    const id = await current().shoot(subject);
    ledger.saved(id, subject);
  }

  return [
    shoot,
    writeNote,
    writeNote,
    writeNote,
    edit(() => ({ rating: 1 + dice.below(5), proteinG: dice.below(1000) / 7 })),
    edit(() => dice.pick([NO_PLACE, pinAt(dice.below(90), dice.below(180))])),
    on(always, async (app, row) => {
      const subject = dice.name('retake');
      ledger.replacing(app.phone, row, subject);
      if (await app.replacePhoto(row.id, subject)) ledger.replaced(row);
    }),
    on(
      (row) => row.awaiting === 'fix',
      (app, { id }) => app.places.applyFix(id, { lat: -1 - dice.below(89), lng: 1 / 3 }),
    ),
    on(
      (row) => row.awaiting === 'name',
      (app, row) => app.places.applyName(row, `Near ${row.lat}`),
    ),
    on(
      (row) => row.syncState === 'conflict',
      (app, row) => {
        const choice = dice.pick(['restore', 'dismiss']);
        ledger.resolving(app.phone, row, choice);
        return app.conflicts[choice](row.id);
      },
    ),
    on(
      () => dice.chance(0.1),
      async (app, { id }) => {
        ledger.deleting(id);
        await app.meals.remove(id);
        ledger.deleted(id);
      },
    ),
  ];
}

/** Lets requests reach the server one at a time, so that a seed always plays out the same way. */
export function createWire() {
  let last = Promise.resolve();
  const late = [];
  const carry = (call) => {
    const reply = last.then(nextTurn).then(call);
    last = reply.catch(() => {});
    return reply;
  };
  return {
    carry,
    /** For a request that its phone gave up on, and that reaches the server all the same. */
    delay: (call) => late.push(call),
    deliverLate: () => Promise.allSettled(late.splice(0).map(carry)),
    async quiet() {
      for (let awaited; awaited !== last; await nextTurn()) await (awaited = last);
    },
  };
}

/** A phone with a bad network, a wrong clock and a habit of being killed. */
export function simulatePhone(firstApp, { dice, ledger, wire, tally }) {
  const { phone } = firstApp;
  let app = firstApp;
  let rough = true;
  const deeds = createDeeds(() => app, dice, ledger);
  const unlessKilled = (work) => Promise.race([work, app.killed]);

  phone.network = async (name, call) => {
    const fate = rough && dice.chance(0.2) && dice.pick(['5xx', 'lost reply', 'late request']);
    if (fate) tally(fate);
    if (fate === '5xx') throw new ApiError(503);
    if (fate === 'late request') {
      wire.delay(call);
      throw new ApiError(null);
    }
    const caller = app;
    const reply = await wire.carry(call);
    if (rough && name === 'push' && caller === app && dice.chance(0.3)) {
      tally('write during a push');
      await dice.pick(deeds)();
    }
    if (fate) throw new ApiError(null);
    return reply;
  };

  return {
    app: () => app,
    calm: () => (rough = false),

    async step() {
      // Clocks often stand still, so that equal stamps are common.
      phone.now += dice.chance(0.1) ? dice.pick(CLOCK_JUMPS) : dice.pick([0, 0, 1000]);
      const syncs = dice.chance(0.4);
      let stepsLeft = dice.chance(0.2) ? dice.below(syncs ? 70 : 12) : Infinity;
      phone.onStep = () => (stepsLeft -= 1) < 0 && phone.kill();
      await unlessKilled(syncs ? app.sync.now() : dice.pick(deeds)());
      await wire.quiet();
      phone.onStep = () => {};
      if (stepsLeft >= 0) return;

      tally('kill');
      app = app.relaunch();
      await app.started;
      await wire.quiet();
    },
  };
}
