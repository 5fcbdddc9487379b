import assert from 'node:assert/strict';

const lostOf = (row) => JSON.parse(row?.lostValues ?? '{}');

/**
 * What people did in a simulation, kept apart from the code under test. A deed that was begun
 * may have happened, and one that was finished must have.
 */
export function createLedger() {
  const meals = new Map();
  function of(id) {
    if (!meals.has(id)) {
      meals.set(id, { editors: new Set(), retakes: [], notes: [], dropped: new Set() });
    }
    return meals.get(id);
  }

  return {
    saved: (id, subject) => (of(id).subject = subject),
    deleting: (id) => (of(id).mayBeGone = true),
    deleted: (id) => (of(id).isGone = true),
    replacing: (phone, { id }, subject) => (
      of(id).editors.add(phone),
      of(id).retakes.push(subject)
    ),
    replaced: ({ id }) => (of(id).isRetaken = true),
    edited: ({ id }, { note }) => note && of(id).notes.push(note),

    editing(phone, row, change) {
      of(row.id).editors.add(phone);
      if ('note' in change) of(row.id).dropped.add(row.note);
    },

    resolving(phone, row, choice) {
      of(row.id).editors.add(phone);
      if (choice === 'restore' && 'note' in lostOf(row)) of(row.id).dropped.add(row.note);
    },

    /** Called whenever a phone puts values in a banner. */
    offered(id, lostValues) {
      const lost = lostOf({ lostValues });
      const isFixAlone = lost.locationSource === 'auto' && Object.keys(lost).length === 4;
      of(id).dropped.add(lost.note);
      of(id).falseConflict ||= of(id).editors.size < (isFixAlone ? 1 : 2);
    },

    check(app, { serverWasRestored }) {
      for (const [id, meal] of meals) {
        const row = app.row(id);
        assert.ok(!meal.falseConflict, 'a meal edited on one phone alone had a conflict');
        if (meal.isGone) assert.equal(row, undefined, 'a deleted meal is back');
        if (!meal.mayBeGone) assert.ok(row, 'a saved meal is missing');
        if (!row) continue;

        const isRetake = meal.retakes.includes(app.photo(id));
        if (meal.subject && !isRetake) assert.equal(app.photo(id), meal.subject);
        // After a restore, no phone can tell an edit that it never saw from one made on its own.
        if (serverWasRestored) continue;

        if (meal.isRetaken) assert.ok(isRetake, 'a replaced photo is back');
        const unseen = meal.notes.filter((note) => note !== row.note && !meal.dropped.has(note));
        assert.deepEqual(unseen, [], 'a note was lost with no banner');
      }
    },
  };
}
