import createClient from 'openapi-fetch';

import type { Mailbox } from './mailbox';
import { unwrapResponse } from '../../src/api/client';
import type { paths } from '../../src/api/schema';
import type { Session } from '../../src/services/session/session-storage';

export function createUniqueEmail(name = 'sam'): string {
  return `${name}.${crypto.randomUUID().slice(0, 6)}@example.com`;
}

/** Signs in as a user does, with the mailed code. The first sign-in creates the account. */
export async function createSession(
  { apiUrl, mailbox }: { apiUrl: string; mailbox: Mailbox },
  email: string,
): Promise<Session> {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    // Codes are limited per IP address, and each session simulates a different phone.
    headers: { 'X-Forwarded-For': `198.51.100.${Math.floor(Math.random() * 256)}` },
  });
  await mailbox.markAllRead(email);
  const { error } = await client.POST('/auth/codes', { body: { email } });
  if (error) throw new Error(`POST /auth/codes failed for ${email}: ${error.message}`);
  const code = await mailbox.waitForSignInCode(email);
  return unwrapResponse(client.POST('/auth/session', { body: { email, code } }));
}
