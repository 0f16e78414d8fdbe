import { getDocumentAsync } from 'expo-document-picker';
import { createFilePicker } from '../../services/createFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test.each([
  [
    'the URI of the picked file',
    { canceled: false, assets: [{ uri: 'file:///a.zip' }] },
    'file:///a.zip',
  ],
  ['null when cancelled', { canceled: true, assets: null }, null],
])('pickFile returns %s', async (_name, result, expectedUri) => {
  getDocumentAsync.mockResolvedValue(result);

  expect(await createFilePicker().pickFile({ mimeTypes: ['application/zip'] })).toBe(expectedUri);
});
