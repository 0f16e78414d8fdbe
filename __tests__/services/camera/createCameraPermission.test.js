import { Camera } from 'expo-camera';
import { createCameraPermission } from '../../../services/camera/createCameraPermission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test.each([
  [
    'before any request',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['once granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['after one iOS refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'after one Android refusal',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
])('getStatus %s', async (_name, response, expectedStatus) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createCameraPermission().getStatus()).toBe(expectedStatus);
});

test('request reports a refusal as denied even if Android can ask again', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createCameraPermission().request()).toBe('denied');
});
