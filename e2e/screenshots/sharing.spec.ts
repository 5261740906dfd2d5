import { seedAccount } from '../../dev/accounts/seed-account';
import { TestAccount } from '../../dev/accounts/test-account';
import type { ServerStack } from '../../dev/stack/server-stack';
import { chooseItemAction, getButton, getItem, openFiles } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';
import { openShared, sendInvitation, shareItem } from '../support/sharing-steps';

async function createNamedAccount(stack: ServerStack, name: string) {
  return new TestAccount(stack.apiUrl, await stack.signIn(`${name}@example.com`));
}

async function seedItemIds(account: TestAccount, baseURL: string) {
  await seedAccount(account, baseURL);
  return Object.fromEntries((await account.listFiles()).map(({ name, id }) => [name, id]));
}

function reportPresence(account: TestAccount, id: string) {
  return account.api.PUT('/files/{id}/presence', { params: { path: { id } } });
}

test('owner', async ({ signedInPhone: phone, page, account, stack, baseURL, captureScreen }) => {
  const ids = await seedItemIds(account, baseURL);
  const maya = await createNamedAccount(stack, 'maya');
  const jonas = await createNamedAccount(stack, 'jonas');
  await shareItem(account, ids.Norway, maya.email, 'editor');
  const share = await shareItem(account, ids.Norway, jonas.email, 'viewer');
  await shareItem(account, ids.Norway, 'ingrid.christophersen@example.com', 'viewer');
  await shareItem(account, ids['Packing list.txt'], maya.email, 'editor');
  const tickets = await maya.createFolder('Tickets', ids.Norway);
  for (const name of ['Ferry.txt', 'Train.txt']) await maya.uploadFile(name, name, tickets.id);
  const { id } = await shareItem(account, ids.Norway, 'lars@example.com', 'editor');
  await account.api.PATCH('/shares/{id}', { params: { path: { id } }, body: { role: 'viewer' } });
  await account.api.DELETE('/shares/{id}', { params: { path: { id } } });
  await jonas.api.POST('/edit-requests', { body: { shareId: share.id } });

  await openShared(page);
  await page.getByRole('radio', { name: 'Shared by me' }).click();
  await getItem(page, 'Norway').waitFor();
  await captureScreen('by-me');

  await getItem(page, 'Norway').click();
  await Promise.all([maya, jonas].map((member) => reportPresence(member, ids.Norway)));
  await page.getByText('2 viewing now').waitFor();
  await captureScreen('own-folder');

  await page.getByRole('button', { name: /2 viewing now/ }).click();
  await page.getByText('Who has access').waitFor();
  await captureScreen('people');

  await getButton(page, `Approve ${jonas.email}`).click();
  await sendInvitation(page, maya.email);
  await page.getByText('already shared').waitFor();
  await page.getByText('can edit now').last().waitFor({ state: 'hidden' });
  await page.getByRole('textbox', { name: 'Share with' }).focus();
  await captureScreen('already-shared');

  await page.getByRole('radio', { name: 'Activity' }).click();
  await page.getByText('added 2 files').waitFor();
  await captureScreen('activity');

  await page.getByRole('radio', { name: 'People' }).click();
  await getItem(page, maya.email).click();
  await getButton(page, 'Remove access').waitFor();
  await captureScreen('member-menu');

  await getButton(page, 'Remove access').click();
  await getButton(page, 'Remove').waitFor();
  await captureScreen('remove-member');

  await getButton(page, 'Cancel').click();
  await phone.setConnectionType('offline');
  await page.getByText('Sharing needs a connection.').waitFor();
  await captureScreen('offline');
});

test('role change', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  const { id } = await account.createFolder('Norway');
  await shareItem(account, id, 'maya@example.com', 'viewer');
  await shareItem(account, id, 'jonas@example.com', 'viewer');
  await phone.stallRequests(/^PATCH \/shares/);
  await openFiles(page);
  await chooseItemAction(page, 'Norway', 'Share');
  await getItem(page, 'maya@example.com').click();
  await page.getByLabel('Can edit').click();
  await page.getByText('Saving…').waitFor();
  await captureScreen('role-change');
});

test('member', async ({ signedInPhone: { page }, account, stack, baseURL, captureScreen }) => {
  const owner = await createNamedAccount(stack, 'sofia');
  const ids = await seedItemIds(owner, baseURL);
  await shareItem(owner, ids.Norway, account.email, 'viewer');
  await shareItem(owner, ids.Recipes, account.email, 'editor');
  await shareItem(owner, ids['Prints.zip'], account.email, 'viewer');
  await shareItem(owner, ids['Packing list.txt'], account.email, 'editor');

  await openShared(page);
  await getItem(page, 'Packing list.txt').waitFor();
  await captureScreen('with-me');

  await getItem(page, 'Packing list.txt').click();
  await reportPresence(owner, ids['Packing list.txt']);
  await page.getByRole('img', { name: `${owner.email} is viewing` }).waitFor();
  await captureScreen('viewer');
  await getButton(page, 'Close').click();

  await getItem(page, 'Prints.zip').click();
  await reportPresence(owner, ids['Prints.zip']);
  await page.getByRole('img', { name: `${owner.email} is viewing` }).waitFor();
  await captureScreen('archive');
  await getButton(page, 'Back to Shared').click();

  await getItem(page, 'Norway').click();
  await getButton(page, 'Request edit').waitFor();
  await captureScreen('member-folder');

  await getButton(page, 'Request edit').click();
  await page.getByRole('button', { name: /People and activity.*Requested/ }).click();
  await page.getByText('Request sent').last().waitFor({ state: 'hidden' });
  await captureScreen('member-people');

  const { data: requests } = await owner.api.GET('/edit-requests');
  const path = { id: requests.items[0].editRequest.id };
  await owner.api.POST('/edit-requests/{id}/decline', { params: { path } });
  await page.getByText('The owner declined').waitFor();
  await captureScreen('declined');
  await getButton(page, 'Close').click();
  await captureScreen('declined-folder');

  await getButton(page, 'More for this folder').click();
  await getButton(page, 'Leave').waitFor();
  await captureScreen('member-actions');

  await getButton(page, 'Leave').click();
  await page.getByText('Leave “Norway”?').waitFor();
  await captureScreen('leave');
});

test('loading', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  const name = 'Summer at the cabin with Grandma and all the cousins, 2026';
  await account.createFolder(name);
  await phone.stallRequests(/^GET \/(shared\/|shares\/|activity)/);

  await openShared(page);
  await page.getByRole('radio', { name: 'Shared by me' }).waitFor();
  await captureScreen('loading');

  await openFiles(page);
  await chooseItemAction(page, name, 'Share');
  await getButton(page, 'Send invitation').waitFor();
  await captureScreen('people-loading');

  await page.getByRole('radio', { name: 'Activity' }).click();
  await captureScreen('activity-loading');

  await phone.restoreRequests();
  await phone.failRequests(/^GET \/shares\//);
  await page.getByRole('radio', { name: 'People' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen('people-error');

  await page.getByRole('radio', { name: 'Activity' }).click();
  await page.getByText('No activity yet').waitFor();
  await captureScreen('activity-empty');
});

test('tab states', async ({ signedInPhone: phone, page, captureScreen }) => {
  await openShared(page);
  await page.getByText('Nothing shared with you').waitFor();
  await captureScreen('with-me-empty');

  await phone.failRequests(/^GET \/shared\/by-me$/);
  await page.getByRole('radio', { name: 'Shared by me' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen('error');

  await phone.restoreRequests();
  await getButton(page, 'Try again').click();
  await page.getByText('Share with someone').waitFor();
  await captureScreen('by-me-empty');
});
