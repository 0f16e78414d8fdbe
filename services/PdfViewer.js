import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

const PAGE_SPACING = 12;

/** Draws a local PDF, opened at the 1-based `pageNumber`. `uri` comes from `files.getFileUri`. */
export function PdfViewer({ uri, pageNumber = 1, onError, style }) {
  // Loaded on first use: the import starts react-native-blob-util, which launch does not need.
  const Pdf = require('react-native-pdf').default;
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Pdf
      source={source}
      page={pageNumber}
      trustAllCerts={false}
      spacing={PAGE_SPACING}
      onError={onError}
      style={[styles.viewer, style]}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
