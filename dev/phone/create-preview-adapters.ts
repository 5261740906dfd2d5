import { BrowserFilePicker } from './browser-file-picker';
import { BrowserImageTools } from './browser-image-tools';
import { BrowserShareSheet } from './browser-share-sheet';
import { createPreviewMediaViews } from './create-preview-media-views';
import { toDataUri } from './data-uri';
import { renderGrayscaleThumbnail } from './grayscale-thumbnail';
import { createLocalStorageStore, PersistentMap, persistStore } from './persistence';
import { createSqlite } from '../../src/adapters/sqlite';
import { createWebSocketClient } from '../../src/adapters/web-socket-client';
import type { Adapters } from '../../src/interfaces/adapters';
import type { Device } from '../../src/interfaces/device';
import { readSource } from '../../test/fakes/byte-source';
import { createPortableFakes, type PortableFakes } from '../../test/fakes/create-portable-fakes';

export type PreviewAdapters = Adapters & PortableFakes;

/** What a phone keeps on disk is kept in browser storage, so a reload acts as a kill. */
export async function createPreviewAdapters(
  platform: Device['platform'],
): Promise<PreviewAdapters> {
  const fakes = createPortableFakes({
    platform,
    fetch,
    files: await PersistentMap.load('files'),
    assets: await PersistentMap.load('assets'),
  });

  fakes.mediaLibrary.setAccess('undetermined');
  fakes.mediaLibrary.renderThumbnail = renderGrayscaleThumbnail;
  fakes.mediaWriter.createDisplayUri = async (content) => toDataUri(await readSource(content));
  persistStore('media-library', fakes.mediaLibrary.store);
  persistStore('network-monitor', fakes.networkMonitor.store);
  persistStore('notifications', fakes.notifications.store);
  persistStore('phone-storage', fakes.phoneStorage.store);
  persistStore('power-monitor', fakes.powerMonitor.store);
  if (fakes.billing) persistStore('billing', fakes.billing.store);

  return {
    ...fakes,
    filePicker: new BrowserFilePicker(fakes.fileSystem),
    imageTools: new BrowserImageTools(fakes.fileSystem),
    keyValueStore: createLocalStorageStore('key-value-store'),
    mediaViews: createPreviewMediaViews(fakes),
    secureStore: createLocalStorageStore('secure-store'),
    shareSheet: new BrowserShareSheet(fakes.fileSystem),
    sqlite: createSqlite(),
    webSocketClient: createWebSocketClient(),
  };
}
