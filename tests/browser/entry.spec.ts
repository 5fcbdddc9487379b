import { expect, test } from './support/fixtures';
import { makePhoto, takenAt } from './support/photos';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pick(await makePhoto({ exif: takenAt('2024:05:01 19:30:00', '+02:00') }));
  await expect(app.toast).toContainText('Saved');
  await app.press('Open diary');
  await app.rows.click();
});

test('typing and going straight back keeps the text', async ({ app }) => {
  await app.field('Note').pressSequentially('salty');
  await app.button('Back').dispatchEvent('click');
  await app.field('Search meals').fill('salty');
  await app.rows.click();
  await app.open();
  await app.press('Open diary');
  await app.rows.click();
  await expect(app.field('Note')).toHaveValue('salty');
});

test('autosave leaves a focused field and its half-typed syllable alone', async ({
  app,
  page,
  context,
}) => {
  const keyboard = await context.newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await app.field('Title').fill('김치 ');
  await page.waitForTimeout(800);
  await compose('ㅉ');
  await page.waitForTimeout(800);
  await compose('찌');
  await keyboard.send('Input.insertText', { text: '찌' });
  await expect(app.field('Title')).toHaveValue('김치 찌');

  await app.field('Sodium').fill(' １２００ ');
  await page.waitForTimeout(800);
  await expect(app.field('Sodium')).toHaveValue(' １２００ ');
  await app.field('Sodium').blur();
  await expect(app.field('Sodium')).toHaveValue('1200');
});

test('a field that was left keeps its value through the autosave', async ({ app, page }) => {
  await app.field('Sodium').fill('480');
  await app.field('Sodium').blur();
  const changes = await app.field('Sodium').evaluateHandle((field) => {
    const seen = [];
    new MutationObserver(() => seen.push(field.value)).observe(field, {
      attributeFilter: ['value'],
    });
    return seen;
  });
  await page.waitForTimeout(1500);
  expect((await changes.jsonValue()).filter((value) => value !== '480')).toEqual([]);
  await app.press('Back');
  await expect(app.rows).toContainText('Sodium 480 mg');
});

test('text that is too long is neither cut nor dropped without a question', async ({
  app,
  page,
}) => {
  await app.field('Title').fill('밥'.repeat(81));
  await expect(page.getByRole('alert')).toContainText('80 characters');
  await app.press('Back');
  await app.confirm('Cancel');
  await expect(app.field('Title')).toHaveValue('밥'.repeat(81));
  await app.press('Back');
  await app.confirm('Discard');
  await expect(app.rows).not.toContainText('밥');
});

test('a second tap clears the rating, and the time is edited as it read abroad', async ({
  app,
}) => {
  await app.radio('2 stars').click();
  await expect(app.radio('2 stars')).toBeChecked();
  await app.radio('2 stars').click();
  await app.press(/^Date and time/);
  await expect(app.sheet.locator('input')).toHaveValue('2024-05-01T19:30');
  await app.sheet.locator('input').fill('2024-04-30T23:45');
  await app.confirm('Done');
  await app.press('Back');
  await expect(app.heading('Tuesday, April 30, 2024')).toBeVisible();
  await expect(app.rows).toHaveText(/^Dinner11:45\sPM$/);
});

test('a photo is replaced only by one that can be stored, and a tap shows it whole', async ({
  app,
  page,
}) => {
  const photo = page.getByTestId('meal-photo').locator('img');
  await app.press('Replace photo');
  await app.pick(
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('?') },
    'Choose from library',
  );
  await expect(app.toast).toContainText('couldn’t be read');
  await expect(photo).toHaveJSProperty('naturalWidth', 400);

  await app.press('Replace photo');
  await app.pick(await makePhoto({ width: 800 }), 'Choose from library');
  await expect(photo).toHaveJSProperty('naturalWidth', 800);
  await app.expectPhotos(1);
  await app.press('View photo');
  await expect(page.getByRole('img', { name: 'Meal photo' })).toHaveCSS('object-fit', 'contain');
});

test('deleting asks first, then frees the files and the guest’s place', async ({ app }) => {
  await app.press('Delete');
  await app.confirm('Cancel');
  await app.expectPhotos(1);
  await app.field('Title').fill('a'.repeat(81));
  await app.press('Delete');
  await app.confirm('Delete');
  await app.expectPhotos(0);
  await app.goTo('Settings');
  await expect(app.text('0 of 50 entries used')).toBeVisible();
});
