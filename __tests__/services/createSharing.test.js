import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createSharing } from '../../services/createSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/Lease.pdf', mimeType: 'application/pdf' };

beforeEach(() => shareAsync.mockReset());

test('passes the MIME type that Android needs', async () => {
  await createSharing().shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'application/pdf' });
});

test("ignores Android's refusal of a second share", async () => {
  shareAsync.mockRejectedValue({ code: 'ERR_SHARING_IN_PROGRESS' });

  await expect(createSharing().shareFile(FILE)).resolves.toBeUndefined();
});

test('passes any other failure on', async () => {
  shareAsync.mockRejectedValue({ code: 'ERR_SHARING_FAILED' });

  await expect(createSharing().shareFile(FILE)).rejects.toEqual({ code: 'ERR_SHARING_FAILED' });
});

test('shares again while an earlier iOS share is still pending', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  const sharing = createSharing();
  sharing.shareFile(FILE);

  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('shares text as the message of the system sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createSharing().shareText('#D8432F');

  expect(Share.share).toHaveBeenCalledWith({ message: '#D8432F' });
});
