import { keepExtension } from './keep-extension';

it.each([
  ['Scan.pdf', 'Lease', 'Lease.pdf'],
  ['IMG_0042.HEIC', 'Summit', 'Summit.HEIC'],
  ['Scan.pdf', 'Lease 1.2', 'Lease 1.2.pdf'],
  ['Scan.pdf', 'Scan.jpg', 'Scan.jpg'],
  ['Backup.zip', 'Backup.7z', 'Backup.7z'],
  ['README', 'Notes', 'Notes'],
  ['.profile', 'Notes', 'Notes'],
])('renames %j typed as %j to %j', (previousName, name, expectedName) => {
  expect(keepExtension(name, previousName)).toBe(expectedName);
});
