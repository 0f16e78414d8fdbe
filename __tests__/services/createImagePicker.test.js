import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createImagePicker } from '../../services/createImagePicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const imagePicker = createImagePicker();
const THREE_IMAGES = { canceled: false, assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] };

beforeEach(() => launchImageLibraryAsync.mockReset().mockResolvedValue(THREE_IMAGES));

test('asks iOS for compatible images in the order of selection', async () => {
  await imagePicker.pickImages({ limit: 3 });

  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    preferredAssetRepresentationMode: 'compatible',
    orderedSelection: true,
    selectionLimit: 3,
  });
});

test('returns at most `limit` images from a picker that ignores the limit', async () => {
  expect(await imagePicker.pickImages({ limit: 2 })).toEqual(['a', 'b']);
});

test('opens no picker for a limit of 0, which would be unlimited', async () => {
  await imagePicker.pickImages({ limit: 0 });

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('returns no image when cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImages({ limit: 1 })).toEqual([]);
});

test('rejects with IMAGE_UNREADABLE when iOS cannot load the image', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

  await expect(imagePicker.pickImages({ limit: 1 })).rejects.toMatchObject({
    code: 'IMAGE_UNREADABLE',
  });
});

test.each([
  ["Android's pending result", THREE_IMAGES, ['a', 'b', 'c']],
  ["Android's pending error", { code: 'ERR', message: 'Failed' }, []],
  ['iOS', null, []],
])('getPendingImages for %s', async (_name, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await imagePicker.getPendingImages()).toEqual(expectedUris);
});
