import { createDrafts } from '@/services/drafts';
import { createReadCache } from '@/services/read-cache';

import { launchApp, settle } from '../support/capture-app';

jest.useFakeTimers();

async function editing() {
  const app = launchApp();
  const { id } = await app.addMeal({ title: 'Pho', calories: 500 });
  const drafts = createDrafts(app.core, createReadCache(app.events));
  return { ...app, id, drafts, stored: () => settle().then(() => app.meals.find(id)) };
}

test('an edit is saved after 500 ms of quiet', async () => {
  const { id, drafts, stored } = await editing();
  drafts.stage(id, { note: 'sal' });
  await jest.advanceTimersByTimeAsync(400);
  drafts.stage(id, { note: 'salty' });
  await jest.advanceTimersByTimeAsync(499);
  expect((await stored()).note).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect((await stored()).note).toBe('salty');
});

test('going to the background saves at once, and only the changed field', async () => {
  const { id, drafts, stored, phone, meals } = await editing();
  drafts.stage(id, { note: 'salty' });
  await meals.edit(id, { title: 'From elsewhere' });
  phone.setForeground(false);
  expect(await stored()).toMatchObject({ note: 'salty', title: 'From elsewhere' });
});

test('an edit that changes nothing, or is withdrawn, writes nothing', async () => {
  const { id, drafts, stored } = await editing();
  const before = await stored();
  drafts.stage(id, { title: 'Pho', calories: 5 });
  drafts.withdraw(id, 'calories');
  await drafts.save(id);
  expect(await stored()).toEqual(before);
});

test('a keystroke during a save is not lost', async () => {
  const { id, drafts, stored, phone } = await editing();
  phone.onStep = (name) => name === 'before sql commit' && drafts.stage(id, { note: 'salty' });
  drafts.stage(id, { note: 'salt' });
  await drafts.save(id);
  await jest.advanceTimersByTimeAsync(500);
  expect((await stored()).note).toBe('salty');
});

test('a save that fails says so, and keeps the edit for the next try', async () => {
  const { id, drafts, stored, phone } = await editing();
  phone.diskFull = true;
  drafts.stage(id, { note: 'salty' });
  await expect(drafts.save(id)).rejects.toThrow();
  expect(drafts.state.getState()).toEqual({ [id]: { failed: true, edit: { note: 'salty' } } });

  phone.diskFull = false;
  await drafts.save(id);
  expect([(await stored()).note, drafts.state.getState()]).toEqual(['salty', {}]);
});
