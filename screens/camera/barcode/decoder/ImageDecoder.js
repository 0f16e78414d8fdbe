'use dom';

import { useEffect, useEffectEvent } from 'react';

import { readSymbols } from './readSymbols';

/**
 * Decodes one image in a WebView, because Hermes has no WebAssembly. It draws nothing. The image
 * comes through `getPngBase64`, since Expo sends data props to the WebView again on every render.
 */
export default function ImageDecoder({ getPngBase64, onDecode, onError }) {
  const decodeImage = useEffectEvent(async () => {
    try {
      onDecode(await readSymbols(await getPngBase64()));
    } catch (error) {
      onError(String(error));
    }
  });

  useEffect(() => {
    decodeImage();
  }, []);

  return null;
}
