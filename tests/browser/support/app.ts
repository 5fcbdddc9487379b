import { expect } from '@playwright/test';

/** The app as a user meets it: controls by their names. */
export function driveApp(page, address) {
  const named =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true });
  const app = {
    page,
    button: named('button'),
    field: named('textbox'),
    chip: named('checkbox'),
    radio: named('radio'),
    toggle: named('switch'),
    heading: named('heading'),
    text: (text) => page.getByText(text).filter({ visible: true }),
    shutter: page.getByRole('button', { name: /^(Take photo|사진 찍기)$/ }),
    toast: page.getByRole('status'),
    sheet: page.getByRole('dialog'),
    rows: page.getByTestId('meal-row').filter({ visible: true }),

    open: (settings = {}) => page.goto(`${address}&${new URLSearchParams(settings)}`),
    press: (name) => app.button(name).click(),
    confirm: (name) => app.button(name, app.sheet).click(),

    async shoot() {
      await app.shutter.click();
      await expect(app.shutter).toHaveAttribute('aria-busy', 'false');
      await expect(app.toast).toContainText(/Saved|저장했어요/);
    },

    /** From the camera or another tab. */
    async goTo(tab) {
      const diary = page.getByRole('button', { name: /^(Open diary|기록 보기)$/ });
      await diary.or(page.getByRole('tablist')).first().waitFor();
      if (await diary.isVisible()) await diary.click();
      await named('tab')(tab).click();
    },

    async pick(files, button = 'Add from library') {
      const chooser = page.waitForEvent('filechooser');
      await app.press(button);
      await (await chooser).setFiles(files);
    },

    /** Shoots a meal, fills it in from the toast, and goes back to the camera. */
    async addMeal({ type, stars, again, ...fields }) {
      await app.shoot();
      await app.toast.getByRole('button').click();
      for (const [name, text] of Object.entries(fields)) await app.field(name).fill(text);
      if (stars) await app.radio(`${stars} stars`).click();
      if (again) await app.toggle('Would eat again').click();
      if (type) {
        await app.press(/^Meal type/);
        await app.radio(type).click();
      }
      await app.press('Back');
    },

    /** Top to bottom on screen: the list reuses its views, so their order in the page is not it. */
    rowTexts: () =>
      app.rows.evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.innerText),
      ),
    expectRows: (...texts) =>
      expect.poll(app.rowTexts).toEqual(texts.map((text) => expect.stringContaining(text))),

    /** With the sign-in sheet showing. */
    async chooseLogin(login = 'one@example.test', provider = 'Google') {
      const popup = page.waitForEvent('popup');
      await app.press(new RegExp(provider));
      await app.button(login, await popup).click();
    },

    async signIn(login, provider) {
      await app.goTo('Settings');
      await app.press('Sign in');
      await app.chooseLogin(login, provider);
      await expect(app.text('Sync now')).toBeVisible();
    },

    async sync() {
      await app.goTo('Settings');
      const pulled = page.waitForResponse(/sync\/pull/);
      await app.press('Sync now');
      await pulled;
      await expect(app.text('Up to date')).toBeVisible({ timeout: 40_000 });
    },

    setForeground: (foreground) =>
      page.evaluate((visible) => {
        Object.defineProperty(document, 'visibilityState', {
          value: visible ? 'visible' : 'hidden',
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }, foreground),

    storedFiles: (folder) =>
      page.evaluate(async (name) => {
        const root = await navigator.storage.getDirectory();
        return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys());
      }, folder),

    /** Waits until the phone holds this many finished photos, and no other photo file. */
    expectPhotos: (count) =>
      expect
        .poll(
          () =>
            Promise.all(
              ['originals', 'photos', 'thumbnails'].map(
                async (folder) => (await app.storedFiles(folder)).length,
              ),
            ),
          { timeout: 70_000 },
        )
        .toEqual([0, count, count]),

    async readFile(path) {
      const base64 = await page.evaluate(async (url) => {
        const reader = new FileReader();
        reader.readAsDataURL(await (await fetch(url)).blob());
        await new Promise((resolve) => (reader.onload = resolve));
        return reader.result.split(',')[1];
      }, `/stored/${path}`);
      return Buffer.from(base64, 'base64');
    },
  };
  return app;
}
