import { drawCodePicture } from '../../dev/sampleData/drawCodePicture';
import { expect, test } from '../support/fixtures';

const LINK = 'https://example.com/menu?table=12';

test('check 1: a fresh install has an empty History', async ({ app }) => {
  await app.openScanner();
  await app.getButton('History').click();

  await expect(app.getText('Nothing scanned yet')).toBeVisible();
});

test('check 2: a QR link shows its address with Open and Copy', async ({ app }) => {
  await app.openScanner('qr-link.jpg');

  await expect(app.getText(LINK)).toBeVisible();
  await expect(app.getButton('Open')).toBeVisible();
  await app.getButton('Copy').click();
  expect(await app.readClipboard()).toBe(LINK);
});

test('check 2: holding the camera on one code adds one entry', async ({ app, page }) => {
  await app.openScanner('qr-link.jpg');
  await app.closeSheet();
  await page.waitForTimeout(4000);
  await app.getButton('History').click();

  await expect(app.getHistoryRows()).toHaveCount(1);
});

test('check 3: a Wi-Fi code shows its network, and a failed join copies the password', async ({
  app,
}) => {
  await app.openScanner('qr-wifi.jpg');

  await expect(app.getText('Cafe;Net')).toBeVisible();
  await expect(app.getText('WPA')).toBeVisible();
  await app.getButton('Join').click();
  await expect(app.getText("Couldn't join. Password copied")).toBeVisible();
  expect(await app.readClipboard()).toBe('pa55word');
});

test('check 5: a bad check digit is plain text and makes no lookup', async ({ app }) => {
  await app.openScanner();
  await app.typeBarcode('3017620422004');

  await expect(app.getText('Plain text')).toBeVisible();
  expect(app.apiRequests).toEqual([]);
});

test('a Data Matrix with a GTIN opens Product Detail', async ({ app }) => {
  await app.openScanner();
  await app.choosePhoto(
    await drawCodePicture({ symbology: 'datamatrix', raw: '(01)03017620422003' }),
  );

  await expect(app.getText('Nutella')).toBeVisible();
});

test('a gallery picture without a code says so', async ({ app }) => {
  await app.openScanner();
  await app.choosePhoto('empty-table.jpg');

  await expect(app.getText('No code found in that picture')).toBeVisible();
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('check 10: the Scanner explains it, and gallery import still works', async ({ app }) => {
    await app.openScanner();

    await expect(app.getText('Camera is off')).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
    await app.choosePhoto('qr-link.jpg');
    await expect(app.getText(LINK)).toBeVisible();
  });
});
