import { notificationAsync } from 'expo-haptics';
import { screen, userEvent } from 'expo-router/testing-library';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import errors from '../../../locales/en/errors.json';
import { RETICLE_HOLD_MS } from '../../../screens/camera/barcode/useLiveScan';
import { AppError } from '../../../utils/AppError';
import { ABSENCE_TIMEOUT_MS } from '../../../utils/barcode/createPresenceTracker';
import { listRawValues, sendScanEvents } from '../../support/barcodes';
import { advanceTimers, renderApp } from '../../support/renderApp';

jest.mock('expo-haptics');

const url = '/camera?mode=barcode';
const QR_EVENT = { type: 'qr', data: 'https://menu.example.com/table/14' };
const MISREAD_EVENT = { type: 'ean13', data: '9781999304171' };
const PRODUCT_EVENT = { type: 'ean13', data: '9521048733169' };

async function scanAndOpenResult(services, events) {
  await sendScanEvents(services, events);
  await advanceTimers(RETICLE_HOLD_MS);
}

describe('single scan', () => {
  test('saves one scan for repeated frames and further codes', async () => {
    const { services, stores } = await renderApp({ url });

    await scanAndOpenResult(services, [QR_EVENT, QR_EVENT, { type: 'qr', data: 'Other' }]);

    expect(listRawValues(stores)).toEqual([QR_EVENT.data]);
  });

  test('gives one haptic', async () => {
    const { services } = await renderApp({ url });
    notificationAsync.mockClear();

    await scanAndOpenResult(services, [QR_EVENT, QR_EVENT]);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('field report 1: an Android event gives the full contact', async () => {
    const { services } = await renderApp({ url });
    const raw = 'BEGIN:VCARD\nFN:Tessa Marlow\nTEL:+12025550114\nEND:VCARD';

    await scanAndOpenResult(services, [{ type: 'qr', data: 'Tessa Marlow', raw }]);

    expect(screen.getByText('+12025550114')).toBeOnTheScreen();
  });

  test('field report 7: frames reading A, B, B save only B and show its digits', async () => {
    const { services, stores } = await renderApp({ url });

    await scanAndOpenResult(services, [MISREAD_EVENT, PRODUCT_EVENT, PRODUCT_EVENT]);

    expect(listRawValues(stores)).toEqual([PRODUCT_EVENT.data]);
    expect(screen.getByRole('heading', { name: PRODUCT_EVENT.data })).toBeOnTheScreen();
  });

  test('scans the next code after a failed save', async () => {
    const { services, stores } = await renderApp({ url });
    jest
      .spyOn(services.keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new AppError(ErrorCode.STORAGE_FULL));
    await sendScanEvents(services, [QR_EVENT]);
    expect(screen.getByText(errors.STORAGE_FULL)).toBeOnTheScreen();

    await sendScanEvents(services, [PRODUCT_EVENT, PRODUCT_EVENT]);

    expect(listRawValues(stores)).toEqual([PRODUCT_EVENT.data]);
  });

  test('ignores the camera while the gallery picker is open', async () => {
    const { services, stores } = await renderApp({ url });
    services.imagePicker.pickImages.mockReturnValue(new Promise(() => {}));
    await userEvent.press(screen.getByRole('button', { name: 'Choose a photo' }));

    await sendScanEvents(services, [QR_EVENT]);

    expect(listRawValues(stores)).toEqual([]);
  });
});

describe('continuous scan', () => {
  async function startContinuousScan() {
    const app = await renderApp({ url });
    await userEvent.press(screen.getByRole('switch', { name: 'Continuous scan' }));
    return app;
  }

  test('stays on the camera', async () => {
    const { services } = await startContinuousScan();

    await scanAndOpenResult(services, [QR_EVENT]);

    expect(screen).toHavePathname('/camera');
  });

  test('counts a code once while it stays in view', async () => {
    const { services } = await startContinuousScan();

    await sendScanEvents(services, [QR_EVENT, QR_EVENT, QR_EVENT]);

    expect(screen.getByText('1 code · 1 scan')).toBeOnTheScreen();
  });

  test('counts a code again when it returns to the view', async () => {
    const { services } = await startContinuousScan();
    await sendScanEvents(services, [QR_EVENT]);

    services.clock.advanceTime(ABSENCE_TIMEOUT_MS);
    await sendScanEvents(services, [QR_EVENT]);

    expect(screen.getByText('1 code · 2 scans')).toBeOnTheScreen();
  });

  test('field report 9: the scan after a stray percent sign works', async () => {
    const { services } = await startContinuousScan();
    const smsEvent = { type: 'qr', data: 'sms:+12025550112?body=Send 20% voucher' };

    await sendScanEvents(services, [smsEvent, QR_EVENT]);

    expect(screen.getByText('2 codes · 2 scans')).toBeOnTheScreen();
  });

  test('keeps the setting and the counts after a restart', async () => {
    const { services } = await startContinuousScan();
    await sendScanEvents(services, [QR_EVENT]);
    screen.unmount();

    await renderApp({ url, services });

    expect(screen.getByText('1 code · 1 scan')).toBeOnTheScreen();
  });
});
