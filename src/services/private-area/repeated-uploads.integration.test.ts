import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { createNetworkError } from '../../../test/fakes/platform-errors';
import { createPrivatePhone, createUnlockedPhone } from '../../../test/private-area-fixture';
import { waitForState } from '../../../test/wait-for-state';

describe("after an upload's reply was lost and another phone locked its file", () => {
  let phone;

  beforeEach(async () => {
    const otherPhone = await createUnlockedPhone();
    phone = await createPrivatePhone(otherPhone.cloud.email);
    async function lockFileAndDropResponse(request, forward) {
      const { file } = await (await forward(request)).json();
      await otherPhone.lockItems([file]);
      throw createNetworkError();
    }
    phone.adapters.httpClient.interceptRequests(/uploads\/direct/, lockFileAndDropResponse, 1);
  });

  it('a manual upload completes without restoring the plaintext', async () => {
    const { uploadQueue } = phone.account;
    const files = phone.adapters.filePicker.selectFiles([{ name: 'Note.txt' }]);

    await uploadQueue.enqueueFiles(files, null);
    await waitForState(uploadQueue.statusStore, ({ queuedCount }) => queuedCount === 0);

    expect(await phone.listCloudNames()).toEqual([]);
    expect(await uploadQueue.listUploads('failed', 1)).toEqual([]);
  });

  it('backup excludes the photo', async () => {
    const { backup, library } = phone.account;
    phone.adapters.mediaLibrary.addAsset();
    await backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
    await library.scan();

    await backup.runBackup();

    for (const listName of ['verified', 'queued', 'skipped']) {
      expect(await backup.listItems(listName, 1)).toEqual([]);
    }
  });
});
