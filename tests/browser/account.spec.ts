import { expect, onlineTest as test } from './support/fixtures';

async function signedInWithMeal(app, Title) {
  await app.open();
  await app.signIn();
  await app.press('Camera');
  await app.addMeal({ Title });
  await app.sync();
}

async function retitle(app, title) {
  await app.goTo('Timeline');
  await app.rows.click();
  await app.field('Title').fill(title);
  await app.press('Back');
  await app.expectRows(title);
}

test('signing in with Apple from the limit sheet lifts the limit, and cancelling does not', async ({
  app,
}) => {
  await app.open({ sample: 50 });
  await app.shutter.click();
  await app.confirm('Sign in');
  await app.chooseLogin('Cancel', 'Apple');
  await app.chooseLogin('one@example.test', 'Apple');
  await expect(app.heading('Upload your 50 meals?')).toBeVisible();
  await app.confirm('Not now');
  await app.shoot();

  await app.sync();
  await expect(app.text('50 meals are on this phone only.')).toBeVisible();
  await app.press('Sign out');
  await expect(app.sheet).toContainText('Everything is synced.');
  await app.confirm('Sign out');
  await expect(app.text('50 of 50 entries used')).toBeVisible();
});

test('signing out counts what would be lost, and then leaves nothing of the account', async ({
  app,
  page,
  context,
}) => {
  await signedInWithMeal(app, 'Pho');
  await context.setOffline(true);
  await retitle(app, 'Beef pho');
  await app.field('Search meals').fill('beef');
  await app.goTo('Settings');
  await app.press('Sign out');
  await expect(app.sheet).toContainText('1 change isn’t synced and will be lost.');
  await app.confirm('Sign out');

  await expect(app.text('0 of 50 entries used')).toBeVisible();
  await app.expectPhotos(0);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['settings']);
  await app.goTo('Timeline');
  await expect(app.text('No meals yet')).toBeVisible();
});

test('a 401 asks for a sign-in, but not over the camera, and another account gets nothing', async ({
  app,
  page,
  backend,
}) => {
  await signedInWithMeal(app, 'Pho');
  await app.press('Camera');
  backend.faults.set('unauthorized');
  await Promise.all([page.waitForResponse((reply) => reply.status() === 401), app.shoot()]);
  backend.faults.clear();
  await app.shoot();
  await expect(app.sheet).toBeHidden();

  await app.press('Open diary');
  await expect(app.heading('Sign in again to sync')).toBeVisible();
  await app.chooseLogin('two@example.test');
  await expect(app.sheet).toContainText('3 meals of the previous account');
  await app.confirm('Discard and switch');
  await app.sync();
  await app.expectPhotos(0);
  expect(await backend.photoKeys((await backend.signIn('two@example.test')).userId)).toEqual([]);
});

test('a clash keeps the later edit, and the other can be restored', async ({
  app,
  secondPhone,
  context,
}) => {
  await signedInWithMeal(app, 'Pho');
  await secondPhone.open();
  await secondPhone.signIn();
  await context.setOffline(true);
  await retitle(app, 'Earlier');
  await retitle(secondPhone, 'Later');
  await secondPhone.sync();

  await context.setOffline(false);
  await app.expectRows('Later');
  await app.rows.click();
  await expect(app.text('Title: Earlier')).toBeVisible();
  await app.press('Restore');
  await expect(app.field('Title')).toHaveValue('Earlier');
  await app.press('Back');
  await app.sync();
  await secondPhone.sync();
  await secondPhone.goTo('Timeline');
  await secondPhone.expectRows('Earlier');
});

test('deleting the account changes nothing while the server is down, and everything once it is up', async ({
  app,
  backend,
}) => {
  await signedInWithMeal(app, 'Pho');
  const { userId } = await backend.signIn();
  backend.faults.set('fail');
  await app.press('Delete account');
  await app.confirm('Delete account');
  await expect(app.sheet).toContainText('nothing was changed');
  await app.expectPhotos(1);
  expect(await backend.photoKeys(userId)).toHaveLength(1);

  backend.faults.clear();
  await app.confirm('Delete account');
  await expect(app.text('0 of 50 entries used')).toBeVisible();
  await app.expectPhotos(0);
  expect(await backend.photoKeys(userId)).toEqual([]);
});

test('Settings offers a declined upload later, and shows its failure, progress and time', async ({
  app,
  backend,
}) => {
  await app.open({ sample: 4 });
  await app.signIn();
  await app.confirm('Not now');
  await expect(app.text(/^Last synced .*\d:\d\d/)).toBeVisible();
  await expect(app.text(/^Bapsnap version \d/)).toBeVisible();

  backend.faults.set('fail');
  await app.press('Upload');
  await expect(app.text('4 changes pending')).toBeVisible();
  await expect(app.text('The last sync didn’t finish')).toBeVisible();
  backend.faults.set({ delayMs: 700 });
  await expect(app.text(/^Sending \d of 4/)).toBeVisible();
  await expect(app.text('Up to date')).toBeVisible();
});

test('an open entry says so when another phone deletes it', async ({ app, secondPhone }) => {
  await signedInWithMeal(app, 'Pho');
  await secondPhone.open();
  await secondPhone.signIn();
  for (const phone of [app, secondPhone]) {
    await phone.goTo('Timeline');
    await phone.rows.click();
  }
  await secondPhone.press('Delete');
  await secondPhone.confirm('Delete');
  await secondPhone.sync();
  await app.setForeground(false);
  await app.setForeground(true);
  await expect(app.text('This meal has been deleted.')).toBeVisible();
});
