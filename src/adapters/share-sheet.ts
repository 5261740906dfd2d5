import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../interfaces/share-sheet';

export function createShareSheet(): ShareSheet {
  return { shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }) };
}
