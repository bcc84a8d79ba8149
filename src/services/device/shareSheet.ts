import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  sharePdf(uri: string): Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
