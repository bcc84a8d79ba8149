import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@/testing/renderApp';
import { enterText, goBack, loadPhoto, press, scanBarcode, takePhoto } from '@/testing/userActions';

import { CANNED_VISUAL_RESULT } from '../../../dev/fakeServices/cannedResults';
import { SAMPLE_BARCODES } from '../../../dev/sampleData/sampleProducts';

const [TOP_CANDIDATE, ALTERNATIVE, UNPRICED_ALTERNATIVE] = CANNED_VISUAL_RESULT.candidates;

async function showResult(result = CANNED_VISUAL_RESULT) {
  const app = await renderApp();
  app.services.identifyItem.mockResolvedValue(result);
  await takePhoto('Product photo');
  return app;
}

it('prices the item by its barcode', async () => {
  const app = await showResult();

  expect(app.services.getOffers.mock.lastCall?.[0]).toEqual({ barcode: TOP_CANDIDATE!.barcode });
  expect(screen.getAllByRole('link')[0]).toHaveTextContent(/Best.*\$3\.29/);
});

it('prices an item without a barcode by its name', async () => {
  const candidates = [{ label: 'Backpack', barcode: null, imageUrl: null }];
  const app = await showResult({
    label: 'Backpack',
    confidence: 0.8,
    alternatives: [],
    candidates,
  });

  expect(app.services.getOffers.mock.lastCall?.[0]).toEqual({ label: 'Backpack' });
  expect(screen.queryByRole('button', { name: 'Nutrition' })).toBeNull();
});

it('names no item below a confidence of 0.4', async () => {
  const app = await showResult({ ...CANNED_VISUAL_RESULT, confidence: 0.39 });

  expect(screen.getByText("Couldn't identify")).toBeOnTheScreen();
  expect(app.services.getOffers).not.toHaveBeenCalled();
});

it("makes a tapped alternative the scan's name, also after a restart", async () => {
  const app = await showResult();
  await press(ALTERNATIVE!.label);
  await restartApp(app, { initialUrl: `/scan/${app.listScans()[0]!.id}` });

  expect(screen.getByRole('heading', { name: ALTERNATIVE!.label })).toBeOnTheScreen();
});

it('loads the offers of a tapped alternative', async () => {
  await showResult();
  await press(UNPRICED_ALTERNATIVE!.label);

  expect(screen.getByText('No prices found')).toBeOnTheScreen();
});

it('keeps the first answer reachable', async () => {
  await showResult();
  await press(ALTERNATIVE!.label);
  await press(TOP_CANDIDATE!.label);

  expect(screen.getByText('94% match')).toBeOnTheScreen();
});

it('opens Product Detail from Nutrition', async () => {
  await showResult();
  await press('Nutrition');

  expect(screen.getByText('calories')).toBeOnTheScreen();
});

it('adds the product to History once when Nutrition is opened twice', async () => {
  const app = await showResult();
  await press('Nutrition');
  await goBack();
  await press('Nutrition');

  expect(app.listScans().map((scan) => scan.kind)).toEqual(['product', 'visual']);
});

it('shares the name and the best offer', async () => {
  const app = await showResult();
  await press('Share');

  expect(app.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Barista Oat Drink\nBest price: $3.29'),
  );
});

it('searches the adjusted region of the photo', async () => {
  const app = await showResult();
  await press('Adjust');
  await loadPhoto();
  const nativeEvent = { actionName: 'left' };
  fireEvent(screen.getByLabelText('Area to search'), 'accessibilityAction', { nativeEvent });
  await press('Search this area');

  expect(app.photoEditor.cropPhoto.mock.lastCall?.[1]).toMatchObject({ x: 0, width: 0.8 });
  expect(app.services.identifyItem).toHaveBeenCalledTimes(2);
});

it('prices a typed name when the photo fails, and keeps the scan', async () => {
  const app = await showResult({ ...CANNED_VISUAL_RESULT, confidence: 0.1 });
  await enterText('Search prices by name', 'Nutella');
  await press('Search');
  expect(screen.getByText('Best')).toBeOnTheScreen();
  await goBack();

  expect(app.listScans()).toMatchObject([{ title: 'Nutella' }]);
});

it('offers Retry beside "Last updated" when offline', async () => {
  const app = await showResult();
  await app.setFailureMode('offline');

  expect(screen.getByText('Last updated just now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('is reached from an unknown product', async () => {
  await renderApp();
  await scanBarcode(SAMPLE_BARCODES.unknown);
  await press('Photograph the item');
  await press('Take photo');

  expect(screen.getByText('94% match')).toBeOnTheScreen();
});
