import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { MAX_IMAGE_LONG_SIDE_PX } from '../../../functions/shared/limits';
import { normalizeSymbols } from '../../../utils/barcode/normalizeBarcode';
import { rejectAfterTimeout } from '../../../utils/rejectAfterTimeout';
import ImageDecoder from './decoder/ImageDecoder';

/** Covers the start of a WebView on a slow phone. */
export const DECODING_TIMEOUT_MS = 20_000;
/**
 * A release loads the wasm from a `file://` URL. That needs `allowFileAccessFromFileURLs`, which
 * Expo's WebView sets only on Android. react-native-webview sets it on iOS, but on Android injects
 * the initial props asynchronously, so the page can start without them.
 */
const WEB_VIEW_OPTIONS = { useExpoDOMWebView: Platform.OS !== 'ios' };

/**
 * Returns `decodeImage(uri)` and the `decoderView` to render, which exists only during a call.
 * `decodeImage` resolves to the distinct `{ format, rawValue }` codes of the image, or to null if
 * the component unmounts first. It rejects with TIMEOUT after `timeoutMs`.
 */
export function useImageDecoder({ timeoutMs = DECODING_TIMEOUT_MS } = {}) {
  const { images } = useServices();
  const [request, setRequest] = useState(null);

  useEffect(() => () => request?.resolve(null), [request]);

  async function decodeImage(uri) {
    const { bytes } = await images.createPng(uri, { maxLongSidePx: MAX_IMAGE_LONG_SIDE_PX });
    const decoding = new Promise((resolve, reject) => setRequest({ bytes, resolve, reject }));
    try {
      const symbols = await rejectAfterTimeout(decoding, timeoutMs);
      return symbols && normalizeSymbols(symbols);
    } finally {
      setRequest(null);
    }
  }

  const decoderView = request && (
    <View aria-hidden style={styles.invisible}>
      <ImageDecoder
        dom={WEB_VIEW_OPTIONS}
        getPngBase64={async () => fromByteArray(request.bytes)}
        onDecode={async (symbols) => request.resolve(symbols)}
        onError={async (message) => request.reject(new Error(`ImageDecoder failed: ${message}`))}
      />
    </View>
  );
  return { decodeImage, decoderView };
}

const styles = StyleSheet.create({
  // A WebView without an area can be suspended.
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
