import type { BackupConditions } from '../../src/services/backup/backup-conditions';
import type { StatusInputs } from '../../src/services/backup/backup-status';

/** By default, every condition is met. */
function createConditions({ settings = {}, permission = {}, ...overrides } = {}): BackupConditions {
  return {
    settings: {
      isEnabled: true,
      isPaused: false,
      albumIds: ['camera-roll'],
      wifiOnly: true,
      chargingOnly: false,
      ...settings,
    },
    permission: { access: 'full', canAskAgain: false, canReadOriginals: true, ...permission },
    connectionType: 'wifi',
    isPluggedIn: true,
    ...overrides,
  };
}

/** By default, all ten items are verified. */
export function createStatusInputs({
  conditions = {},
  totals = {},
  ...overrides
} = {}): StatusInputs {
  return {
    conditions: createConditions(conditions),
    totals: {
      totalCount: 10,
      verifiedCount: 10,
      queuedCount: 0,
      overQuotaCount: 0,
      removedCount: 0,
      totalBytes: 1_000,
      verifiedBytes: 1_000,
      queuedBytes: 0,
      uploadedBytes: 0,
      albumCount: 1,
      ...totals,
    },
    scanState: 'finished',
    interruption: null,
    bytesPerSecond: null,
    revision: 0,
    ...overrides,
  };
}
