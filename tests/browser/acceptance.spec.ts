import { expect, onlineTest, test } from './support/fixtures';

const LOCATED = {
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 37.5446, longitude: 127.0559 },
};

test('1. Fresh install, camera allowed', async ({ app, page }) => {
  await app.open();
  await expect(page.locator('video')).toBeVisible();
  await app.shoot();
  await expect(app.shutter).toBeVisible();
  await app.press('Open diary');
  await expect(app.heading('Today')).toBeVisible();
  await expect(app.rows).toHaveCount(1);
});

test.describe(() => {
  test.use({ permissions: [] });
  test('2. Camera permission denied', async ({ app }) => {
    await app.open();
    await expect(app.heading('Allow the camera to snap meals')).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
    await expect(app.button('Add from library')).toBeVisible();
    await app.press('Open diary');
    await expect(app.text('No meals yet — tap the camera to start.')).toBeVisible();
  });
});

for (const network of ['online', 'offline']) {
  test.describe(network, () => {
    /** A phone has the app installed, but a browser needs the network to load it. */
    async function launch(app) {
      await app.page.context().setOffline(false);
      await app.open();
      await app.goTo('Settings');
      await expect(app.text('of 50 entries used')).toBeVisible();
      await app.page.context().setOffline(network === 'offline');
      await app.press('Camera');
    }
    test.beforeEach(({ app }) => launch(app));

    test('3. Entry with only a photo', async ({ app }) => {
      await app.shoot();
      await app.press('Open diary');
      await app.rows.click();
      await app.field('Calories').fill('650');
      await app.radio('4 stars').click();
      await app.press('Back');
      await app.expectRows('650 kcal');

      await launch(app);
      await app.press('Open diary');
      await app.expectRows('650 kcal');
      await expect(app.rows.getByRole('img', { name: '4 stars' })).toBeVisible();
    });

    test('4. Invalid nutrition input', async ({ app, page }) => {
      await app.addMeal({ Protein: '31' });
      await app.press('Open diary');
      await app.rows.click();
      await app.field('Protein').fill('-5');
      await app.field('Fat').fill('12,5');
      await expect(page.getByRole('alert')).toHaveText('Enter 0 or more. Protein is still 31.');
      await app.press('Back');
      await expect(app.rows).toContainText('P 31 · F 12.5');
    });

    test('5. Entries of lunch and dessert types', async ({ app }) => {
      await app.addMeal({ type: 'Lunch' });
      await app.addMeal({ type: 'Dessert' });
      await app.press('Open diary');
      await app.chip('Dessert').click();
      await app.expectRows('Dessert');
      await app.chip('Dessert').click();
      await app.expectRows('Dessert', 'Lunch');
    });

    test('6. Three entries, calories 300, null and 800', async ({ app }) => {
      await app.addMeal({ Calories: '300' });
      await app.addMeal({ Title: 'Uncounted' });
      await app.addMeal({ Calories: '800' });
      await app.press('Open diary');
      await app.press('Sort');
      await app.radio('Calories: high to low').click();
      await app.expectRows('800 kcal', '300 kcal', 'Uncounted');
      await expect(app.heading('Today')).toBeHidden();
    });

    test('11. Language set to Korean', async ({ app, page }) => {
      await app.shoot();
      await app.goTo('Settings');
      await app.radio('한국어').click();
      await expect(app.text('기록 50개 중 1개 사용')).toBeVisible();
      await expect(app.toast).toHaveText('');
      const names = (await page.getByRole('main').ariaSnapshot())
        .match(/"[^"]*"|text: .*/g)
        .join(' ');
      expect(names.replaceAll('text: ', '').match(/[a-z]+/gi)).toEqual(['English']);

      await app.goTo('타임라인');
      await expect(app.heading('오늘')).toBeVisible();
      await app.rows.click();
      await expect(app.button(/\d+월 \d+일 \(.\) · 오[전후]\s\d+:\d\d/)).toBeVisible();
    });
  });
}

onlineTest.describe(() => {
  onlineTest.use(LOCATED);

  onlineTest(
    '7. Auto location on, permission granted, online',
    async ({ app, outsideRequests }) => {
      await app.open();
      await app.goTo('Settings');
      await app.toggle('Auto location').click();
      await app.press('Camera');
      await app.shoot();
      await app.toast.getByRole('button').click();
      await expect(app.field('Place name')).toHaveValue('Seongsu-dong, Seongdong-gu');

      await app.press('Back');
      await app.goTo('Map');
      await app.press('1 meal here');
      await expect(app.text('Seongsu-dong, Seongdong-gu')).toBeVisible();
      await app.press('Directions');
      await expect
        .poll(() => outsideRequests.pop())
        .toBe('https://maps.apple.com/?daddr=37.544600,127.055900');
    },
  );

  onlineTest('12. An entry exists', async ({ app, secondPhone }) => {
    await app.open();
    await app.signIn();
    await app.toggle('Auto location').click();
    await app.press('Camera');
    await app.shoot();
    await app.sync();
    await app.goTo('Map');
    await expect(app.button('1 meal here')).toBeVisible();

    await app.goTo('Timeline');
    await app.rows.click();
    await app.press('Delete');
    await app.confirm('Delete');
    await app.sync();
    await secondPhone.open();
    await secondPhone.signIn();
    for (const phone of [secondPhone, app]) {
      await phone.sync();
      await phone.goTo('Map');
      await expect(phone.text('No places yet')).toBeVisible();
      await phone.goTo('Timeline');
      await expect(phone.text('No meals yet')).toBeVisible();
      await phone.expectPhotos(0);
    }
  });
});

onlineTest('8. Airplane mode', async ({ app, context }) => {
  await app.open();
  await app.signIn();
  await context.setOffline(true);
  await app.press('Camera');
  await app.addMeal({ Note: 'salty' });
  await app.goTo('Settings');
  await expect(app.text('1 change pending')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text('Up to date')).toBeVisible();
  await app.goTo('Timeline');
  await app.rows.click();
  await expect(app.field('Note')).toHaveValue('salty');
});

onlineTest('10. Guest with 3 entries', async ({ app, secondPhone }) => {
  await app.open();
  for (const Title of ['Toast', 'Pho', 'Mapo tofu']) await app.addMeal({ Title });
  await app.signIn();
  await app.confirm('Upload');
  await expect(app.sheet).toBeHidden();
  await app.sync();

  await secondPhone.open();
  await secondPhone.signIn();
  await secondPhone.goTo('Timeline');
  await secondPhone.expectRows('Mapo tofu', 'Pho', 'Toast');
  await secondPhone.expectPhotos(3);
  await expect
    .poll(() =>
      secondPhone.rows.locator('img').evaluateAll((all) => all.map((image) => image.naturalWidth)),
    )
    .toEqual([270, 270, 270]);
});

test('9. Guest with 50 entries', async ({ app }) => {
  await app.open({ sample: 50 });
  await app.shutter.click();
  await expect(app.heading('Your guest diary is full')).toBeVisible();
  await app.confirm('Not now');
  await app.goTo('Settings');
  await expect(app.text('50 of 50 entries used')).toBeVisible();
  expect(await app.storedFiles('originals')).toEqual([]);
});
