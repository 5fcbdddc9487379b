import AxeBuilder from '@axe-core/playwright';

import { resources } from '@/locales/resources';

import { expect, onlineTest as test } from './support/fixtures';

const EVERY_LOOK = ['light', 'dark'].flatMap((theme) =>
  ['en', 'ko'].flatMap((language) => [
    { theme, language, width: 320, height: 568, fontScale: 'xl' },
    { theme, language, width: 430, height: 932, fontScale: 'm' },
  ]),
);
// The first and the last differ in every way.
const LOOKS = process.env.EVERY_LOOK ? EVERY_LOOK : [EVERY_LOOK[0], EVERY_LOOK.at(-1)];

/** Text that runs off the side of the screen, and that no sideways scroll brings back. */
const textOffScreen = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }))
    .filter((text) => !text.closest('[role=checkbox], .leaflet-container'))
    .filter((text) => text.getBoundingClientRect().right > innerWidth)
    .map((text) => text.textContent);

for (const { width, height, ...settings } of LOOKS) {
  const look = `${settings.theme}-${settings.language}-${width}`;
  const t = resources[settings.language].translation;

  test(`every screen fits and has no serious accessibility fault: ${look}`, async ({
    app,
    page,
    context,
  }, info) => {
    test.slow();
    let count = 0;
    async function check(name, ready) {
      await ready.first().click({ trial: true });
      await page.screenshot({
        path: `${info.project.outputDir}/screens/${look}-${String(count++).padStart(2, '0')}-${name}.png`,
        animations: 'disabled',
      });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(textOffScreen), name).toEqual([]);
    }
    async function checkSheet(name, opener) {
      await app.press(opener);
      await check(name, app.sheet.locator('button, [role=radio]'));
      await page.keyboard.press('Escape');
    }

    // The sample diary depends on the hour.
    await page.clock.install({ time: '2026-03-02T12:40+09:00' });
    await page.setViewportSize({ width, height });
    await page.addInitScript(
      (json) => localStorage.setItem('settings', json),
      JSON.stringify(settings),
    );
    await context.clearPermissions();
    await app.open();
    await check('denied', app.button(t.common.openSettings));
    for (const [tab, empty] of [
      ['Timeline', t.timeline.empty],
      ['Map', t.map.empty],
      ['GoTo', t.timeline.goToEmpty],
    ]) {
      await app.goTo(t.tabs[tab]);
      await check(`empty-${tab}`, app.text(empty));
    }

    await context.grantPermissions(['camera']);
    await app.open({ sample: 49 });
    await app.shoot();
    await check('capture', app.toast.getByRole('button'));
    await checkSheet('limit', t.capture.takePhoto);

    await app.goTo(t.tabs.Timeline);
    await check('timeline', app.rows);
    await checkSheet('sort', t.timeline.sort);
    await app.field(t.timeline.search).fill('zzz');
    await check('no-matches', app.button(t.timeline.clearFilters));
    await app.goTo(t.tabs.GoTo);
    await check('go-to', app.rows);

    await app.rows.first().click();
    await check('entry', app.field(t.entry.title));
    await checkSheet('date', new RegExp(t.entry.dateTime));
    await checkSheet('replace', t.entry.replacePhoto);
    await checkSheet('delete', t.entry.delete);
    await app.press(t.entry.viewPhoto);
    await check('photo', page.getByRole('img', { name: t.entry.photo }));
    await app.press(t.common.back);
    await app.field(t.nutrient.sodiumMg).fill('48000');
    await app.field(t.nutrient.proteinG).fill('-5');
    await check('invalid', page.getByRole('alert'));
    await check('location', app.button(t.place.remove));
    await app.press(t.place.set);
    await check('pin-drop', app.button(t.place.confirm));
    await app.press(t.common.back);
    await app.press(t.common.back);

    await app.goTo(t.tabs.Map);
    await app.chip(t.mealType.drink).click();
    await app.button(t.map.pins_one.replace('{{count}}', '1')).first().click();
    await check('map', app.button(t.place.directions));
    await app.press(t.map.showList);
    await check('pin-list', app.button(t.place.directions));

    await app.goTo(t.tabs.Settings);
    await check('guest', app.button(t.account.signIn));
    await app.toggle(t.settings.autoLocation).click();
    await check('location-denied', app.button(t.common.openSettings));
    await app.press(t.settings.about);
    await check('about', app.heading(t.about.privacy));
    await app.press(t.common.back);

    await app.press(t.account.signIn);
    await check('sign-in', app.button(t.signIn.apple));
    await app.chooseLogin();
    await check('upload', app.button(t.upload.accept, app.sheet));
    await app.confirm(t.common.notNow);
    await context.setOffline(true);
    await check('account', app.text(t.sync.offline));
    await checkSheet('sign-out', t.account.signOut);
    await checkSheet('delete-account', t.account.deleteAccount);
  });
}
