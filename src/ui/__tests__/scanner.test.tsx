import { fireEvent, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';

import { cameraPermission } from '@/testing/fakeCamera';
import { PICKED_PHOTO_URI } from '@/testing/fakeDeviceServices';
import { advanceTime, renderApp } from '@/testing/renderApp';
import {
  detectCode,
  enterText,
  goBack,
  press,
  scanBarcode,
  setAppState,
} from '@/testing/userActions';

const LINK = 'https://example.com/menu?table=12';
const NUTELLA = '3017620422003';

async function holdCameraOn(raw: string, symbology: string, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await detectCode(raw, symbology);
    await advanceTime(500);
  }
}

describe('live detection', () => {
  it('check 2: adds one entry and vibrates once while the camera stays on a code', async () => {
    const app = await renderApp();
    await holdCameraOn(LINK, 'qr', 2000);
    await press('Close');
    await holdCameraOn(LINK, 'qr', 5000);

    expect(app.listScans()).toHaveLength(1);
    expect(app.haptics.signalDetection).toHaveBeenCalledTimes(1);
  });

  it('accepts a code again after it has been out of view for 3 s', async () => {
    const app = await renderApp();
    await detectCode(LINK);
    await press('Close');
    await advanceTime(3000);
    await detectCode(LINK);

    expect(app.listScans()).toHaveLength(2);
  });

  it('reopens nothing on returning to the same barcode after 10 s', async () => {
    const app = await renderApp();
    await scanBarcode(NUTELLA);
    await advanceTime(10_000);
    await goBack();
    await holdCameraOn(NUTELLA, 'ean13', 4000);

    expect(screen.queryByText('Nutella')).toBeNull();
    expect(app.listScans()).toHaveLength(1);
  });

  it('ignores other codes under the sheet', async () => {
    const app = await renderApp();
    await detectCode(LINK);
    await detectCode('Another code');

    expect(app.listScans()).toHaveLength(1);
  });

  it('shows the sheet while storage is still writing', async () => {
    const app = await renderApp();
    app.stores.keyValueStore.setInterceptor(() => new Promise(() => {}));
    await detectCode(LINK);

    expect(screen.getByText(LINK)).toBeOnTheScreen();
    expect(screen.queryByText('Saved to history')).toBeNull();
  });

  it('check 5: shows a bad check digit as plain text without a lookup', async () => {
    const app = await renderApp();
    await scanBarcode('3017620422004');

    expect(screen.getByRole('heading', { name: 'Plain text' })).toBeOnTheScreen();
    expect(app.services.getProduct).not.toHaveBeenCalled();
  });

  it("looks up a UPC-A in the platform's own spelling", async () => {
    const app = await renderApp();
    await scanBarcode('086420975319', 'upc_a');

    expect(app.services.getProduct).toHaveBeenCalledWith('00086420975319', expect.anything());
  });
});

describe('camera', () => {
  it('is off while another screen is in front', async () => {
    await renderApp();
    await press('History');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('lights the torch from the flash button', async () => {
    await renderApp();
    await press('Turn flash on');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  it('zooms in from the zoom button', async () => {
    await renderApp();
    await press('Zoom, 1×');

    expect(screen.getByTestId('camera').props.zoom).toBeGreaterThan(0);
  });

  it('starts again after a failure', async () => {
    await renderApp();
    fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera in use' });
    expect(screen.getByText("Camera didn't start")).toBeOnTheScreen();
    await press('Try again');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is requested only when the user asks', async () => {
    await renderApp({ cameraStatus: PermissionStatus.UNDETERMINED });
    expect(screen.queryByTestId('camera')).toBeNull();
    await press('Turn on camera');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('check 10: explains a denial and opens the system settings', async () => {
    const app = await renderApp({ cameraStatus: PermissionStatus.DENIED });
    expect(screen.getByText('Camera is off')).toBeOnTheScreen();
    await press('Open settings');

    expect(app.linkOpener.openAppSettings).toHaveBeenCalled();
  });

  it('check 10: leaves gallery import working when denied', async () => {
    const app = await renderApp({ cameraStatus: PermissionStatus.DENIED });
    app.pictureCodeReader.readCode.mockResolvedValue({ symbology: 'qr', raw: LINK });
    await press('Choose a photo');

    expect(screen.getByText(LINK)).toBeOnTheScreen();
  });

  it('is read again on return from the system settings', async () => {
    await renderApp({ cameraStatus: PermissionStatus.DENIED });
    cameraPermission.status = PermissionStatus.GRANTED;
    await setAppState('active');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('gallery import', () => {
  it('says so when the picture has no code', async () => {
    await renderApp();
    await press('Choose a photo');

    expect(screen.getByText('No code found in that picture')).toBeOnTheScreen();
  });

  it("deletes the picker's copy", async () => {
    const app = await renderApp();
    await press('Choose a photo');

    expect(app.stores.fileStore.deletedTemporaryUris).toEqual([PICKED_PHOTO_URI]);
  });

  it('reports a picture that cannot be decoded', async () => {
    const app = await renderApp();
    app.pictureCodeReader.readCode.mockRejectedValue(new Error('Invalid image data'));
    await press('Choose a photo');

    expect(screen.getByText(/Couldn't use that photo/)).toBeOnTheScreen();
  });
});

describe('typed barcode', () => {
  it('opens Product Detail', async () => {
    await renderApp({ initialUrl: '/type-barcode' });
    await enterText('Barcode number', '3 017620 422003');
    await press('Look up');

    expect(screen.getByText('Nutella')).toBeOnTheScreen();
  });

  it('names a wrong length and saves nothing', async () => {
    const app = await renderApp({ initialUrl: '/type-barcode' });
    await enterText('Barcode number', '12345');
    await press('Look up');

    expect(screen.getByText(/A barcode has 8, 12, 13 or 14 digits/)).toBeOnTheScreen();
    expect(app.listScans()).toEqual([]);
  });
});
