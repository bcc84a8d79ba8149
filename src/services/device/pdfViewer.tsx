import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

/** Bounds the bitmap of a zoomed page on Android. */
const MAX_PAGE_RESOLUTION = 2048;

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  // The library parses `source` as a URL on iOS, but uses it as a literal path on Android.
  const source = Platform.OS === 'android' ? decodeURIComponent(uri) : uri;
  return (
    <PdfRendererView
      source={source}
      maxPageResolution={MAX_PAGE_RESOLUTION}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
