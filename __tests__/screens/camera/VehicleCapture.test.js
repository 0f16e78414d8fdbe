import { act, screen } from 'expo-router/testing-library';
import ImageDecoder from '../../../screens/camera/barcode/decoder/ImageDecoder';
import { VIN_DECODING_TIMEOUT_MS } from '../../../screens/camera/vehicle/useVinImport';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { createPhotoUri } from '../../support/seedScan';
import { pressButton } from '../../support/userActions';

jest.mock('../../../screens/camera/barcode/decoder/ImageDecoder', () => jest.fn(() => null));

const VIN = '1HGCM82633A004352';
const CAMERA_URL = '/camera?mode=vehicle';

/** A linear code counts once two consecutive frames agree. */
async function scanBarcode({ camera }, data) {
  const { onBarcodeScanned } = camera.props;
  act(() => onBarcodeScanned({ type: 'code39', data }));
  act(() => onBarcodeScanned({ type: 'code39', data }));
  await advanceTimers();
}

test('opens the VIN field without a photo', async () => {
  await renderApp({ url: CAMERA_URL });

  await pressButton('Enter a VIN');

  expect(screen).toHavePathname('/vin');
});

test('opens the VIN field when camera permission is denied', async () => {
  const services = createFakeServices();
  services.cameraPermission.getStatus.mockResolvedValue('denied');
  await renderApp({ url: CAMERA_URL, services });

  await pressButton('Enter a VIN');

  expect(screen).toHavePathname('/vin');
});

test('fills the VIN field from a door label with an import marker', async () => {
  const { services } = await renderApp({ url: CAMERA_URL });

  await scanBarcode(services, `I${VIN}`);

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
});

test('ignores a barcode that is not a VIN', async () => {
  const { services } = await renderApp({ url: CAMERA_URL });

  await scanBarcode(services, 'PART-12345');

  expect(screen).toHavePathname('/camera');
});

describe('gallery import', () => {
  /** Returns the decoder's props, through which a test ends the decoding. */
  async function startImport() {
    const { services } = await renderApp({ url: CAMERA_URL });
    services.imagePicker.pickImages.mockResolvedValue([createPhotoUri(services)]);
    await pressButton('Choose a photo');
    return { services, decoder: screen.UNSAFE_getByType(ImageDecoder).props };
  }

  test('fills the VIN field from a barcode in the image', async () => {
    const { decoder } = await startImport();

    await act(() => decoder.onDecode([{ typeName: 'Code39', text: VIN }]));
    await advanceTimers();

    expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
  });

  test('analyzes an image whose barcode is not a VIN', async () => {
    const { services, decoder } = await startImport();

    await act(() => decoder.onDecode([{ typeName: 'Code39', text: 'PART-12345' }]));
    await advanceTimers();

    expect(services.backend.analyze).toHaveBeenCalledTimes(1);
  });

  test('analyzes an image on which the decoder hangs after VIN_DECODING_TIMEOUT_MS', async () => {
    const { services } = await startImport();

    await advanceTimers(VIN_DECODING_TIMEOUT_MS);

    expect(services.backend.analyze).toHaveBeenCalledTimes(1);
  });

  test('analyzes an image on which the decoder fails', async () => {
    const { services, decoder } = await startImport();

    await act(() => decoder.onError('out of memory'));
    await advanceTimers();

    expect(services.backend.analyze).toHaveBeenCalledTimes(1);
  });
});
