import { deleteField } from 'firebase/firestore';
import { expectDenied } from './support/expectDenied.js';
import {
  EXPIRED_PREMIUM_USER,
  FREE_USER,
  NON_OWNERS,
  PREMIUM_USER,
  setUpRules,
  USER_PATH,
} from './support/setUpRules.js';

const { clients, seedDocument } = setUpRules('demo-rules-users');

const SERVER_ONLY_FIELDS = [
  ['authId', 'other'],
  ['email', 'other@kenlet.test'],
  ['isEmailVerified', true],
  ['plan', 'premium'],
  ['premiumUntil', Number.MAX_SAFE_INTEGER],
  ['dailyQuota', 200],
  ['usedToday', 0],
  ['quotaResetAt', 0],
  ['deletionState', 'done'],
  ['accountToken', 'other-token'],
  ['role', 'admin'],
];

async function getBackupEnabled() {
  const snapshot = await clients.owner.doc(USER_PATH).get();
  return snapshot.get('backupEnabled');
}

describe('users/{uid}', () => {
  test('the owner reads the record', async () => {
    await seedDocument(USER_PATH, FREE_USER);

    const snapshot = await clients.owner.doc(USER_PATH).get();

    expect(snapshot.data()).toEqual(FREE_USER);
  });

  test.each(NON_OWNERS)('%s cannot read the record', async (clientName) => {
    await seedDocument(USER_PATH, FREE_USER);

    await expectDenied(clients[clientName].doc(USER_PATH).get());
  });

  describe.each(['owner', ...NON_OWNERS])('%s', (clientName) => {
    test('cannot list users', async () => {
      await expectDenied(clients[clientName].collection('users').get());
    });

    test('cannot create the record', async () => {
      await expectDenied(clients[clientName].doc(USER_PATH).set({ backupEnabled: false }));
    });

    test('cannot delete the record', async () => {
      await seedDocument(USER_PATH, FREE_USER);

      await expectDenied(clients[clientName].doc(USER_PATH).delete());
    });
  });

  test.each(SERVER_ONLY_FIELDS)('the owner cannot write %s', async (fieldName, value) => {
    await seedDocument(USER_PATH, FREE_USER);

    await expectDenied(clients.owner.doc(USER_PATH).update({ [fieldName]: value }));
  });

  test('the owner cannot remove a server-only field', async () => {
    await seedDocument(USER_PATH, FREE_USER);

    await expectDenied(clients.owner.doc(USER_PATH).update({ usedToday: deleteField() }));
  });

  test('the owner cannot write a server-only field together with backupEnabled', async () => {
    await seedDocument(USER_PATH, PREMIUM_USER);

    await expectDenied(clients.owner.doc(USER_PATH).update({ backupEnabled: true, usedToday: 0 }));
  });
});

describe('users/{uid}.backupEnabled', () => {
  test('the verified owner with Premium sets it to true', async () => {
    await seedDocument(USER_PATH, PREMIUM_USER);

    await clients.owner.doc(USER_PATH).update({ backupEnabled: true });

    expect(await getBackupEnabled()).toBe(true);
  });

  test('the owner sets it to false without Premium or a verified address', async () => {
    await seedDocument(USER_PATH, { ...EXPIRED_PREMIUM_USER, backupEnabled: true });

    await clients.unverifiedOwner.doc(USER_PATH).update({ backupEnabled: false });

    expect(await getBackupEnabled()).toBe(false);
  });

  test.each([
    ['the free plan', FREE_USER],
    ['expired Premium', EXPIRED_PREMIUM_USER],
  ])('the owner with %s cannot set it to true', async (_description, userRecord) => {
    await seedDocument(USER_PATH, userRecord);

    await expectDenied(clients.owner.doc(USER_PATH).update({ backupEnabled: true }));
  });

  test.each(['unverifiedOwner', 'ownerWithoutEmail', ...NON_OWNERS])(
    '%s cannot set it to true',
    async (clientName) => {
      await seedDocument(USER_PATH, PREMIUM_USER);

      await expectDenied(clients[clientName].doc(USER_PATH).update({ backupEnabled: true }));
    },
  );

  test.each(NON_OWNERS)('%s cannot set it to false', async (clientName) => {
    await seedDocument(USER_PATH, { ...PREMIUM_USER, backupEnabled: true });

    await expectDenied(clients[clientName].doc(USER_PATH).update({ backupEnabled: false }));
  });

  test('the value must be a boolean', async () => {
    await seedDocument(USER_PATH, PREMIUM_USER);

    await expectDenied(clients.owner.doc(USER_PATH).update({ backupEnabled: 'true' }));
  });
});
