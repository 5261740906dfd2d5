import { getFileFormat, getItemFormat } from './file-format';
import { createCloudItem } from './viewer-item';

it.each([
  ['IMG_0001.HEIC', 'image'],
  ['report.v2.pdf', 'pdf'],
  ['Budget.xlsx', 'office'],
  ['README', 'text'],
  ['.gitignore', 'text'],
  ['page.html', 'code'],
  ['logo.svg', 'code'],
  ['backup.tar.gz', 'other'],
  ['a.constructor', 'other'],
])('shows %s as %s', (name, format) => {
  expect(getFileFormat(name)).toBe(format);
});

it('uses the category of a cloud file that has no extension', () => {
  expect(getItemFormat(createCloudItem({ name: 'Holiday', category: 'image' }))).toBe('image');
});
