import { expect, onlineTest as test } from './support/fixtures';
import { makePhoto } from './support/photos';

test.use({
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 37.5446, longitude: 127.0559 },
});

const pinsOf = (app) => app.button(/\d+ meals? here/);

test('a guest’s meal taken offline gets its name when the network returns', async ({
  app,
  context,
}) => {
  await app.open();
  await app.goTo('Timeline');
  await expect(app.text('No meals yet')).toBeVisible();
  await context.setOffline(true);
  await app.press('Camera');
  await app.shoot();
  await app.press('Turn on');
  await app.goTo('Map');
  await expect(app.text('Map unavailable offline')).toBeVisible();
  await app.press('Show list');
  await expect(app.text('37.5446, 127.0559')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text('Seongsu-dong, Seongdong-gu')).toBeVisible();
});

test('a location can be set, renamed, moved and removed', async ({ app, page, context }) => {
  await context.setGeolocation({ latitude: 40.7141, longitude: -73.9614 });
  await app.open();
  await app.shoot();
  await app.toast.getByRole('button').click();
  await app.press('Set location');
  await app.press('Use current location');
  await app.press('Use this spot');
  await expect(app.field('Place name')).toHaveValue(/Williamsburg/);

  await app.field('Place name').fill('Peter’s');
  await app.press('Set location');
  await app.button('Use this spot').click({ trial: true });
  await page.mouse.click(385, 360);
  await app.press('Use this spot');
  await expect(app.field('Place name')).toHaveValue('Peter’s');
  await expect(app.field('Place name')).toHaveAttribute('placeholder', /-73\.958\d$/);

  await app.press('Remove location');
  await app.press('Back');
  await app.goTo('Map');
  await expect(app.text('No places yet')).toBeVisible();
});

test('the map opens on all its pins, zooms into a cluster, and follows the filters', async ({
  app,
}) => {
  const pinned = async () =>
    (
      await pinsOf(app)
        .locator('[role=img]')
        .evaluateAll((all) => all.map((pin) => parseInt(pin.ariaLabel)))
    ).reduce((a, b) => a + b, 0);
  await app.open({ sample: 40 });
  await app.goTo('Map');
  await expect.poll(pinned).toBe(40);
  await app
    .button(/\d+ meals here/)
    .first()
    .click();
  await expect.poll(pinned).toBeLessThan(40);
  await app.chip('Breakfast').click();
  await expect.poll(pinned).toBe(10);
  await app.field('Search meals').fill('nowhere');
  await expect(app.heading('No matches')).toBeVisible();
});

test('meals at the same spot open as a list that leads to each entry', async ({ app, page }) => {
  await app.open();
  await app.shoot();
  await app.press('Turn on');
  await app.addMeal({ Title: 'Seconds' });
  await app.goTo('Map');
  await app.press('2 meals here');
  await expect(page.getByTestId('place-row')).toHaveCount(2);
  await app.press(/^Seconds/);
  await expect(app.field('Title')).toHaveValue('Seconds');
});

test('with a token, the map asks for the theme’s Mapbox tiles and credits them', async ({
  app,
  page,
  context,
}) => {
  const styles = new Set();
  const { buffer } = await makePhoto({ format: 'png' });
  await context.route('https://api.mapbox.com/**', (route) => {
    styles.add(/v1\/(.*)\/tiles/.exec(route.request().url())[1]);
    return route.fulfill({ body: buffer, contentType: 'image/png' });
  });
  await app.open({ sample: 3, mapboxToken: 'pk.test' });
  await app.goTo('Map');
  await expect(page.getByRole('link')).toHaveText([
    '© Mapbox',
    '© OpenStreetMap',
    'Improve this map',
  ]);
  await expect(page.locator('img[src*="streets-v12"]').first()).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => [...styles]).toEqual(['mapbox/streets-v12', 'mapbox/dark-v11']);
});
