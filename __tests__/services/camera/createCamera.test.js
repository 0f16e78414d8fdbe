import { render, screen } from '@testing-library/react-native';
import { createCamera } from '../../../services/camera/createCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const Camera = createCamera({ files: {} });

function renderCameraView(props) {
  render(<Camera purpose="photo" {...props} />);
  return screen.root.props;
}

test.each([
  ['photo', { flash: 'on', enableTorch: false }],
  ['barcode', { flash: 'off', enableTorch: true }],
  ['color', { flash: 'off', enableTorch: true }],
])('the light of the purpose %s is %j', (purpose, expectedProps) => {
  expect(renderCameraView({ purpose, isLightOn: true })).toMatchObject(expectedProps);
});

test.each([
  ['photo', undefined],
  ['color', '640x480'],
])('the pictureSize of the purpose %s is %s', (purpose, expectedSize) => {
  expect(renderCameraView({ purpose }).pictureSize).toBe(expectedSize);
});

test('lists all thirteen symbologies at mount, before anything scans', () => {
  expect(new Set(renderCameraView().barcodeScannerSettings.barcodeTypes).size).toBe(13);
});

test("keeps the scanner settings identical, since a change restarts Android's camera", () => {
  const { barcodeScannerSettings } = renderCameraView();

  screen.rerender(<Camera purpose="barcode" />);

  expect(screen.root.props.barcodeScannerSettings).toBe(barcodeScannerSettings);
});

test('reports a mount error as CAPTURE_FAILED', () => {
  const onError = jest.fn();

  renderCameraView({ onError }).onMountError({ message: 'Camera component could not be rendered' });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'CAPTURE_FAILED' }));
});
