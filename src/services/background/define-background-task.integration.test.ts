import { defineBackgroundTask } from './define-background-task';
import { createUniqueEmail } from '../../../dev/accounts/sign-in';
import { startServerStack } from '../../../dev/stack/server-stack';
import {
  FILE_REQUESTS,
  installSkippableClock,
  runPastDeadline,
} from '../../../test/background-fixture';
import { createFakeAdapters } from '../../../test/fakes/create-fake-adapters';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { runBeforeResponse, stallRequests } from '../../../test/request-spies';
import { unwrapResponse } from '../../api/client';
import { createServices } from '../create-services';
import { saveSession } from '../session/session-storage';
import { PART_SIZE_BYTES } from '../uploads/parts';

let stack;
let services;

beforeAll(async () => {
  stack = await startServerStack();
}, 120_000);
afterAll(() => stack.stop());
afterEach(() => services.session.getAccount().dispose());

async function createPhoneWithBackup(platform) {
  const adapters = createFakeAdapters({ platform, fetch });
  await saveSession(adapters, await stack.signIn(createUniqueEmail()));
  services = createServices({ adapters, apiUrl: stack.apiUrl });
  await services.session.restoreSession();
  const { backup } = services.session.getAccount();
  await backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
  adapters.device.setAppState('background');
  installSkippableClock();

  /** Ends the previous process, and starts one as the system does. */
  async function launchHeadless(timeBudgetMs = undefined) {
    await services.session.getAccount().dispose();
    services = createServices({ adapters, apiUrl: stack.apiUrl });
    defineBackgroundTask(services);
    return adapters.backgroundTasks.runTask(timeBudgetMs);
  }
  return { ...adapters, launchHeadless };
}

async function searchCloud(name) {
  const { api } = services.session.getAccount();
  return (await unwrapResponse(api.GET('/search', { params: { query: { q: name } } }))).items;
}

it('backs up a new photo', async () => {
  const { launchHeadless, mediaLibrary } = await createPhoneWithBackup('android');
  mediaLibrary.addAsset({ fileName: 'New.jpg', sizeBytes: 5_000 });

  await launchHeadless();

  expect(await searchCloud('New.jpg')).toMatchObject([{ sizeBytes: 5_000 }]);
});

it('resumes after its deadline without resending a part', async () => {
  const { httpClient, launchHeadless, mediaLibrary } = await createPhoneWithBackup('android');
  mediaLibrary.addAsset({ fileName: 'Long.mp4', sizeBytes: PART_SIZE_BYTES + 1 });
  const firstPart = new Promise((resolve) => runBeforeResponse(httpClient, /parts\/1$/, resolve));
  const { stopStalling } = stallRequests(httpClient, /parts\/2$/);
  await runPastDeadline(launchHeadless, firstPart);
  stopStalling();

  await launchHeadless();

  expect(await searchCloud('Long.mp4')).toHaveLength(1);
  expect(httpClient.countRequests(/parts\/1$/)).toBe(1);
});

it('completes a photo that iOS sent while the app was suspended, without resending it', async () => {
  const phone = await createPhoneWithBackup('ios');
  phone.mediaLibrary.addAsset({ fileName: 'New.jpg' });
  const { firstRequest, stopStalling } = stallRequests(phone.httpClient, FILE_REQUESTS);
  await runPastDeadline(phone.launchHeadless, firstRequest);
  stopStalling();
  await phone.backgroundUploads.sendPendingUploads(phone.httpClient);
  phone.httpClient.requestLines = [];

  await phone.launchHeadless();

  expect(await searchCloud('New.jpg')).toHaveLength(1);
  expect(phone.httpClient.countRequests(FILE_REQUESTS)).toBe(0);
});
