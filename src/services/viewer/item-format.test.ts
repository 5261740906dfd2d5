import { getItemFormat } from './item-format';
import { createCloudItem } from './viewer-item';

it('uses the category of a cloud file that has no extension', () => {
  expect(getItemFormat(createCloudItem({ name: 'Holiday', category: 'image' }))).toBe('image');
});
