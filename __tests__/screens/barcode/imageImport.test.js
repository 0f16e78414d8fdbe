import { act, screen, userEvent } from 'expo-router/testing-library';
import ImageDecoder from '../../../screens/camera/barcode/decoder/ImageDecoder';
import { DECODING_TIMEOUT_MS } from '../../../screens/camera/barcode/useImageDecoder';
import { RETICLE_HOLD_MS } from '../../../screens/camera/barcode/useLiveScan';
import { listRawValues, seedBarcodeScan, sendScanEvents } from '../../support/barcodes';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { createPhotoUri } from '../../support/seedScan';

jest.mock('../../../screens/camera/barcode/decoder/ImageDecoder', () => jest.fn(() => null));

const FIRST_SYMBOL = { typeName: 'QRCode', text: 'First' };
const SECOND_SYMBOL = { typeName: 'DataMatrix', text: 'Second' };

function getDecoderProps() {
  return screen.UNSAFE_getByType(ImageDecoder).props;
}

async function finishDecoding(symbols) {
  await act(() => getDecoderProps().onDecode(symbols));
  await advanceTimers();
}

describe('gallery import', () => {
  async function startImport() {
    const app = await renderApp({ url: '/camera?mode=barcode' });
    app.services.imagePicker.pickImages.mockResolvedValue([createPhotoUri(app.services)]);
    await userEvent.press(screen.getByRole('button', { name: 'Choose a photo' }));
    await advanceTimers();
    return app;
  }

  test('gives the decoder a PNG', async () => {
    await startImport();

    const bytes = Buffer.from(await getDecoderProps().getPngBase64(), 'base64');

    expect(bytes.toString('ascii', 1, 4)).toBe('PNG');
  });

  test('runs the decoder in react-native-webview, which can read the bundled wasm on iOS', async () => {
    await startImport();

    expect(getDecoderProps().dom).toEqual({ useExpoDOMWebView: false });
  });

  test('opens the result of an image that repeats one code', async () => {
    const { stores } = await startImport();

    await finishDecoding([FIRST_SYMBOL, FIRST_SYMBOL]);

    expect(screen).toHavePathname(`/result/${stores.scans.getState().scans[0].id}`);
  });

  test('saves only the chosen one of several codes', async () => {
    const { stores } = await startImport();
    await finishDecoding([FIRST_SYMBOL, SECOND_SYMBOL]);

    await userEvent.press(screen.getByRole('button', { name: /Second/ }));
    await advanceTimers();

    expect(listRawValues(stores)).toEqual(['Second']);
  });

  test('unmounts the decoder after decoding', async () => {
    await startImport();

    await finishDecoding([]);

    expect(screen.UNSAFE_queryByType(ImageDecoder)).toBeNull();
  });

  test('hides the spinner while "No code found" is shown', async () => {
    await startImport();

    await finishDecoding([]);

    expect(screen.queryByLabelText('Loading', { includeHiddenElements: true })).toBeNull();
  });

  test('shows a message after DECODING_TIMEOUT_MS', async () => {
    await startImport();

    await advanceTimers(DECODING_TIMEOUT_MS);

    expect(screen.getByText("Couldn't read the image")).toBeOnTheScreen();
  });

  test('shows a message when the decoder fails', async () => {
    await startImport();

    await act(() => getDecoderProps().onError('Out of memory'));

    expect(screen.getByText("Couldn't read the image")).toBeOnTheScreen();
  });

  test('shows no timeout message after the camera was closed', async () => {
    await startImport();

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTimers(DECODING_TIMEOUT_MS);

    expect(screen.queryByText("Couldn't read the image")).toBeNull();
  });
});

describe('re-analyze', () => {
  async function startReanalysis(fields) {
    const services = createFakeServices();
    const scan = await seedBarcodeScan(services, { rawValue: 'Previous', ...fields });
    const app = await renderApp({ url: `/result/${scan.id}`, services });
    await userEvent.press(screen.getByRole('button', { name: 'More actions' }));
    await userEvent.press(screen.getByRole('button', { name: /analyze/i }));
    await advanceTimers();
    return { ...app, scan };
  }

  test('replaces the result with the code in the saved image', async () => {
    const { stores } = await startReanalysis();

    await finishDecoding([FIRST_SYMBOL]);

    expect(listRawValues(stores)).toEqual(['First']);
  });

  test('keeps a custom title', async () => {
    const { stores, scan } = await startReanalysis({ title: 'Locker', hasCustomTitle: true });

    await finishDecoding([FIRST_SYMBOL]);

    expect(stores.scans.getScan(scan.id).title).toBe('Locker');
  });

  test('keeps the result when the saved image yields no code', async () => {
    const { stores } = await startReanalysis();

    await finishDecoding([]);

    expect(listRawValues(stores)).toEqual(['Previous']);
  });

  test('scans live for a scan without an image and returns to its result', async () => {
    const { services, stores, scan } = await startReanalysis({ imageUris: [] });

    await sendScanEvents(services, [{ type: 'qr', data: 'Live' }]);
    await advanceTimers(RETICLE_HOLD_MS);

    expect(listRawValues(stores)).toEqual(['Live']);
    expect(screen).toHavePathname(`/result/${scan.id}`);
  });
});
