import { createStore } from 'zustand/vanilla';

import { createPatternSource } from './byte-source';
import type { FakeFileSystem } from './fake-file-system';
import type { Device } from '../../src/interfaces/device';
import type {
  DownloadedFile,
  PhoneStorage,
  SourceAccess,
  StorageEntry,
  StorageSource,
} from '../../src/interfaces/phone-storage';

const DOWNLOADS_DIRECTORY_URI = 'file:///shared/Download/';

interface PhoneStorageState {
  access: Record<StorageSource, SourceAccess>;
  apps: StorageEntry[];
  audioFiles: StorageEntry[];
}

/** No source is granted at first, and the user grants every request. */
export class FakePhoneStorage implements PhoneStorage {
  readonly store = createStore<PhoneStorageState>(() => ({
    access: { apps: 'denied', audio: 'denied', downloads: 'denied' },
    apps: [],
    audioFiles: [],
  }));
  readonly openedPackageNames: string[] = [];

  constructor(
    platform: Device['platform'],
    private readonly fileSystem: FakeFileSystem,
  ) {
    if (platform === 'ios') {
      this.setAccess('apps', 'unavailable');
      this.setAccess('audio', 'unavailable');
    }
  }

  setAccess(source: StorageSource, sourceAccess: SourceAccess): void {
    this.store.setState(({ access }) => ({ access: { ...access, [source]: sourceAccess } }));
  }

  /** Returns the file's URI. The content depends on `name` and `modifiedAt`. */
  addDownload(name: string, { sizeBytes = 2_000, modifiedAt = Date.UTC(2024, 0, 1) } = {}): string {
    const fileUri = DOWNLOADS_DIRECTORY_URI + encodeURIComponent(name);
    const content = createPatternSource(`${name}/${modifiedAt}`, sizeBytes);
    this.fileSystem.writeFile(fileUri, content, modifiedAt);
    return fileUri;
  }

  async getAccess(): Promise<Record<StorageSource, SourceAccess>> {
    return this.store.getState().access;
  }

  async requestAccess(source: StorageSource): Promise<void> {
    this.setAccess(source, 'granted');
  }

  async listApps(): Promise<StorageEntry[]> {
    this.requireAccess('apps');
    return this.store.getState().apps;
  }

  async listAudioFiles(): Promise<StorageEntry[]> {
    this.requireAccess('audio');
    return this.store.getState().audioFiles;
  }

  async listDownloads(): Promise<DownloadedFile[]> {
    this.requireAccess('downloads');
    const entries = await this.fileSystem.listDirectory(DOWNLOADS_DIRECTORY_URI);
    return entries.map(({ uri, name, sizeBytes, modifiedAt }) => ({
      id: uri,
      name,
      sizeBytes,
      modifiedAt,
      addedAt: modifiedAt,
      assetId: null,
    }));
  }

  async openAppSettings(packageName: string): Promise<void> {
    this.openedPackageNames.push(packageName);
  }

  private requireAccess(source: StorageSource): void {
    const access = this.store.getState().access[source];
    if (access !== 'granted') throw new Error(`Cannot list source=${source} with access=${access}`);
  }
}
