import { buildCloudFileName } from './cloud-file-name';

it.each([
  ['original', 'IMG_1.HEIC', 'IMG_1.HEIC'],
  ['live_video', 'IMG_1.MOV', 'IMG_1.MOV'],
  ['edited', 'FullSizeRender.jpg', 'IMG_1-edited.jpg'],
  ['adjustment', 'Adjustments.plist', 'IMG_1.plist'],
])('names the %s resource %s after its original', (role, fileName, expected) => {
  expect(buildCloudFileName('IMG_1.HEIC', { role, fileName })).toBe(expected);
});

it.each([
  ['a slash', '1/2.jpg', '1_2.jpg'],
  ['a control character', 'a\nb.jpg', 'a_b.jpg'],
  ['only dots', '..', '_'],
  ['no characters', '', '_'],
  ['more than 255 bytes', `${'🌅'.repeat(70)}.jpg`, `${'🌅'.repeat(62)}.jpg`],
])('repairs a name with %s', (_, fileName, expected) => {
  expect(buildCloudFileName(fileName, { role: 'original', fileName })).toBe(expected);
});
