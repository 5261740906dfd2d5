import { getReservedBytes, getUsedBytes } from '../quota';
import { defineRoute } from '../router';

export const planRoutes = [
  defineRoute('get', '/plan', async ({ account }) => ({
    plan: account.user.plan,
    quotaBytes: account.user.quotaBytes,
    usedBytes: getUsedBytes(account),
    reservedBytes: getReservedBytes(account),
    subscription: null,
    premiumTiers: [],
  })),
];
