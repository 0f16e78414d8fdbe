import { expectDenied } from './support/expectDenied.js';
import {
  EXPIRED_PREMIUM_USER,
  FREE_USER,
  NON_OWNERS,
  PREMIUM_USER,
  setUpRules,
  USER_PATH,
} from './support/setUpRules.js';

const { clients, seedDocument } = setUpRules('demo-rules-backups');

const BACKUPS_PATH = `${USER_PATH}/backups`;
const BACKUP_PATH = `${BACKUPS_PATH}/scan-1`;
const FIRST_REVISION = { revision: 1, fileNames: ['scan.json'], isDeleted: false };
const SECOND_REVISION = { ...FIRST_REVISION, revision: 2 };
const TOMBSTONE = { revision: 2, fileNames: [], isDeleted: true };

async function seedFirstRevision(userRecord) {
  await seedDocument(USER_PATH, userRecord);
  await seedDocument(BACKUP_PATH, FIRST_REVISION);
}

async function listBackups() {
  const snapshot = await clients.owner.collection(BACKUPS_PATH).get();
  return snapshot.docs.map((document) => document.data());
}

describe('users/{uid}/backups/{id}', () => {
  test('the owner with Premium creates revision 1', async () => {
    await seedDocument(USER_PATH, PREMIUM_USER);

    await clients.owner.doc(BACKUP_PATH).set(FIRST_REVISION);

    expect(await listBackups()).toEqual([FIRST_REVISION]);
  });

  test('the owner with Premium writes the next revision', async () => {
    await seedFirstRevision(PREMIUM_USER);

    await clients.owner.doc(BACKUP_PATH).set(SECOND_REVISION);

    expect(await listBackups()).toEqual([SECOND_REVISION]);
  });

  test('the owner lists backups after Premium has expired', async () => {
    await seedFirstRevision(EXPIRED_PREMIUM_USER);

    expect(await listBackups()).toEqual([FIRST_REVISION]);
  });

  test('the owner writes a tombstone after Premium has expired', async () => {
    await seedFirstRevision(EXPIRED_PREMIUM_USER);

    await clients.owner.doc(BACKUP_PATH).set(TOMBSTONE);

    expect(await listBackups()).toEqual([TOMBSTONE]);
  });

  describe.each([
    ['the free plan', FREE_USER],
    ['expired Premium', EXPIRED_PREMIUM_USER],
  ])('the owner with %s', (_description, userRecord) => {
    test('cannot create a backup', async () => {
      await seedDocument(USER_PATH, userRecord);

      await expectDenied(clients.owner.doc(BACKUP_PATH).set(FIRST_REVISION));
    });

    test('cannot write the next revision', async () => {
      await seedFirstRevision(userRecord);

      await expectDenied(clients.owner.doc(BACKUP_PATH).set(SECOND_REVISION));
    });
  });

  test.each([
    ['a repeated revision', FIRST_REVISION],
    ['a skipped revision', { ...FIRST_REVISION, revision: 3 }],
    ['a tombstone with a repeated revision', { ...TOMBSTONE, revision: 1 }],
    ['a tombstone that lists files', { ...SECOND_REVISION, isDeleted: true }],
    ['an unknown field', { ...SECOND_REVISION, text: 'scanned text' }],
    ['a missing field', { revision: 2, isDeleted: false }],
    ['fileNames that is no list', { ...SECOND_REVISION, fileNames: 'scan.json' }],
    ['501 file names', { ...SECOND_REVISION, fileNames: Array(501).fill('page.jpg') }],
  ])('the owner cannot write %s', async (_description, backup) => {
    await seedFirstRevision(PREMIUM_USER);

    await expectDenied(clients.owner.doc(BACKUP_PATH).set(backup));
  });

  test('the owner cannot delete a record instead of writing a tombstone', async () => {
    await seedFirstRevision(PREMIUM_USER);

    await expectDenied(clients.owner.doc(BACKUP_PATH).delete());
  });

  test('an erased user cannot write a tombstone', async () => {
    await expectDenied(clients.owner.doc(BACKUP_PATH).set({ ...TOMBSTONE, revision: 1 }));
  });

  describe.each(NON_OWNERS)('%s', (clientName) => {
    test.each([
      ['read a backup', (client) => client.doc(BACKUP_PATH).get()],
      ['list backups', (client) => client.collection(BACKUPS_PATH).get()],
      ['query the collection group', (client) => client.collectionGroup('backups').get()],
      ['create a backup', (client) => client.doc(`${BACKUPS_PATH}/scan-2`).set(FIRST_REVISION)],
      ['write the next revision', (client) => client.doc(BACKUP_PATH).set(SECOND_REVISION)],
      ['write a tombstone', (client) => client.doc(BACKUP_PATH).set(TOMBSTONE)],
      ['delete a backup', (client) => client.doc(BACKUP_PATH).delete()],
    ])('cannot %s', async (_description, runOperation) => {
      await seedFirstRevision(PREMIUM_USER);

      await expectDenied(runOperation(clients[clientName]));
    });
  });
});
