import { randomInt, randomUUID } from 'node:crypto';

import { ApiError } from '../../../src/api/errors';
import type { Schemas } from '../../../src/api/types';
import { getUsedBytes } from '../quota';
import { defineRoute, getBearerToken } from '../router';
import { normalizeEmail, type ServerState } from '../state';

export const authRoutes = [
  defineRoute('post', '/auth/codes', async ({ state, body }) => {
    state.signInCodesByEmail.set(normalizeEmail(body.email), String(randomInt(100_000, 1_000_000)));
  }),

  defineRoute('post', '/auth/session', async ({ state, body }) => {
    const email = normalizeEmail(body.email);
    const expectedCode = state.signInCodesByEmail.get(email);
    if (!expectedCode) throw new ApiError(422, 'code_expired', 'email has no unused code');
    if (body.code !== expectedCode) throw new ApiError(422, 'invalid_code', 'code does not match');
    state.signInCodesByEmail.delete(email);
    return createSession(state, email);
  }),

  defineRoute('delete', '/auth/session', async ({ state, request }) => {
    state.accountsByToken.delete(getBearerToken(request));
  }),
];

export function createSession(state: ServerState, email: string): Schemas['SignInResponse'] {
  const account = state.ensureAccount(email);
  const token = randomUUID();
  state.accountsByToken.set(token, account);
  return { token, user: { ...account.user, usedBytes: getUsedBytes(account) } };
}
