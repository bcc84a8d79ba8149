import { expect, test } from '../support/fixtures';

test('check 9: three quarters and two dimes are $0.95, and another dime makes $1.05', async ({
  app,
  page,
}) => {
  await app.openScanner('coins.jpg');
  await app.selectMode('Coins');
  await app.takePhoto();

  await expect(page.getByRole('heading', { name: 'Total: $0.95' })).toBeVisible();
  await app.getButton('Add one Dime').click();
  await expect(app.getText('$1.05')).toBeVisible();
});

test('correcting a ringed coin changes the total', async ({ app, page }) => {
  await app.openScanner('coins.jpg');
  await app.selectMode('Coins');
  await app.takePhoto();
  await app
    .getButton(/^Coin \d: Dime/)
    .first()
    .click();
  await app.selectOption('Nickel');

  await expect(page.getByRole('heading', { name: 'Total: $0.90' })).toBeVisible();
});

test('a photo without coins says "No coins found"', async ({ app }) => {
  await app.openScanner();
  await app.selectMode('Coins');
  await app.takePhoto();

  await expect(app.getText('No coins found')).toBeVisible();
});
