import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';

const FREE_QUOTA_BYTES = 2_000_000_000;

export type Item = Schemas['FileItemResponse'];

export interface Upload {
  id: string;
  metadata: Schemas['UploadRequest'];
  parts: Map<number, Buffer>;
  /** Null until the upload is completed. */
  result: Schemas['UploadResultResponse'] | null;
}

export interface Account {
  user: Omit<Schemas['UserResponse'], 'usedBytes'>;
  items: Map<string, Item>;
  /** The change feed. A cursor is an index into it. */
  changes: Schemas['Change'][];
  uploads: Map<string, Upload>;
  shares: Map<string, Schemas['ShareResponse']>;
  assetsByKey: Map<string, Schemas['AssetRegistration']>;
  /** States that no item implies, such as `deleted`. Uploading the hash again clears its entry. */
  hashStates: Map<string, Schemas['HashState']>;
}

export class ServerState {
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsByToken = new Map<string, Account>();
  readonly signInCodesByEmail = new Map<string, string>();

  ensureAccount(typedEmail: string): Account {
    const email = normalizeEmail(typedEmail);
    const account = this.accountsByEmail.get(email) ?? createAccount(email);
    this.accountsByEmail.set(email, account);
    return account;
  }
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function createAccount(email: string): Account {
  const createdAt = new Date().toISOString();
  return {
    user: { id: randomUUID(), email, plan: 'free', quotaBytes: FREE_QUOTA_BYTES, createdAt },
    items: new Map(),
    changes: [],
    uploads: new Map(),
    shares: new Map(),
    assetsByKey: new Map(),
    hashStates: new Map(),
  };
}
