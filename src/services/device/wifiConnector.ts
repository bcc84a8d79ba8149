import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import type { WifiPayload } from '@/core/codes/codePayload';

/** `added`: Android has accepted the network, but has not connected to it yet. */
export type WifiJoinOutcome = 'joined' | 'added' | 'failed';

export interface WifiConnector {
  /** Never rejects. Resolves to `joined` only when the platform confirms the connection. */
  joinNetwork(network: WifiPayload): Promise<WifiJoinOutcome>;
}

const FIRST_API_LEVEL_WITH_SUGGESTIONS = 29;
const MAX_SSID_BYTES = 32;
const WPA_PASSPHRASE = /^[\x20-\x7e]{8,63}$/;
const CONFIRMATION_ATTEMPTS = 12;
const CONFIRMATION_INTERVAL_MS = 500;

/** Resolves when connected. The library polls the current network before it resolves. */
async function connectDirectly(network: WifiPayload): Promise<WifiJoinOutcome> {
  await WifiManager.connectToProtectedWifiSSID({
    ssid: network.ssid,
    password: network.password ?? '',
    isWEP: network.security === 'WEP',
    isHidden: network.hidden,
  });
  return 'joined';
}

async function requestLocationPermission(): Promise<boolean> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

/** Suggestions support neither hidden nor WEP networks, and an invalid passphrase crashes them. */
function canSuggestNetwork({ security, password, hidden }: WifiPayload): boolean {
  if (hidden || security === 'WEP') return false;
  return security === 'nopass' || WPA_PASSPHRASE.test(password ?? '');
}

async function waitForConnection(ssid: string): Promise<boolean> {
  for (let attempt = 0; attempt < CONFIRMATION_ATTEMPTS; attempt += 1) {
    const currentSsid = await WifiManager.getCurrentWifiSSID().catch(() => null);
    if (currentSsid === ssid) return true;
    await new Promise((resolve) => setTimeout(resolve, CONFIRMATION_INTERVAL_MS));
  }
  return false;
}

async function joinOnAndroid(network: WifiPayload, apiLevel: number): Promise<WifiJoinOutcome> {
  // From Android 10, a direct connection serves this app only and has no internet access.
  const usesSuggestion = apiLevel >= FIRST_API_LEVEL_WITH_SUGGESTIONS;
  if (usesSuggestion && !canSuggestNetwork(network)) return 'failed';
  if (!(await requestLocationPermission())) return 'failed';
  if (!usesSuggestion) return connectDirectly(network);

  const { ssid, password, isWpa3 } = network;
  await WifiManager.suggestWifiNetwork([
    { ssid, password: password ?? '', isWpa3: isWpa3 && password !== null },
  ]);
  return (await waitForConnection(ssid)) ? 'joined' : 'added';
}

export const nativeWifiConnector: WifiConnector = {
  async joinNetwork(network) {
    const ssidByteLength = new TextEncoder().encode(network.ssid).length;
    if (network.isEnterprise || ssidByteLength > MAX_SSID_BYTES) return 'failed';
    const joinAttempt =
      Platform.OS === 'android'
        ? joinOnAndroid(network, Platform.Version)
        : connectDirectly(network);
    return joinAttempt.catch(() => 'failed');
  },
};
