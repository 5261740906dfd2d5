import { defineRoute } from '../router';

export const accountRoutes = [
  defineRoute('delete', '/account', async ({ state, account }) => {
    state.accountsByEmail.delete(account.user.email);
  }),
];
