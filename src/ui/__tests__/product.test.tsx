import { screen } from '@testing-library/react-native';

import { ServiceError } from '@/services/serviceError';
import { advanceTime, renderApp, restartApp } from '@/testing/renderApp';
import { enterText, goBack, press, scanBarcode } from '@/testing/userActions';

import type { FailureMode } from '../../../dev/fakeServices/createFakeBackend';
import { SAMPLE_BARCODES } from '../../../dev/sampleData/sampleProducts';

const HOUR_MS = 60 * 60 * 1000;
const OFFLINE_MESSAGE = 'Offline – saved to history, retry later';

async function showProduct(
  barcode: string = SAMPLE_BARCODES.nutella,
  failureMode: FailureMode = 'none',
) {
  const app = await renderApp();
  await app.setFailureMode(failureMode);
  await scanBarcode(barcode);
  return app;
}

async function reopenAfter(durationMs: number) {
  await goBack();
  jest.setSystemTime(Date.now() + durationMs);
  await press('History');
  await press(/^Nutella/);
}

describe('result', () => {
  it('check 4: shows the calories and nutrients of a serving', async () => {
    await showProduct();

    expect(screen.getByText('81')).toBeOnTheScreen();
    expect(screen.getByText('4.6 g')).toBeOnTheScreen();
  });

  it('check 4: marks the lowest total as Best', async () => {
    await showProduct();

    expect(screen.getAllByRole('link')[0]).toHaveTextContent(/Harbor MarketBest.*\$4\.79/);
    expect(screen.getAllByText('Best')).toHaveLength(1);
  });

  it('switches to amounts per 100 g', async () => {
    await showProduct();
    await press('Per 100 g', 'radio');

    expect(screen.getByText('539')).toBeOnTheScreen();
  });

  it("opens the retailer's page from an offer", async () => {
    const app = await showProduct();
    await press(/Pantry Lane/, 'link');

    expect(app.linkOpener.openUrl).toHaveBeenCalledWith(expect.stringContaining('pantry-lane'));
  });

  it('shares the name and the best offer', async () => {
    const app = await showProduct();
    await press('Share');

    expect(app.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Nutella\nBest price: \$4\.79 at Harbor Market\nhttps:/),
    );
  });

  it.each([
    [SAMPLE_BARCODES.withoutNutrition, 'No nutrition facts for this product'],
    [SAMPLE_BARCODES.withoutOffers, 'No prices found'],
    [SAMPLE_BARCODES.unknown, 'Unknown product'],
  ])('says what %s lacks', async (barcode, expectedMessage) => {
    await showProduct(barcode);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("shows the retailers' titles in a search by name", async () => {
    await showProduct(SAMPLE_BARCODES.unknown);
    await enterText('Search prices by name', 'barista');
    await press('Search');

    expect(screen.getAllByRole('link')[0]).toHaveTextContent(/Meadowlark Barista Oat Drink/);
  });
});

describe('failures', () => {
  it('shows the barcode while the requests are pending', async () => {
    await showProduct(SAMPLE_BARCODES.nutella, 'timeout');
    await advanceTime(200);

    expect(screen.getByText('3 017620 422003')).toBeOnTheScreen();
    expect(screen.getByText('Looking up this product…')).toBeOnTheScreen();
  });

  it('cancels the requests on leaving', async () => {
    const app = await showProduct(SAMPLE_BARCODES.nutella, 'timeout');
    await goBack();

    expect(app.services.getProduct.mock.lastCall?.[1].aborted).toBe(true);
  });

  it('offers Retry after the 15 s timeout', async () => {
    const app = await showProduct(SAMPLE_BARCODES.nutella, 'timeout');
    await advanceTime(15_000);
    await app.setFailureMode('none');
    await press('Retry');

    expect(screen.getByText('Nutella')).toBeOnTheScreen();
  });

  it('shows "Service unavailable" after a refusal', async () => {
    await showProduct(SAMPLE_BARCODES.nutella, 'refusal');

    expect(screen.getByText('Service unavailable')).toBeOnTheScreen();
  });

  it('keeps the nutrition when only the offers fail', async () => {
    const app = await renderApp();
    app.services.getOffers.mockRejectedValue(new ServiceError('unavailable'));
    await scanBarcode(SAMPLE_BARCODES.nutella);

    expect(screen.getByText('81')).toBeOnTheScreen();
    expect(screen.getByText('Service unavailable')).toBeOnTheScreen();
  });

  it('says that an offline scan is saved', async () => {
    await showProduct(SAMPLE_BARCODES.nutella, 'offline');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('looks up an offline scan when it is opened from History', async () => {
    const offlineApp = await showProduct(SAMPLE_BARCODES.nutella, 'offline');
    await restartApp(offlineApp, { initialUrl: '/history' });
    await press(/Waiting for a connection/);

    expect(screen.getByText('81')).toBeOnTheScreen();
  });
});

describe('cache', () => {
  it('check 6: shows cached data offline with "Last updated"', async () => {
    const app = await showProduct();
    await app.setFailureMode('offline');
    await reopenAfter(3 * HOUR_MS);

    expect(screen.getByText('81')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 3 hours ago')).toBeOnTheScreen();
  });

  it('makes no request within 24 hours', async () => {
    const app = await showProduct();
    await reopenAfter(23 * HOUR_MS);

    expect(app.services.getProduct).toHaveBeenCalledTimes(1);
    expect(app.services.getOffers).toHaveBeenCalledTimes(1);
  });

  it('refreshes after 24 hours', async () => {
    await showProduct();
    await reopenAfter(25 * HOUR_MS);

    expect(screen.getByText('Last updated just now')).toBeOnTheScreen();
  });

  it('keeps expired data when the refresh fails', async () => {
    const app = await showProduct();
    await app.setFailureMode('refusal');
    await reopenAfter(49 * HOUR_MS);

    expect(screen.getByText('Best')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 2 days ago')).toBeOnTheScreen();
  });

  it('answers a new offline scan from an earlier one', async () => {
    const app = await restartApp(await showProduct());
    await app.setFailureMode('offline');
    await scanBarcode(SAMPLE_BARCODES.nutella);

    expect(screen.getByText('81')).toBeOnTheScreen();
    expect(screen.getByText('Best')).toBeOnTheScreen();
  });
});
