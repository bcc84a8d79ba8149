import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** Opens other apps. Each method rejects if no app handles the request. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openMessageDraft(phoneNumber: string, body: string): Promise<void>;
  openMap(location: { latitude: number; longitude: number }): Promise<void>;
  openAppSettings(): Promise<void>;
  openWifiSettings(): Promise<void>;
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const nativeLinkOpener: LinkOpener = {
  openUrl,
  openMessageDraft(phoneNumber, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`);
  },
  openMap({ latitude, longitude }) {
    const position = `${latitude},${longitude}`;
    return openUrl(
      Platform.OS === 'ios' ? `maps://?ll=${position}&q=${position}` : `geo:0,0?q=${position}`,
    );
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its Wi-Fi settings.
  openWifiSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.WIFI_SETTINGS')
      : Linking.openSettings(),
};
