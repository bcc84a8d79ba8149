import { screen } from '@testing-library/react-native';

import type { Region } from '@/services/device/region';
import { advanceTime, renderApp, restartApp } from '@/testing/renderApp';
import { goBack, loadPhoto, press, takePhoto } from '@/testing/userActions';

async function showCoins(region: Partial<Region> = {}) {
  const app = await renderApp({ region });
  await takePhoto('Coins');
  return app;
}

function getTotal() {
  return screen.getByLabelText(/^Total: /);
}

async function expectTotal(expectedTotal: string) {
  await advanceTime(300);
  expect(getTotal()).toHaveTextContent(expectedTotal);
}

it('check 9: totals $0.95, and $1.05 with another dime', async () => {
  await showCoins();
  await expectTotal('$0.95');
  await press('Add one Dime');

  await expectTotal('$1.05');
});

it('cannot count below zero', async () => {
  await showCoins();

  expect(screen.getByRole('button', { name: 'Remove one Penny' })).toBeDisabled();
});

it('follows a corrected coin', async () => {
  await showCoins();
  await loadPhoto();
  await press(/^Coin 1: Quarter/);
  await press('Nickel', 'radio');

  await expectTotal('$0.75');
});

it('follows a removed coin', async () => {
  await showCoins();
  await loadPhoto();
  await press(/^Coin 5: Dime/);
  await press('Not a coin');

  await expectTotal('$0.85');
});

it('lists unrecognised coins outside the total', async () => {
  const app = await renderApp();
  const coins = [{ x: 0.5, y: 0.5, radius: 0.1, valueMinor: null }];
  app.services.countCoins.mockResolvedValue({ lines: [], unrecognised: 1, coins });
  await takePhoto('Coins');

  expect(screen.getByText('1 coin · Not counted')).toBeOnTheScreen();
  await expectTotal('$0.00');
});

it("counts yen without decimals in Japan's region", async () => {
  await showCoins({ currencyCode: 'JPY' });

  await expectTotal('¥170');
});

it('counts in USD if the currency of the region is unsupported', async () => {
  const app = await showCoins({ currencyCode: 'SEK' });

  expect(app.services.countCoins.mock.lastCall?.[1]).toBe('USD');
});

it('recounts the same photo in another currency', async () => {
  const app = await showCoins();
  await press(/^Currency/);
  await press('Euro', 'radio');

  await expectTotal('€0.40');
  expect(app.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

it('keeps corrections when the user declines a recount', async () => {
  const app = await showCoins();
  await press('Add one Dime');
  app.dialogs.requestConfirmation.mockResolvedValue(false);
  await press(/^Currency/);
  await press('Euro', 'radio');

  await expectTotal('$1.05');
});

it('reopens from History with its corrections', async () => {
  const app = await showCoins();
  await press('Add one Penny');
  await press('Save');
  await restartApp(app, { initialUrl: '/history' });
  await press(/^\$0\.96, Coins · 6 coins/);

  await expectTotal('$0.96');
});

it('keeps a count made by hand when no coins were found', async () => {
  const app = await renderApp();
  await app.setFailureMode('empty');
  await takePhoto('Coins');
  await press('Add one Quarter');
  await goBack();

  expect(app.listScans()).toMatchObject([{ title: '$0.25' }]);
});

it('shares the table and the total', async () => {
  const app = await showCoins();
  await press('Share');

  expect(app.shareSheet.shareText).toHaveBeenCalledWith(
    'Quarter × 3 = $0.75\nDime × 2 = $0.20\nTotal: $0.95',
  );
});
