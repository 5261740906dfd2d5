import { getFileFormat } from './file-format';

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
