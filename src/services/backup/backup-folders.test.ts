import { createBackupFixture } from '../../../test/backup-fixture';
import { respondWithError } from '../../../test/fakes/request-handlers';
import { recordRequestBodies } from '../../../test/request-spies';
import { unwrapResponse } from '../../api/client';

async function listFilePaths(api, parent = undefined) {
  const { items } = await unwrapResponse(api.GET('/files', { params: { query: { parent } } }));
  const paths = [];
  for (const { id, kind, name } of items) {
    if (kind === 'file') paths.push(name);
    else paths.push(...(await listFilePaths(api, id)).map((path) => `${name}/${path}`));
  }
  return paths;
}

it('uploads into Backups/<device>/<year at the place of capture>', async () => {
  const { api, mediaLibrary, scanAndBackUp } = await createBackupFixture();
  const capturedAt = Date.parse('2026-01-01T03:30:00Z');
  mediaLibrary.addAsset({ fileName: 'new-york.jpg', capturedAt, captureOffsetMinutes: -300 });
  mediaLibrary.addAsset({ fileName: 'london.jpg', capturedAt, captureOffsetMinutes: 0 });

  await scanAndBackUp();

  expect(await listFilePaths(api)).toEqual([
    'Backups/iPhone 16/2025/new-york.jpg',
    'Backups/iPhone 16/2026/london.jpg',
  ]);
});

it('finds its folder by id after a relaunch, whatever the folder is called now', async () => {
  const { mediaLibrary, httpClient, scanAndBackUp, relaunch, listCloudFiles } =
    await createBackupFixture();
  mediaLibrary.addAsset();
  await scanAndBackUp();
  mediaLibrary.addAsset();
  httpClient.requestLines = [];

  await (await relaunch()).scanAndBackUp();

  const [firstFile, secondFile] = listCloudFiles();
  expect(secondFile.parentId).toBe(firstFile.parentId);
  expect(httpClient.countRequests(/files/)).toBe(0);
});

it('creates the folders again when the server no longer has them', async () => {
  const { mediaLibrary, httpClient, scanAndBackUp, getStatus } = await createBackupFixture();
  mediaLibrary.addAsset();
  await scanAndBackUp();
  mediaLibrary.addAsset();
  httpClient.interceptRequests(/direct/, respondWithError(404, 'not_found'), 1);
  httpClient.interceptRequests(/files/, respondWithError(404, 'not_found'), 1);
  const folderRequests = recordRequestBodies(httpClient, /files/);

  await scanAndBackUp();

  expect(folderRequests.flatMap((request) => request.names)).toEqual([
    'Backups',
    'iPhone 16',
    '2026',
  ]);
  expect(getStatus().verifiedCount).toBe(2);
});
