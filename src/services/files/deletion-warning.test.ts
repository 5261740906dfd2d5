import { getDeletionWarning } from './deletion-warning';
import { createFileItem, createFolderItem } from '../../../test/factories/file-item';

it.each([
  [null, createFileItem('a.txt'), 0],
  ['last_copy', createFileItem('a.jpg'), 1],
  ['folder', createFolderItem('Trip'), 0],
  ['shared', createFileItem('a.txt', { isShared: true }), 0],
  ['other_owner', createFileItem('a.jpg', { role: 'editor' }), 1],
])('returns %s', (expectedWarning, item, lastCopyCount) => {
  expect(getDeletionWarning([item], lastCopyCount)).toBe(expectedWarning);
});
