import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

const PAGE_SPACING = 12;

/** Draws a local PDF. `uri` comes from `files.getFileUri`. */
export function PdfViewer({ uri, onError, style }) {
  // Loaded on first use: the import starts react-native-blob-util, which launch does not need.
  const Pdf = require('react-native-pdf').default;
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Pdf
      source={source}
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
