import { FREE_DAILY_ANALYSIS_COUNT } from '../functions/shared/limits.js';

const password = 'kenlet-dev-password';

/** Accounts that the dev backend seeds at every start. Their addresses are verified. */
export const testLogins = [
  { label: 'Free', email: 'free@kenlet.test', password, plan: 'free', usedToday: 0 },
  {
    label: 'Quota used up',
    email: 'limit@kenlet.test',
    password,
    plan: 'free',
    usedToday: FREE_DAILY_ANALYSIS_COUNT,
  },
  { label: 'Premium', email: 'premium@kenlet.test', password, plan: 'premium', usedToday: 0 },
];
