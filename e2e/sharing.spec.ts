import { chooseItemAction, getButton, getItem, openFiles, renameItem } from './support/file-steps';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/phone-driver';
import { openShared, replaceContent, sendInvitation, shareItem } from './support/sharing-steps';
import { getDocument } from './support/viewer-steps';
import { QUERY_CACHE_KEY } from '../src/services/account-storage';

/** Returns the persisted listings and the URIs of all local files as one string. */
function readLocalCaches(phone: PhoneDriver) {
  return phone.evaluate(async ({ adapters, services }, key) => {
    const listings = await services.session.getAccount().storage.getItem(key);
    return [listings, ...adapters.fileSystem.listFileUris()].join('\n');
  }, QUERY_CACHE_KEY);
}

test('acceptance 8: a viewer can rename once the owner approves their request', async ({
  account: owner,
  signedInPhone: { page: ownerPage },
  createAccount,
  openPhone,
}) => {
  await owner.createFolder('Trip');
  const member = await createAccount('sam');
  const { page: memberPage } = await openPhone(member);
  await openShared(memberPage);

  await test.step('the owner shares the folder with a viewer', async () => {
    await openFiles(ownerPage);
    await chooseItemAction(ownerPage, 'Trip', 'Share');
    await sendInvitation(ownerPage, ` ${member.email.toUpperCase()} `);
    await expect(getItem(memberPage, 'Trip')).toContainText('Can view');
    await getButton(ownerPage, 'Close').click();
  });

  await test.step('the viewer cannot rename it, and requests edit access', async () => {
    await getButton(memberPage, 'More for Trip').click();
    await expect(getButton(memberPage, 'Request edit')).toBeVisible();
    await expect(getButton(memberPage, 'Rename')).toBeHidden();
    await getButton(memberPage, 'Request edit').click();
  });

  await test.step('the owner approves, and the member renames it', async () => {
    await ownerPage.getByRole('tab', { name: 'Shared, 1 waiting' }).click();
    await getButton(ownerPage, `Approve ${member.email}`).click();
    await expect(getItem(memberPage, 'Trip')).toContainText('Can edit');
    await renameItem(memberPage, 'Trip', 'Norway');
  });

  await test.step('Activity logs the approval and the rename', async () => {
    await ownerPage.getByRole('radio', { name: 'Shared by me' }).click();
    await chooseItemAction(ownerPage, 'Norway', 'Share');
    await ownerPage.getByRole('radio', { name: 'Activity' }).click();
    await expect(ownerPage.getByText(`You let ${member.email} edit “Trip”`)).toBeVisible();
    await expect(ownerPage.getByText(`${member.email} renamed “Trip” to “Norway”`)).toBeVisible();
  });
});

test('a removed member’s phone drops its listings and downloads', async ({
  account: member,
  signedInPhone: phone,
  page,
  createAccount,
}) => {
  const owner = await createAccount('sam');
  const folder = await owner.createFolder('Trip');
  await owner.uploadFile('Itinerary.txt', 'Bergen on Friday', folder.id);
  const { id } = await shareItem(owner, folder.id, member.email, 'viewer');
  await openShared(page);
  await getItem(page, 'Trip').click();
  await getItem(page, 'Itinerary.txt').click();
  await getDocument(page).getByText('Bergen on Friday').waitFor();
  await expect.poll(() => readLocalCaches(phone)).toMatch(/"Itinerary\.txt".*\/Itinerary\.txt/s);
  await phone.setConnectionType('offline');

  await owner.api.DELETE('/shares/{id}', { params: { path: { id } } });
  await phone.relaunch();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await phone.setConnectionType('wifi');

  await expect.poll(() => readLocalCaches(phone)).not.toMatch(/Itinerary|Trip/);
});

test('the owner previews and restores the content that an editor replaced', async ({
  account: owner,
  signedInPhone: { page },
  createAccount,
  openPhone,
}) => {
  const file = await owner.uploadFile('Menu.txt', 'Fish soup');
  const editor = await createAccount('sam');
  await shareItem(owner, file.id, editor.email, 'editor');
  const editorPhone = await openPhone(editor);
  await openShared(editorPhone.page);
  await replaceContent(editorPhone, 'Menu.txt', 'Pizza');

  await openFiles(page);
  await chooseItemAction(page, 'Menu.txt', 'Earlier versions');
  await getItem(page, 'Version 1').click();
  await getDocument(page).getByText('Fish soup').waitFor();
  await getButton(page, 'Restore').click();

  await expect(getItem(page, 'Version 2')).toBeVisible();
  expect(await owner.listFiles()).toMatchObject([{ sha256: file.sha256 }]);
});
