import type { BackgroundUpload, BackgroundUploads } from '../../src/interfaces/background-uploads';
import type { HttpClient } from '../../src/interfaces/http-client';

/** Holds uploads until `sendPendingUploads`, which plays the part of iOS. */
export class FakeBackgroundUploads implements BackgroundUploads {
  pendingUploads: (BackgroundUpload & { wifiOnly: boolean })[] = [];

  async sendPendingUploads(httpClient: HttpClient, count = Infinity): Promise<void> {
    const { signal } = new AbortController();
    for (const upload of this.pendingUploads.splice(0, count)) {
      await httpClient.uploadFile({
        ...upload,
        method: 'PUT',
        signal,
        onProgress: () => undefined,
      });
    }
  }

  async enqueueUploads(uploads: readonly BackgroundUpload[], wifiOnly: boolean): Promise<void> {
    this.pendingUploads.push(...uploads.map((upload) => ({ ...upload, wifiOnly })));
  }

  async cancelUploads(): Promise<void> {
    this.pendingUploads = [];
  }
}
