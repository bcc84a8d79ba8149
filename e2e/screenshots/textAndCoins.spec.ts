import { PHOTO_FAILURES, expect, test } from './captureFixture';

const MANY_COINS = Array.from({ length: 48 }, (_, index) => ({
  x: 0.12 + (index % 6) * 0.15,
  y: 0.1 + Math.floor(index / 6) * 0.114,
  radius: 0.06,
  valueMinor: index % 16 === 0 ? null : 25,
}));

test('text', async ({ app, capture, stubApi }) => {
  await app.openScanner('text-page.jpg');
  await app.selectMode('Text');
  await app.takePhoto();
  await expect(app.getField('Text')).toBeVisible();
  await capture('text');
  await app.getButton('View photo').click();
  await capture('text-photo');
  await app.getButton('Close').click();
  await app.getButton('Translate').click();
  await capture('text-languages');
  await app.selectOption('Spanish');
  await expect(app.getField('Translation')).toBeVisible();
  await capture('text-translated');
  await app.getButton('Save PDF').click();
  await expect(app.getText(/\.pdf$/)).toBeVisible();
  await capture('text-pdf');
  await app.goBack();

  await app.getField('Text').fill('Lemon and honey cake');
  await capture('text-source-changed');
  await stubApi('/translate', 'offline');
  await app.getButton('Update').click();
  await capture('text-translation-offline');
  await stubApi('/translate', 'pending');
  await app.getButton('Retry').click();
  await capture('text-translating');
});

test('text states', async ({ app, capture, stubApi }) => {
  await app.openScanner('text-page.jpg');
  await app.selectMode('Text');
  const states = [
    ...PHOTO_FAILURES,
    { name: 'loading', response: 'pending', title: 'Reading text…' },
    {
      name: 'empty',
      response: { json: { text: '', lang: null, truncated: false } },
      title: 'No text found',
    },
    {
      name: 'cut-off',
      response: { json: { text: 'Es war einmal ein Zeisig.', lang: 'de', truncated: true } },
      title: 'German',
    },
  ] as const;
  for (const { name, response, title } of states) {
    await stubApi('/ocr', response);
    await app.takePhoto();
    await expect(app.getText(title)).toBeVisible();
    await capture(`text-${name}`);
    if (name !== 'cut-off') await app.goBack();
  }
  await app.getButton('Translate').click();
  await expect(app.getText("Can't translate this language")).toBeVisible();
  await capture('text-unsupported-language');
});

test('coins', async ({ app, capture }) => {
  await app.openScanner('coins.jpg');
  await app.selectMode('Coins');
  await app.takePhoto();
  await expect(app.getButton('Add one Dime')).toBeVisible();
  await capture('coins');
  await app.getButton(/^Coin 1/).click();
  await capture('coins-correction');
  await app.closeSheet();
  await app.getButton(/^Currency/).click();
  await capture('coins-currency');
});

test('coin states', async ({ app, capture, stubApi }) => {
  await app.openScanner();
  await app.selectMode('Coins');
  const lines = [{ denomination: 'Quarter', valueMinor: 25, count: 45 }];
  const states = [
    ...PHOTO_FAILURES,
    { name: 'loading', response: 'pending', title: 'Counting coins…' },
    {
      name: 'empty',
      response: { json: { lines: [], coins: [], unrecognised: 0 } },
      title: 'No coins found',
    },
    {
      name: 'many',
      response: { json: { lines, coins: MANY_COINS, unrecognised: 3 } },
      title: 'Unrecognised',
    },
  ] as const;
  for (const { name, response, title } of states) {
    await stubApi('/coins', response);
    await app.takePhoto();
    await expect(app.getText(title)).toBeVisible();
    await capture(`coins-${name}`);
    await app.goBack();
  }
});
