import { drawCodePicture } from '../../dev/sampleData/drawCodePicture';
import { MAX_OVERLAY_FONT_SCALE } from '../../src/ui/theme/metrics';
import { expect, test } from './captureFixture';

const OVER_CAMERA = { maxFontScale: MAX_OVERLAY_FONT_SCALE };

const QR_CODES = {
  'link-warnings':
    'http://bank.example.com@login.accounts.bаnk-secure.example/verify?session=81c2f',
  'wifi-enterprise':
    'WIFI:T:WPA2-EAP;S:Campus of the Northern Lakes;E:PEAP;I:student01;P:lecture-hall-4;H:true;;',
  email:
    'mailto:help@example.com?subject=Order%2017&body=My%20parcel%20has%20not%20arrived.%20Could%20you%20check%20it%3F',
  phone: 'tel:+12025550110',
  sms: 'SMSTO:+12025550111:Pickup at 10:30, ok?',
  place: 'geo:-12.5,130.25?q=North%20Pier',
  event:
    'BEGIN:VEVENT\nSUMMARY:Spring seed swap\nDTSTART:20270403T090000Z\nDTEND:20270403T110000Z\nLOCATION:Town hall\nEND:VEVENT',
  authenticator: 'otpauth://totp/Demo:user%40example.com?secret=MFRGGZDFMZTWQ2LK&issuer=Demo',
  passkey: 'FIDO:/000111222333444555666777',
  text: 'Note: back in 10 minutes. Please leave parcels with the bakery next door.',
};

test('camera modes', async ({ app, capture }) => {
  await app.openScanner('product-photo.jpg');
  await app.waitForCamera();
  await capture('scanner-code', OVER_CAMERA);
  await app.selectMode('Product photo');
  await capture('scanner-product-photo', OVER_CAMERA);
  await app.openScanner('text-page.jpg');
  await app.selectMode('Text');
  await app.getButton('Turn flash on').click();
  await capture('scanner-text', OVER_CAMERA);
  await app.openScanner('coins.jpg');
  await app.selectMode('Coins');
  await capture('scanner-coins', OVER_CAMERA);
});

test('camera permission', async ({ app, page, context, capture }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotReadableError'));
  });
  await app.openScanner();
  await expect(app.getText("Camera didn't start")).toBeVisible();
  await capture('scanner-failed');
  await context.clearPermissions();
  await page.reload();
  await expect(app.getButton('Turn on camera')).toBeVisible();
  await capture('scanner-first-launch');
  await context.grantPermissions([]);
  await page.reload();
  await expect(app.getText('Camera is off')).toBeVisible();
  await capture('scanner-denied');
});

test('typed barcode', async ({ app, capture }) => {
  await app.openScanner();
  await app.typeBarcode('30176204');
  await expect(app.getText('Plain text')).toBeVisible();
  await capture('code-bad-check-digit');
  await app.closeSheet();
  await app.getField('Barcode number').fill('3017620');
  await app.getButton('Look up').click();
  await capture('type-barcode');
});

test('live codes', async ({ app, page, capture }) => {
  await app.openScanner('qr-link.jpg');
  await expect(app.getButton('Open')).toBeVisible();
  await capture('code-link');
  await app.openScanner('qr-contact.jpg');
  await expect(app.getText('Ada Testwell')).toBeVisible();
  await capture('code-contact');
  await app.openScanner('qr-wifi.jpg');
  await expect(app.getButton('Join')).toBeVisible();
  await capture('code-wifi');
  for (const outcome of ['failed', 'added', 'joined']) {
    await page.evaluate((value) => sessionStorage.setItem('wifiOutcome', value), outcome);
    await app.getButton('Join').click();
    await capture(`code-wifi-${outcome}`);
  }
});

test('other codes', async ({ app, capture }) => {
  await app.openScanner();
  for (const [name, raw] of Object.entries(QR_CODES)) {
    await app.choosePhoto(await drawCodePicture({ symbology: 'qr', raw }));
    await expect(app.getText('Saved to history')).toBeVisible();
    await capture(`code-${name}`);
    await app.closeSheet();
  }
});
