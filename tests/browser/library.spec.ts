import { expect, test } from './support/fixtures';
import { inspect, makePhoto, takenAt } from './support/photos';

const CASES = [
  [
    'a large rotated JPEG is stored upright and small',
    { width: 2000, height: 1500, orientation: 6 },
    { width: 1200, height: 1600, topLeft: 'blue', topRight: 'red' },
  ],
  [
    'a transparent PNG is stored on white, at its own size',
    { format: 'png', background: '#0000' },
    { width: 400, height: 300, topLeft: 'red', topRight: 'white' },
  ],
];
for (const [name, source, stored] of CASES) {
  test(name, async ({ app }) => {
    await app.open();
    await app.pick(await makePhoto(source));
    await expect(app.toast).toContainText('Saved');
    await expect(app.text('Remember where you ate?')).toBeVisible();
    const [file] = await app.storedFiles('photos');
    expect(await inspect(await app.readFile(`photos/${file}`))).toEqual({
      ...stored,
      format: 'jpeg',
    });
  });
}

test('photos keep their own time and place, and an unreadable one is reported', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 1, longitude: 1 });
  await app.open();
  await app.goTo('Settings');
  await app.toggle('Auto location').click();
  await app.press('Camera');

  const IFD3 = {
    GPSLatitudeRef: 'S',
    GPSLatitude: '34/1 36/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '58/1 24/1 0/1',
  };
  await app.pick([
    await makePhoto({ exif: { ...takenAt('2019:02:03 21:58:36', '-03:00'), IFD3 } }),
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    await makePhoto({ format: 'webp', exif: takenAt('2024:01:30 07:59:49') }),
  ]);
  await expect(app.toast).toContainText('2 of 3 photos saved. 1 photo couldn’t be read.');

  await app.press('Open diary');
  await expect(app.heading('Sunday, February 3, 2019')).toBeVisible();
  await expect(app.rows).toHaveText([/Breakfast7:59\sAM/, /Dinner9:58\sPM/]);
  await app.goTo('Map');
  await app.press('Show list');
  await expect(app.page.getByTestId('place-row')).toHaveText([/-34\.6000, -58\.4000/]);
});

test('a guest with two places left who picks five gets two, and is told so', async ({ app }) => {
  await app.open({ sample: 48 });
  await app.pick(Array(5).fill(await makePhoto()));
  await expect(app.sheet).toContainText('2 of 5 photos saved.');
  await app.confirm('Not now');
  await app.goTo('Settings');
  await expect(app.text('50 of 50 entries used')).toBeVisible();
});
