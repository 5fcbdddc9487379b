import { expect, test } from './support/fixtures';

test.use({ timezoneId: async ({}, provide) => provide(undefined) });

async function traveller(page) {
  const browser = await page.context().newCDPSession(page);
  return (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
}

test('a Seoul breakfast keeps its day and time in Los Angeles, with no restart', async ({
  app,
  page,
}) => {
  const flyTo = await traveller(page);
  await flyTo('Asia/Seoul');
  await page.clock.install({ time: '2026-03-02T08:00+09:00' });
  await app.open();
  await app.shoot();
  await app.press('Open diary');
  await expect(app.heading('Today')).toBeVisible();

  await flyTo('America/Los_Angeles');
  await page.clock.fastForward('01:00');
  await expect(app.heading('Monday, March 2')).toBeVisible();
  await expect(app.rows).toHaveText(/Breakfast8:00\sAM/);
});

test('Today becomes Yesterday at midnight, on the day that the clocks go forward', async ({
  app,
  page,
}) => {
  await (
    await traveller(page)
  )('Europe/Berlin');
  await page.clock.install({ time: '2026-03-29T12:00+02:00' });
  await app.open();
  await app.shoot();
  await app.press('Open diary');
  await expect(app.heading('Today')).toBeVisible();
  await page.clock.fastForward('12:30:00');
  await expect(app.heading('Yesterday')).toBeVisible();
});
