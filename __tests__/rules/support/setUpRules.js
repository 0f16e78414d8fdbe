import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { getPorts } from '../../../dev/backend/ports.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export const OWNER_UID = 'owner';
export const USER_PATH = `users/${OWNER_UID}`;
export const NON_OWNERS = ['otherUser', 'noUser'];

export const FREE_USER = {
  authId: OWNER_UID,
  email: 'owner@kenlet.test',
  plan: 'free',
  premiumUntil: null,
  dailyQuota: 10,
  usedToday: 3,
  quotaResetAt: Date.now() + DAY_MS,
  backupEnabled: false,
  deletionState: 'none',
  accountToken: '5d1c4f0e-7b0a-4c55-9a41-0f6d2f1b7c11',
};
export const PREMIUM_USER = { ...FREE_USER, plan: 'premium', premiumUntil: Date.now() + DAY_MS };
export const EXPIRED_PREMIUM_USER = { ...PREMIUM_USER, premiumUntil: Date.now() - DAY_MS };

/** Loads firestore.rules into a project that only this test file uses, emptied before each test. */
export function setUpRules(projectId) {
  const clients = {};
  let environment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = await readFile(new URL('../../../firestore.rules', import.meta.url), 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules, host: '127.0.0.1', port: getPorts().firestore },
    });
    const createClient = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();
    clients.owner = createClient(OWNER_UID, { email_verified: true });
    clients.unverifiedOwner = createClient(OWNER_UID, { email_verified: false });
    clients.ownerWithoutEmail = createClient(OWNER_UID, {});
    clients.otherUser = createClient('other', { email_verified: true });
    clients.noUser = environment.unauthenticatedContext().firestore();
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  function seedDocument(path, data) {
    return environment.withSecurityRulesDisabled((server) =>
      server.firestore().doc(path).set(data),
    );
  }

  return { clients, seedDocument };
}
