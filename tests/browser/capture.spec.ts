import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { launchOptions } from '@/dev/harness/chromium';

import { expect, test } from './support/fixtures';
import { inspect } from './support/photos';

test('a meal outlives the browser closing right after "Saved", and is then finished', async ({
  appIn,
}, info) => {
  async function launch() {
    const profile = await chromium.launchPersistentContext(
      info.outputPath('profile'),
      launchOptions('large'),
    );
    const app = await appIn(await profile.newPage());
    await app.open();
    return { app, profile };
  }
  const first = await launch();
  await first.app.shoot();
  await first.profile.close();

  const { app, profile } = await launch();
  await app.press('Open diary');
  await expect(app.rows).toHaveCount(1);
  await app.expectPhotos(1);
  const [name] = await app.storedFiles('photos');
  expect(await inspect(await app.readFile(`photos/${name}`))).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 1200,
    exif: undefined,
  });
  await profile.close();
});

test('a shot at the very moment that the shutter is live has a picture', async ({ app, page }) => {
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      const shutter = document.querySelector('[aria-label="Take photo"]:enabled');
      if (shutter) observer.disconnect();
      if (shutter) setTimeout(() => shutter.click());
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await app.open();
  await app.expectPhotos(1);
  const [name] = await app.storedFiles('photos');
  expect((await sharp(await app.readFile(`photos/${name}`)).stats()).entropy).toBeGreaterThan(3);
});

test('20 taps in a burst make 20 entries', async ({ app }) => {
  await app.open();
  await app.shutter.click({ trial: true });
  await app.shutter.evaluate(async (shutter) => {
    for (let taps = 0; taps < 20;) {
      // A slow machine may still be saving, and a busy shutter rightly takes no tap.
      if (shutter.ariaBusy === 'false') {
        shutter.click();
        taps += 1;
      }
      await new Promise((resolve) => setTimeout(resolve, 300));
    }
  });
  await app.goTo('Settings');
  await expect(app.text('20 of 50 entries used')).toBeVisible();
});

for (const gapMs of [0, 120]) {
  test(`at 49 entries, five taps ${gapMs} ms apart make one entry and one limit sheet`, async ({
    app,
  }) => {
    await app.open({ sample: 49 });
    await expect(app.button('Open diary').locator('img')).toBeVisible();
    await app.shutter.click({ trial: true });
    await app.shutter.evaluate(async (shutter, gap) => {
      const { x, y, width } = shutter.getBoundingClientRect();
      for (let tap = 0; tap < 5; tap += 1) {
        document.elementFromPoint(x + width / 2, y + width / 2).click();
        await new Promise((resolve) => setTimeout(resolve, gap));
      }
    }, gapMs);
    await expect(app.sheet).toHaveCount(1);
    await app.confirm('Not now');
    await app.goTo('Settings');
    await expect(app.text('50 of 50 entries used')).toBeVisible();
  });
}

test('leaving straight after the tap still saves the meal', async ({ app, page }) => {
  await app.open();
  await app.shutter.click({ trial: true });
  await page.evaluate(() => {
    for (const name of ['Take photo', 'Open diary'])
      document.querySelector(`[aria-label="${name}"]`).click();
  });
  await expect(app.rows).toHaveCount(1);
});

test('full storage says so, and leaves no entry and no file', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    FileSystemWritableFileStream.prototype.write = async function () {
      await this.abort();
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.shutter.click();
  await expect(app.toast).toContainText("Couldn't save photo");
  await app.expectPhotos(0);
  await app.press('Open diary');
  await expect(app.text('No meals yet')).toBeVisible();
});

test('a shot blinks and settles, and its toast names the meal and covers no control', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: '2026-03-02T08:00+09:00' });
  await app.open();
  await page.evaluate(() => {
    window.animated = [];
    addEventListener('animationstart', ({ target }) =>
      window.animated.push(target.dataset.testid ?? target.parentElement.ariaLabel),
    );
  });
  await app.shoot();
  await expect(app.toast).toContainText('SavedBreakfast');
  await app.toast.getByRole('button').click({ trial: true });
  const [toast, flash] = [await app.toast.boundingBox(), await app.toggle('Flash').boundingBox()];
  expect(toast.y).toBeGreaterThan(flash.y + flash.height);
  await expect.poll(() => page.evaluate(() => window.animated)).toEqual(['blink', 'Open diary']);
});

test('the flash is remembered, and location is offered only once', async ({ app }) => {
  await app.open();
  await app.toggle('Flash').click();
  await expect(app.text('Remember where you ate?')).toBeHidden();
  await app.shoot();
  await app.shoot();
  await expect(app.text('Remember where you ate?')).toBeVisible();

  await app.open();
  await app.shoot();
  await expect(app.toggle('Flash')).toBeChecked();
  await expect(app.text('Remember where you ate?')).toBeHidden();
});

test('the camera is released off screen and in the background, and comes back live', async ({
  app,
  page,
}) => {
  await app.open();
  const trips = [
    [() => app.press('Open diary'), () => app.press('Camera')],
    [() => app.setForeground(false), () => app.setForeground(true)],
  ];
  for (const [leave, comeBack] of trips) {
    await app.shoot();
    const track = await page
      .locator('video')
      .evaluateHandle((video) => video.srcObject.getTracks()[0]);
    await leave();
    await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
    await comeBack();
  }
  await app.press('Switch camera');
  await app.shoot();
  await app.press('Open diary');
  await expect(app.rows).toHaveCount(3);
});

test('five minutes away leads back to the camera, and four does not', async ({ app, page }) => {
  await page.clock.install();
  await app.open({ sample: 3 });
  await app.press('Open diary');
  await app.rows.first().click();
  for (const [away, expected] of [
    ['04:00', app.field('Note')],
    ['05:00', app.shutter],
  ]) {
    await app.setForeground(false);
    await page.clock.fastForward(away);
    await app.setForeground(true);
    await expect(expected).toBeVisible();
  }
});

test('a camera that fails to start offers a retry', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await app.open();
  await expect(app.heading('The camera didn’t start')).toBeVisible();
  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await app.press('Retry');
  await app.shoot();
});

test.describe(() => {
  test.use({ hasTouch: true });
  test('a pinch zooms', async ({ app, page, context }) => {
    await app.open();
    await app.shoot();
    const touch = await context.newCDPSession(page);
    const fingers = (gap) => [195 - gap, 195 + gap].map((x, id) => ({ x, y: 350, id }));
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
    for (let gap = 40; gap < 150; gap += 20)
      await touch.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: fingers(gap),
      });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(app.button('Reset zoom')).toHaveText(/^[2-4]\.\d×$/);
  });
});

test('with no webcam, drawn dishes stand in, unless the camera is refused', async ({ appIn }) => {
  const browser = await chromium.launch(launchOptions(null));
  const app = await appIn(await browser.newPage());
  await app.open();
  await expect(app.page.locator('img[src^="data:image/svg"]')).toBeVisible();
  await app.shoot();
  await app.expectPhotos(1);

  const refusing = await appIn(await browser.newPage({ permissions: [] }));
  await refusing.open();
  await expect(refusing.button('Open Settings')).toBeVisible();
  await browser.close();
});
