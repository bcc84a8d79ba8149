import { screen } from '@testing-library/react-native';

import { CAPTURED_PHOTO_URI } from '@/testing/fakeCamera';
import { DISK_FULL_MESSAGE } from '@/testing/memoryFaults';
import { advanceTime, renderApp, restartApp } from '@/testing/renderApp';
import { goBack, press, takePhoto } from '@/testing/userActions';

import type { FailureMode } from '../../../dev/fakeServices/createFakeBackend';

const MODES = [
  {
    mode: 'Product photo',
    loading: 'Identifying…',
    empty: "Couldn't identify",
    result: '94% match',
  },
  { mode: 'Text', loading: 'Reading text…', empty: 'No text found', result: 'Detected · 8 words' },
  { mode: 'Coins', loading: 'Counting coins…', empty: 'No coins found', result: '$0.95' },
] as const;

describe.each(MODES)('$mode mode', ({ mode, loading, empty, result }) => {
  async function captureWith(failureMode: FailureMode) {
    const app = await renderApp();
    await app.setFailureMode(failureMode);
    await takePhoto(mode);
    return app;
  }

  it('opens the result in its loading state', async () => {
    await captureWith('timeout');
    await advanceTime(200);

    expect(screen.getByText(loading)).toBeOnTheScreen();
  });

  it('keeps the downscaled photo and deletes the original', async () => {
    const { stores } = await captureWith('none');

    expect([...stores.fileStore.files.values()]).toEqual([`${CAPTURED_PHOTO_URI}.downscaled`]);
    expect(stores.fileStore.deletedTemporaryUris).toEqual([CAPTURED_PHOTO_URI]);
  });

  it('takes a photo from the gallery', async () => {
    await renderApp();
    await press(mode, 'tab');
    await press('Choose a photo');

    expect(screen.getByText(result)).toBeOnTheScreen();
  });

  it('keeps an offline photo and retries it from History', async () => {
    const offlineApp = await captureWith('offline');
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    await restartApp(offlineApp, { initialUrl: '/history' });
    await press(/Waiting for a connection/);

    expect(screen.getByText(result)).toBeOnTheScreen();
  });

  it('offers Retry after the 15 s timeout', async () => {
    const app = await captureWith('timeout');
    await advanceTime(15_000);
    await app.setFailureMode('none');
    await press('Retry');

    expect(screen.getByText(result)).toBeOnTheScreen();
  });

  it('shows "Service unavailable" after a refusal', async () => {
    await captureWith('refusal');

    expect(screen.getByText('Service unavailable')).toBeOnTheScreen();
  });

  it('replaces the scan on Retake when nothing was found', async () => {
    const app = await captureWith('empty');
    expect(screen.getByText(empty)).toBeOnTheScreen();
    await app.setFailureMode('none');
    await press('Retake');
    await press('Take photo');

    expect(screen.getByText(result)).toBeOnTheScreen();
    expect(app.listFilePaths()).toHaveLength(1);
  });

  it('discards the scan on leaving when nothing was found', async () => {
    const app = await captureWith('empty');
    await goBack();

    expect(app.listScans()).toEqual([]);
    expect(app.listFilePaths()).toEqual([]);
  });

  it('names a full disk when the photo cannot be kept', async () => {
    const app = await renderApp();
    app.stores.fileStore.failWrites(DISK_FULL_MESSAGE);
    await takePhoto(mode);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});
