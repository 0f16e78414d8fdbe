import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '../../services/createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createKeyValueStorage();

test('returns what was stored', async () => {
  await storage.setItem('scan:1', '{}');

  expect(await storage.multiGet(await storage.getAllKeys())).toEqual([['scan:1', '{}']]);
});

test("does not list Firebase's keys", async () => {
  await AsyncStorage.setItem('firebase:authUser:key:anonymous', '{}');

  expect(await storage.getAllKeys()).not.toContain('firebase:authUser:key:anonymous');
});

test.each([
  ['Android', 'database or disk is full (code 13 SQLITE_FULL)'],
  [
    'iOS in Spanish',
    'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "No hay espacio"',
  ],
])('rejects with STORAGE_FULL on %s', async (_platform, message) => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error(message));

  await expect(storage.setItem('scan:1', '{}')).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});

test('passes any other failure on', async () => {
  const error = new Error('Database Error');
  AsyncStorage.setItem.mockRejectedValueOnce(error);

  await expect(storage.setItem('scan:1', '{}')).rejects.toBe(error);
});
