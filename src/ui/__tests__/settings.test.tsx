import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, restartApp } from '@/testing/renderApp';
import { detectCode, goBack, press, takePhoto } from '@/testing/userActions';

const LINK = 'https://example.com/menu';

async function changeSetting(change: () => Promise<void>) {
  const app = await renderApp();
  await press('Settings');
  await change();
  await goBack();
  return app;
}

async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime();
}

const turnOnAutoOpen = () => setSwitch('Open links automatically', true);

it('stops vibrating at once when vibration is turned off', async () => {
  const app = await changeSetting(() => setSwitch('Vibrate on detect', false));
  await detectCode(LINK);

  expect(app.haptics.signalDetection).not.toHaveBeenCalled();
});

describe('auto-open', () => {
  it('opens a secure link from a live scan after a restart', async () => {
    const app = await restartApp(await changeSetting(turnOnAutoOpen));
    await detectCode(LINK);

    expect(app.linkOpener.openUrl).toHaveBeenCalledWith(LINK);
  });

  it('skips a link with a warning', async () => {
    const app = await changeSetting(turnOnAutoOpen);
    await detectCode('http://example.com/');

    expect(app.linkOpener.openUrl).not.toHaveBeenCalled();
  });

  it('skips a link that is reopened from History', async () => {
    const firstApp = await changeSetting(turnOnAutoOpen);
    await detectCode(LINK);
    const app = await restartApp(firstApp, { initialUrl: '/history' });
    await press(/^example\.com\/menu/);

    expect(screen.getByText(LINK)).toBeOnTheScreen();
    expect(app.linkOpener.openUrl).not.toHaveBeenCalled();
  });
});

it('preselects the default translation language', async () => {
  await changeSetting(async () => {
    await press(/Translate to/);
    await press('Spanish', 'radio');
  });
  await takePhoto('Text');
  await press('Translate');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Spanish');
});

it('counts coins in the default currency', async () => {
  const app = await changeSetting(async () => {
    await press(/Coin currency/);
    await press('British pound', 'radio');
  });
  await takePhoto('Coins');

  expect(app.services.countCoins.mock.lastCall?.[1]).toBe('GBP');
});

describe('Clear all history', () => {
  async function clearHistory(isConfirmed: boolean) {
    const app = await renderApp();
    await detectCode('WIFI:T:WPA;S:Cafe;P:pa55word;;');
    await press('Close');
    await takePhoto('Coins');
    await press('Save');
    await press('Settings');
    app.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await press('Clear all history');
    return app;
  }

  it('removes every scan, file, secret and cached image', async () => {
    const app = await clearHistory(true);

    expect(app.listScans()).toEqual([]);
    expect(app.listFilePaths()).toEqual([]);
    expect(app.stores.secretStore.secrets.size).toBe(0);
    expect(app.imageCache.removeAllImages).toHaveBeenCalled();
  });

  it('removes nothing without confirmation', async () => {
    expect((await clearHistory(false)).listScans()).toHaveLength(2);
  });
});

it('credits Open Food Facts', async () => {
  await renderApp({ initialUrl: '/settings' });
  await press('Data sources and licences');

  expect(screen.getByText(/Open Database License/)).toBeOnTheScreen();
});
