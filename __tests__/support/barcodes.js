import { act } from 'expo-router/testing-library';
import { createBarcodeScanFields } from '../../utils/barcode/createBarcodeScanFields';
import { advanceTimers } from './renderApp';
import { seedScan } from './seedScan';

/** Stores a barcode scan that has an image, before the app launches. */
export function seedBarcodeScan(services, { format = 'qr', rawValue, ...fields }) {
  return seedScan(services, { ...createBarcodeScanFields({ format, rawValue }), ...fields });
}

/** Sends expo-camera `events` before the next render, and lets the saves finish. */
export async function sendScanEvents(services, events) {
  act(() => events.forEach(services.camera.props.onBarcodeScanned));
  await advanceTimers();
}

export function listRawValues(stores) {
  return stores.scans.getState().scans.map((scan) => scan.result.rawValue);
}
