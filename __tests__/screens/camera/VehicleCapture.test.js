import { act, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../support/createFakeServices';
import { pressButton } from '../../support/userActions';
import { advanceTimers, renderApp } from '../../support/renderApp';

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
