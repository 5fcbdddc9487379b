import { expect, test } from './support/fixtures';

test('search and Go-to narrow the diary, and say when nothing is left', async ({ app }) => {
  await app.open();
  await app.addMeal({ Title: 'Stew', Note: '김치찌개를 먹었다', stars: 5, again: true });
  await app.addMeal({ Title: 'CAFÉ', Calories: '0', stars: 3, again: true });
  await app.addMeal({ Title: 'Toast', Sodium: '1,200' });
  await app.press('Open diary');
  await app.expectRows('1,200', '0 kcal', 'Stew');

  for (const [query, title] of [
    ['김ㅊ', 'Stew'],
    ['cafe', 'CAFÉ'],
    ['김치찍', 'Stew'],
  ]) {
    await app.field('Search meals').fill(query);
    await app.expectRows(title);
  }
  await app.field('Search meals').fill('%');
  await expect(app.heading('No matches')).toBeVisible();
  await app.press('Clear filters');
  await expect(app.rows).toHaveCount(3);
  await app.chip('Would eat again').click();
  await app.expectRows('CAFÉ', 'Stew');

  await app.goTo('Go-to');
  await app.expectRows('Stew', 'CAFÉ');
});

test('a sheet takes taps only once it has stopped sliding', async ({ app, page }) => {
  await app.open();
  await app.press('Open diary');
  const [firstTappableAt] = await Promise.all([
    page.waitForFunction(() => {
      const option = document.querySelector('[role=dialog] [role=radio]');
      const box = option?.getBoundingClientRect();
      return option?.contains(document.elementFromPoint(box.x + 5, box.y + 5)) && box.y;
    }),
    app.press('Sort'),
  ]);
  await page.waitForTimeout(500);
  const { y } = await app.radio('Date: newest first').boundingBox();
  expect(await firstTappableAt.jsonValue()).toBeCloseTo(y, 0);
});

test('a long scroll keeps few rows, loads only thumbnails, and survives a visit to an entry', async ({
  app,
  page,
}) => {
  const loaded = new Set();
  page.on('request', (request) => loaded.add(/\/stored\/(\w+)/.exec(request.url())?.[1]));
  await page.clock.install({ time: '2026-03-02T23:00+09:00' });
  await app.open({ sample: 400 });
  await app.press('Open diary');
  await app.rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(app.heading('Sunday, November 23, 2025')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await app.rows.count()).toBeLessThan(40);
  expect([...loaded].filter(Boolean)).toEqual(['thumbnails']);

  await page.mouse.click(200, 700);
  await app.field('Title').fill('Revisited');
  await app.press('Back');
  await expect(app.rows.filter({ hasText: 'Revisited' })).toBeInViewport();
  await expect(app.heading('Sunday, November 23, 2025')).toBeInViewport();
});

test('settings apply at once, and the first frame after a restart already has them', async ({
  app,
  page,
}) => {
  await app.open();
  await app.goTo('Settings');
  for (const choice of ['Dark', 'Extra large', '한국어']) await app.radio(choice).click();
  const expectSettings = async () => {
    await expect(app.heading('설정')).toHaveCSS('font-size', '36.4px');
    await expect(app.heading('설정')).toHaveCSS('color', 'rgb(250, 247, 240)');
  };
  await expectSettings();

  await page.addInitScript(() => {
    window.everShown = '';
    new MutationObserver(
      () => (window.everShown += document.getElementById('root')?.innerHTML),
    ).observe(document, { subtree: true, childList: true });
  });
  await app.open();
  await expect(app.shutter).toBeEnabled();
  expect(await page.evaluate(() => window.everShown)).not.toMatch(
    /Take photo|background-color: rgb\(250, 247, 240\)/,
  );
  await app.goTo('설정');
  await expectSettings();
});

test('refused location says so beside the toggle, until it is allowed in Settings', async ({
  app,
  context,
}) => {
  await app.open();
  await app.goTo('Settings');
  await app.toggle('Auto location').click();
  await expect(app.button('Open Settings')).toBeVisible();
  await expect(app.toggle('Auto location')).not.toBeChecked();

  await app.setForeground(false);
  await context.grantPermissions(['geolocation']);
  await app.setForeground(true);
  await app.toggle('Auto location').click();
  await expect(app.toggle('Auto location')).toBeChecked();
  await expect(app.button('Open Settings')).toBeHidden();
});
