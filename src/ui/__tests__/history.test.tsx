import type { OcrResult } from '@siskin/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { advanceTime, renderApp, restartApp } from '@/testing/renderApp';
import {
  createDeferred,
  detectCode,
  enterText,
  goBack,
  press,
  scanBarcode,
  takePhoto,
} from '@/testing/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

function listRowTitles() {
  const rows = screen.queryAllByRole('button', { name: /\d:\d\d\s[AP]M/ });
  return rows.map((row) => String(row.props.accessibilityLabel).split(',')[0]);
}

async function scanNote(text: string) {
  await detectCode(text);
  await press('Close');
  await advanceTime(1000);
}

async function showMixedHistory() {
  const app = await renderApp();
  await scanNote('Crème brûlée');
  await scanBarcode('3017620422003');
  await press('Add to favourites');
  await goBack();
  await scanNote('Bus timetable');
  await press('History');
  return app;
}

async function deleteRow(name: RegExp) {
  const nativeEvent = { actionName: 'delete' };
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent });
  await advanceTime();
}

describe('list', () => {
  it('check 1: is empty on a fresh install', async () => {
    await renderApp();
    await press('History');

    expect(screen.getByText('Nothing scanned yet')).toBeOnTheScreen();
  });

  it('has the newest scan first', async () => {
    await showMixedHistory();

    expect(listRowTitles()).toEqual(['Bus timetable', 'Nutella', 'Crème brûlée']);
  });

  it('groups scans by day', async () => {
    await renderApp();
    await scanNote('First');
    jest.setSystemTime(Date.now() + DAY_MS);
    await scanNote('Second');
    await press('History');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it("shows a product's lowest price", async () => {
    await showMixedHistory();

    expect(screen.getByText(/^Product · from \$4\.79/)).toBeOnTheScreen();
  });

  it.each([
    ['Codes', ['Bus timetable', 'Crème brûlée']],
    ['Favourites', ['Nutella']],
  ])('filters by %s', async (filter, expectedTitles) => {
    await showMixedHistory();
    await press(filter, 'radio');

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  it('searches without regard to case and accents', async () => {
    await showMixedHistory();
    await enterText('Search your scans', 'CREME');
    await advanceTime(100);

    expect(listRowTitles()).toEqual(['Crème brûlée']);
  });

  it('tells "no matches" from an empty history', async () => {
    await showMixedHistory();
    await press('Coins', 'radio');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('check 11: removes a swiped text scan with its PDF', async () => {
    const app = await renderApp();
    await takePhoto('Text');
    await press('Save PDF');
    await goBack();
    await press('Save');
    await press('History');
    expect(app.listFilePaths()).toContainEqual(expect.stringMatching(/\.pdf$/));
    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpenStartDrag', 'left');
    await press('Delete');

    expect(screen.getByText('Nothing scanned yet')).toBeOnTheScreen();
    expect(app.listFilePaths()).toEqual([]);
  });

  it("removes a product's cached data and image", async () => {
    const app = await showMixedHistory();
    await deleteRow(/^Nutella/);

    expect(JSON.stringify([...app.stores.keyValueStore.items])).not.toMatch(
      /Nutella|3017620422003/,
    );
    expect(app.imageCache.removeImage).toHaveBeenCalledTimes(1);
  });

  it('is not undone by a late response', async () => {
    const app = await renderApp();
    const response = createDeferred<OcrResult>();
    app.services.recogniseText.mockReturnValue(response.promise);
    await takePhoto('Text');
    await goBack();
    await press('History');
    await deleteRow(/^Text/);
    await response.resolve({ text: 'Late', lang: 'en', truncated: false });

    expect((await restartApp(app)).listScans()).toEqual([]);
  });
});

describe('recovery', () => {
  it.each([
    ['/scan/deleted', 'This scan is gone'],
    ['/no-such-page', "That page doesn't exist"],
  ])('explains %s', async (initialUrl, expectedTitle) => {
    await renderApp({ initialUrl });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('starts again after a rendering error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp();
    await scanNote('Note');
    const formatTime = jest.spyOn(Date.prototype, 'toLocaleTimeString').mockImplementation(() => {
      throw new Error('Injected rendering error.');
    });
    await press('History');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    formatTime.mockRestore();
    await press('Start again');
    consoleError.mockRestore();

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
    expect(app.listScans()).toHaveLength(1);
  });
});
