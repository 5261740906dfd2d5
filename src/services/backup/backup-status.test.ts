import { deriveBackupStatus } from './backup-status';
import { createStatusInputs } from '../../../test/factories/backup-status';

const ONE_QUEUED = { verifiedCount: 9, queuedCount: 1 };

it.each([
  ['everything is verified', 'complete', {}],
  [
    'everything is verified and the phone is offline',
    'complete',
    { conditions: { connectionType: 'offline' } },
  ],
  [
    'backup is off',
    'off',
    { conditions: { settings: { isEnabled: false } }, totals: { totalCount: 0, verifiedCount: 0 } },
  ],
  ['no scan has run since launch', 'scanning', { scanState: 'pending' }],
  ['an item is queued', 'running', { totals: ONE_QUEUED }],
  ['an item failed', 'incomplete', { totals: { verifiedCount: 9 } }],
  ['access is limited', 'limited', { conditions: { permission: { access: 'limited' } } }],
])('when %s, the state is %s', (_, state, inputs) => {
  expect(deriveBackupStatus(createStatusInputs(inputs))).toMatchObject({
    state,
    pauseReason: null,
  });
});

it.each([
  ['access is denied', 'permission', { conditions: { permission: { access: 'denied' } } }],
  [
    'the user paused while offline',
    'user',
    { conditions: { settings: { isPaused: true }, connectionType: 'offline' } },
  ],
  ['no selected album exists', 'no_albums', { totals: { albumCount: 0 } }],
  ['the scan failed', 'error', { scanState: 'failed' }],
  ['only oversized items remain', 'quota', { totals: { verifiedCount: 9, overQuotaCount: 1 } }],
  [
    'the server did not answer',
    'server_unreachable',
    { totals: ONE_QUEUED, interruption: 'server_unreachable' },
  ],
  [
    'the phone went offline after that',
    'offline',
    {
      totals: ONE_QUEUED,
      interruption: 'server_unreachable',
      conditions: { connectionType: 'offline' },
    },
  ],
])('when %s, the pause reason is %s', (_, pauseReason, inputs) => {
  expect(deriveBackupStatus(createStatusInputs(inputs))).toMatchObject({
    state: 'paused',
    pauseReason,
  });
});

describe('progress', () => {
  const totals = { ...ONE_QUEUED, verifiedBytes: 400, queuedBytes: 600, uploadedBytes: 100 };

  it('counts the acknowledged parts of unfinished uploads', () => {
    const status = deriveBackupStatus(createStatusInputs({ totals }));

    expect(status).toMatchObject({ progress: 0.5, remainingBytes: 500 });
  });

  it('estimates the remaining time from the throughput', () => {
    const status = deriveBackupStatus(createStatusInputs({ totals, bytesPerSecond: 50 }));

    expect(status.remainingSeconds).toBe(10);
  });

  it('gives no estimate while paused', () => {
    const conditions = { connectionType: 'cellular' };

    const status = deriveBackupStatus(
      createStatusInputs({ totals, conditions, bytesPerSecond: 50 }),
    );

    expect(status.remainingSeconds).toBeNull();
  });
});
