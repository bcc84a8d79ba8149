import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import type { WifiPayload } from '@/core/codes/codePayload';

import { nativeWifiConnector } from '../wifiConnector';

jest.mock('react-native-wifi-reborn', () => ({
  connectToProtectedWifiSSID: jest.fn(),
  suggestWifiNetwork: jest.fn(),
  getCurrentWifiSSID: jest.fn(),
}));

const wifiManager = jest.mocked(WifiManager);
const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple');

const NETWORK: WifiPayload = {
  payloadType: 'wifi',
  ssid: 'Cafe',
  security: 'WPA',
  password: 'pa55word',
  hidden: false,
  isWpa3: false,
  isEnterprise: false,
  identity: null,
};

function setLocationPermission(status: 'granted' | 'denied') {
  requestPermissions.mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': status,
  } as never);
}

async function joinNetwork(fields: Partial<WifiPayload> = {}) {
  const outcome = nativeWifiConnector.joinNetwork({ ...NETWORK, ...fields });
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  [...Object.values(wifiManager), requestPermissions].forEach((mock) => mock.mockReset());
});

it('passes no SSID over 32 bytes to the platform', async () => {
  expect(await joinNetwork({ ssid: 'é'.repeat(17) })).toBe('failed');
  expect(wifiManager.connectToProtectedWifiSSID).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('joins without asking for the location', async () => {
    expect(await joinNetwork()).toBe('joined');
    expect(requestPermissions).not.toHaveBeenCalled();
  });

  it('passes an empty password for an open network', async () => {
    await joinNetwork({ security: 'nopass', password: null });

    expect(wifiManager.connectToProtectedWifiSSID.mock.lastCall?.[0].password).toBe('');
  });

  it('fails when the user refuses', async () => {
    wifiManager.connectToProtectedWifiSSID.mockRejectedValue({ code: 'userDenied' });

    expect(await joinNetwork()).toBe('failed');
  });
}

if (Platform.OS === 'android') {
  const apiLevel = jest.spyOn(Platform, 'Version', 'get');

  beforeEach(() => {
    apiLevel.mockReturnValue(34);
    setLocationPermission('granted');
  });

  it('has joined once the suggested network is the current one', async () => {
    wifiManager.getCurrentWifiSSID
      .mockRejectedValueOnce(new Error('Not connected'))
      .mockResolvedValue('Cafe');

    expect(await joinNetwork()).toBe('joined');
  });

  it('has only added the network while the phone stays on another', async () => {
    wifiManager.getCurrentWifiSSID.mockResolvedValue('Home');

    expect(await joinNetwork()).toBe('added');
  });

  it('fails without the location permission', async () => {
    setLocationPermission('denied');

    expect(await joinNetwork()).toBe('failed');
  });

  it.each<Partial<WifiPayload>>([
    { password: 'short' },
    { password: 'contraseña' },
    { security: 'WEP' },
    { hidden: true },
  ])('suggests no network with %j', async (fields) => {
    expect(await joinNetwork(fields)).toBe('failed');
    expect(wifiManager.suggestWifiNetwork).not.toHaveBeenCalled();
  });

  it('connects directly before Android 10', async () => {
    apiLevel.mockReturnValue(28);

    expect(await joinNetwork()).toBe('joined');
    expect(wifiManager.suggestWifiNetwork).not.toHaveBeenCalled();
  });
}
