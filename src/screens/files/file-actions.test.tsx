import { screen, waitFor } from '@testing-library/react-native';

import { chooseItemAction, listShownNames, openFiles, renameItem } from '../../../test/file-steps';
import { fillField, pressControl } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

const addFile = (name, fields = {}) => phone.server.addFile(TEST_EMAIL, { name, ...fields });
const addFolder = (name, fields = {}) => phone.server.addFolder(TEST_EMAIL, { name, ...fields });

it('creates a folder', async () => {
  await openFiles(phone);

  await pressControl('Add');
  await pressControl('New folder');
  await fillField('Name', '  Taxes ');
  await pressControl('Create');

  await waitFor(() => expect(listShownNames()).toEqual(['Taxes']));
});

it('explains a name conflict across case and normalization form', async () => {
  addFolder('Café'.normalize('NFC'));
  addFolder('Menus');
  await openFiles(phone);

  await renameItem('Menus', 'café'.normalize('NFD'));

  expect(await screen.findByText('Something with that name is already here.')).toBeOnTheScreen();
});

it('allows a rename that changes only the case', async () => {
  const file = addFile('lease.txt');
  await openFiles(phone);

  await renameItem('lease.txt', 'Lease.txt');

  await waitFor(() => expect(file.name).toBe('Lease.txt'));
});

it('keeps the extension of a file that is renamed without one', async () => {
  const file = addFile('Scan.pdf');
  await openFiles(phone);

  await renameItem('Scan.pdf', 'Lease');

  await waitFor(() => expect(file.name).toBe('Lease.pdf'));
});

it('moves a selection into the picked folder', async () => {
  const { id: parentId } = addFolder('Taxes');
  const files = [addFile('a.txt'), addFile('b.txt')];
  await openFiles(phone);
  await pressControl('Select');
  await pressControl('a.txt', 'checkbox');
  await pressControl('b.txt', 'checkbox');

  await pressControl('Move');
  await pressControl('Open Taxes');
  await pressControl('Move here');

  await waitFor(() => expect(files).toMatchObject([{ parentId }, { parentId }]));
});

it('does not offer a folder as its own destination', async () => {
  addFolder('Taxes');
  await openFiles(phone);

  await chooseItemAction('Taxes', 'Move');

  expect(await screen.findByRole('button', { name: 'Open Taxes' })).toBeDisabled();
});

it('includes the pages that have not loaded in Select all', async () => {
  for (let index = 0; index < 250; index++) addFolder(`Folder ${index}`);
  await openFiles(phone);
  await pressControl('Select');

  await pressControl('Select all');

  expect(await screen.findByText('250 selected')).toBeOnTheScreen();
});

it('restores a deleted file on Undo', async () => {
  const file = addFile('a.txt');
  await openFiles(phone);
  await chooseItemAction('a.txt', 'Delete');
  await waitFor(() => expect(file.trashedAt).not.toBeNull());

  await pressControl('Undo');

  await waitFor(() => expect(file.trashedAt).toBeNull());
  expect(await screen.findByText('a.txt')).toBeOnTheScreen();
});

it('warns before deleting the last copy of a photo', async () => {
  const photo = addFile('a.jpg', { sha256: 'a'.repeat(64) });
  await openFiles(phone);

  await chooseItemAction('a.jpg', 'Delete');

  expect(await screen.findByText(/may be your last copy/)).toBeOnTheScreen();
  expect(photo.trashedAt).toBeNull();
});

it('shows the location of a file in its info', async () => {
  addFile('a.txt', { parentId: addFolder('Taxes').id });
  await openFiles(phone);
  await pressControl('Taxes');

  await chooseItemAction('a.txt', 'Info');

  expect(await screen.findByText('Files › Taxes')).toBeOnTheScreen();
});

it.each([
  ['viewer', ['Info']],
  ['editor', ['Rename', 'Info']],
])('offers the %s of a shared folder only %j', async (role, expectedLabels) => {
  addFolder('Trip', { role, canEditParent: false });
  await openFiles(phone);

  await pressControl('More for Trip');

  const buttons = await screen.findAllByLabelText(/^(Rename|Move|Info|Delete)$/);
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

it('has no add button in a folder that the user may only view', async () => {
  addFolder('Trip', { role: 'viewer', canEditParent: false });
  await openFiles(phone);

  await pressControl('Trip');

  await screen.findByText('This folder is empty');
  expect(screen.queryByRole('button', { name: /^(Add|Upload)$/ })).toBeNull();
});
