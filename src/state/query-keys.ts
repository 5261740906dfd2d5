/** The first element of every query key. Invalidating one refreshes all the queries under it. */
export const queryKeys = {
  account: ['account'],
  backup: ['backup'],
  cleanup: ['cleanup'],
  conversions: ['conversions'],
  device: ['device'],
  downloads: ['downloads'],
  files: ['files'],
  library: ['library'],
  photoSync: ['photo-sync'],
  plan: ['plan'],
  privateArea: ['private-area'],
  presence: ['presence'],
  revokedItems: ['revoked-items'],
  shares: ['shares'],
  timeline: ['timeline'],
  uploads: ['uploads'],
} as const;
