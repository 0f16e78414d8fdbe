import { expectDenied } from './support/expectDenied.js';
import { NON_OWNERS, OWNER_UID, setUpRules, USER_PATH } from './support/setUpRules.js';

const { clients, seedDocument } = setUpRules('demo-rules-server-records');

const CLIENT_NAMES = ['owner', ...NON_OWNERS];
const RECORD = { userId: OWNER_UID, status: 'refunded' };

const READS = [
  ['read', (collection) => collection.doc('record-1').get()],
  ['list', (collection) => collection.where('userId', '==', OWNER_UID).get()],
];
const WRITES = [
  ['create', (collection) => collection.doc('record-2').set(RECORD)],
  ['update', (collection) => collection.doc('record-1').update({ status: 'succeeded' })],
  ['delete', (collection) => collection.doc('record-1').delete()],
];

describe('purchases/{id}', () => {
  beforeEach(() => seedDocument('purchases/record-1', RECORD));

  test('the owner reads a purchase', async () => {
    const snapshot = await clients.owner.doc('purchases/record-1').get();

    expect(snapshot.data()).toEqual(RECORD);
  });

  test('the owner lists purchases by userId', async () => {
    const query = clients.owner.collection('purchases').where('userId', '==', OWNER_UID);

    expect((await query.get()).size).toBe(1);
  });

  test('the owner cannot list the purchases of all users', async () => {
    await expectDenied(clients.owner.collection('purchases').get());
  });

  test('noUser cannot read a purchase whose account was erased', async () => {
    await seedDocument('purchases/record-1', { ...RECORD, userId: null });

    await expectDenied(clients.noUser.doc('purchases/record-1').get());
  });

  describe.each(NON_OWNERS)('%s', (clientName) => {
    test.each(READS)('cannot %s', async (_operationName, runOperation) => {
      await expectDenied(runOperation(clients[clientName].collection('purchases')));
    });
  });

  describe.each(CLIENT_NAMES)('%s', (clientName) => {
    test.each(WRITES)('cannot %s', async (_operationName, runOperation) => {
      await expectDenied(runOperation(clients[clientName].collection('purchases')));
    });
  });
});

describe.each([
  `${USER_PATH}/quotaRequests`,
  `${USER_PATH}/rateLimits`,
  'rateLimits',
  'emailCodes',
  'deletionRequests',
  'unknownCollection',
])('%s/{id}', (collectionPath) => {
  beforeEach(() => seedDocument(`${collectionPath}/record-1`, RECORD));

  describe.each(CLIENT_NAMES)('%s', (clientName) => {
    test.each([...READS, ...WRITES])('cannot %s', async (_operationName, runOperation) => {
      await expectDenied(runOperation(clients[clientName].collection(collectionPath)));
    });
  });
});
