import { applyMutations, MATCHES_LISTING } from './apply-mutations';
import { createFileItem, createFolderItem } from '../../../test/factories/file-item';

const ROOT_LISTING = { type: 'folder', folderId: null, sortOrder: { sort: 'name', order: 'asc' } };

function listNames(items, mutations, listing = ROOT_LISTING) {
  const queuedAt = new Date().toISOString();
  const queuedMutations = mutations.map((mutation) => ({ ...mutation, queuedAt }));
  return applyMutations(items, queuedMutations, listing).map(({ name }) => name);
}

it('inserts a new folder before the files', () => {
  const mutation = { type: 'create_folder', items: [createFolderItem('Zoo')] };

  expect(listNames([createFileItem('a.txt')], [mutation])).toEqual(['Zoo', 'a.txt']);
});

it('lists a new folder once when the server already returns it', () => {
  const folder = createFolderItem('Zoo');

  expect(listNames([folder], [{ type: 'create_folder', items: [folder] }])).toEqual(['Zoo']);
});

it('puts a renamed file in natural order', () => {
  const items = ['2.txt', '10.txt', 'a.txt'].map((name) => createFileItem(name));
  const mutation = { type: 'rename', items: [items[2]], name: '3.txt' };

  expect(listNames(items, [mutation])).toEqual(['2.txt', '3.txt', '10.txt']);
});

it('removes a moved file from its folder', () => {
  const items = [createFileItem('a.txt')];

  expect(listNames(items, [{ type: 'move', items, parentId: 'letters' }])).toEqual([]);
});

it('shows a moved file in its destination under its latest name', () => {
  const items = [createFileItem('a.txt')];
  const mutations = [
    { type: 'rename', items, name: 'b.txt' },
    { type: 'move', items, parentId: 'letters' },
  ];

  expect(listNames([], mutations, { ...ROOT_LISTING, folderId: 'letters' })).toEqual(['b.txt']);
});

it('shows a file again when its deletion is undone', () => {
  const items = [createFileItem('a.txt')];
  const mutations = [
    { type: 'trash', items },
    { type: 'restore', items },
  ];

  expect(listNames(items, mutations)).toEqual(['a.txt']);
});

it("adds only the user's own deleted files to the trash", () => {
  const items = [createFileItem('own.txt'), createFileItem('shared.txt', { role: 'editor' })];

  expect(listNames([], [{ type: 'trash', items }], { type: 'trash' })).toEqual(['own.txt']);
});

it("keeps a renamed shared folder out of the recipient's root", () => {
  const items = [createFolderItem('Trip', { role: 'editor' })];

  expect(listNames([], [{ type: 'rename', items, name: 'Norway' }])).toEqual([]);
});

it('adds nothing to search results', () => {
  const mutation = { type: 'create_folder', items: [createFolderItem('Zoo')] };

  expect(listNames([], [mutation], MATCHES_LISTING)).toEqual([]);
});
