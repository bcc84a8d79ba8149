import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** Returns an empty string if the clipboard has no text or the user denies access. */
  readText(): Promise<string>;
}

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};
