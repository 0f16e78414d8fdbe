import { findAuthUser } from '../../functions/auth/findAuthUser.js';
import { getAdminAuth } from '../../functions/firebaseAdmin.js';
import { verifyPurchase } from '../../functions/purchases/verifyPurchase.js';
import { updateUser } from '../../functions/users/updateUser.js';
import { completeDeletionRequests } from './completeDeletionRequests.js';
import { LOOPBACK_HOST } from './ports.js';

/** Returns `seedLogin(login)`, which creates a verified account or renews its plan and count. */
export function createLoginSeeder({ services, appStore }) {
  async function getOrCreateAuthUser({ email, password }) {
    const user = await findAuthUser({ email });
    if (user && !user.disabled) {
      return user;
    }
    if (user) {
      await completeDeletionRequests(services, user.uid);
    }
    return getAdminAuth().createUser({ email, password, emailVerified: true });
  }

  return async function seedLogin({ email, password, plan, usedToday }) {
    const { uid } = await getOrCreateAuthUser({ email, password });
    const caller = { uid, email, isEmailVerified: true, isAnonymous: false };
    const call = { services, caller, data: {}, ipAddress: LOOPBACK_HOST };

    const { accountToken } = await updateUser(call, ({ user }) => ({
      usedToday: Math.max(user.usedToday, usedToday),
    }));
    if (plan === 'premium') {
      const receipt = await appStore.createReceipt({ appAccountToken: accountToken });
      await verifyPurchase({ ...call, data: { receipt } });
    }
    return { email, password, uid };
  };
}
