import { createHash } from 'node:crypto';

import type { SimulatedPhone } from './simulated-phone';
import { type ApiClient, unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';
import type { FileItem } from '../../src/services/files/file-item';
import { downloadLockedFile } from '../../src/services/private-area/locked-content';
import type { LockedItem } from '../../src/services/private-area/locked-item';
import { listLockedFolder } from '../../src/services/private-area/locked-listings';
import type { PrivateContext } from '../../src/services/private-area/private-context';

export type CloudLocation = 'Files' | 'the trash' | 'the private area';

/** A file or an old version, as it was downloaded. */
export interface CloudContent {
  name: string;
  location: CloudLocation;
  listedSha256: string | null;
  /** Of the plaintext. */
  sha256: string;
  /** Of the stored bytes, which the quota counts. */
  sizeBytes: number;
}

interface ContentSource {
  path: `/${string}`;
  listedSha256: string | null;
}

/** Downloads every file and version that the phone's account owns. */
export async function downloadCloudContents(phone: SimulatedPhone): Promise<CloudContent[]> {
  const { api } = phone.account;
  const contents: CloudContent[] = [];
  for (const file of [...(await listFilesRecursively(api, null)), ...(await listTrash(api))]) {
    contents.push(...(await downloadAllVersions(api, file)));
  }
  const context = await phone.openPrivateArea();
  for (const item of await listLockedFolder(context, null)) {
    contents.push(await downloadLockedContent(context, item));
  }
  return contents;
}

export function listFolder(api: ApiClient, folderId: string | null): Promise<FileItem[]> {
  const parent = folderId ?? undefined;
  return listAllPages((cursor) =>
    unwrapResponse(api.GET('/files', { params: { query: { parent, cursor } } })),
  );
}

async function downloadAllVersions(api: ApiClient, file: FileItem): Promise<CloudContent[]> {
  const sources: ContentSource[] = [
    { path: `/files/${file.id}/content`, listedSha256: file.sha256 },
  ];
  for (const { id, sha256 } of await listOldVersions(api, file)) {
    sources.push({ path: `/versions/${id}/content`, listedSha256: sha256 });
  }
  const contents: CloudContent[] = [];
  for (const { path, listedSha256 } of sources) {
    const { uri, headers } = api.getRemoteSource(path);
    const bytes = new Uint8Array(await (await fetch(uri, { headers })).arrayBuffer());
    contents.push({
      name: file.name,
      location: file.trashedAt === null ? 'Files' : 'the trash',
      listedSha256,
      sha256: createHash('sha256').update(bytes).digest('hex'),
      sizeBytes: bytes.length,
    });
  }
  return contents;
}

async function downloadLockedContent(
  context: PrivateContext,
  item: LockedItem,
): Promise<CloudContent> {
  const { adapters, session, temporaryFiles } = context;
  const directoryUri = `${temporaryFiles.createUri()}/`;
  const plaintextUri = `${directoryUri}plaintext`;
  const options = { directoryUri, signal: session.signal, onProgress: () => undefined };
  await downloadLockedFile(context, item, plaintextUri, options);
  return {
    name: item.metadata.name,
    location: 'the private area',
    listedSha256: item.metadata.sha256 ?? null,
    sha256: (await adapters.fileSystem.hashFile(plaintextUri)).sha256,
    sizeBytes: item.sizeBytes,
  };
}

async function listOldVersions(api: ApiClient, { id, version }: FileItem) {
  if (version === 1) return [];
  const params = { path: { id } };
  return (await unwrapResponse(api.GET('/files/{id}/versions', { params }))).items;
}

async function listFilesRecursively(api: ApiClient, folderId: string | null): Promise<FileItem[]> {
  const files: FileItem[] = [];
  for (const item of await listFolder(api, folderId)) {
    files.push(...(item.kind === 'folder' ? await listFilesRecursively(api, item.id) : [item]));
  }
  return files;
}

function listTrash(api: ApiClient): Promise<FileItem[]> {
  return listAllPages((cursor) =>
    unwrapResponse(api.GET('/trash', { params: { query: { cursor } } })),
  );
}

async function listAllPages(
  fetchPage: (cursor?: string) => Promise<Schemas['FileItemPage']>,
): Promise<FileItem[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
