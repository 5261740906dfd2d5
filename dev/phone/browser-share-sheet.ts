import { readSource } from '../../test/fakes/byte-source';
import { FakeShareSheet } from '../../test/fakes/fake-share-sheet';

/** The browser plays the other app: a shared file arrives as a download. */
export class BrowserShareSheet extends FakeShareSheet {
  override async shareFile(fileUri: string): Promise<void> {
    await super.shareFile(fileUri);
    for (const { name, content } of this.sharedFiles.slice(-1)) {
      const href = URL.createObjectURL(new Blob([await readSource(content)]));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
    }
  }
}
