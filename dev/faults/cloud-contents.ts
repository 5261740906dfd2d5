import { createHash } from 'node:crypto';

import { type ApiClient, unwrapResponse } from '../../src/api/client';
import type { FileItem } from '../../src/services/files/file-item';

/** A file or an old version. `sha256` and `sizeBytes` describe the bytes that were downloaded. */
export interface CloudContent {
  name: string;
  listedSha256: string | null;
  sha256: string;
  sizeBytes: number;
  isTrashed: boolean;
}

interface ContentSource {
  path: `/${string}`;
  listedSha256: string | null;
}

interface Page {
  items: FileItem[];
  nextCursor: string | null;
}

/** Downloads every file and version that the account owns. */
export async function downloadCloudContents(api: ApiClient): Promise<CloudContent[]> {
  const trashedFiles = await listAllPages((cursor) =>
    unwrapResponse(api.GET('/trash', { params: { query: { cursor } } })),
  );
  const contents: CloudContent[] = [];
  for (const file of [...(await listFilesRecursively(api)), ...trashedFiles]) {
    const sources: ContentSource[] = [
      { path: `/files/${file.id}/content`, listedSha256: file.sha256 },
    ];
    for (const { id, sha256 } of await listOldVersions(api, file)) {
      sources.push({ path: `/versions/${id}/content`, listedSha256: sha256 });
    }
    for (const { path, listedSha256 } of sources) {
      const { uri, headers } = api.getRemoteSource(path);
      const bytes = new Uint8Array(await (await fetch(uri, { headers })).arrayBuffer());
      contents.push({
        name: file.name,
        listedSha256,
        sha256: createHash('sha256').update(bytes).digest('hex'),
        sizeBytes: bytes.length,
        isTrashed: file.trashedAt !== null,
      });
    }
  }
  return contents;
}

async function listOldVersions(api: ApiClient, { id, version }: FileItem) {
  if (version === 1) return [];
  const params = { path: { id } };
  return (await unwrapResponse(api.GET('/files/{id}/versions', { params }))).items;
}

async function listFilesRecursively(api: ApiClient, parent?: string): Promise<FileItem[]> {
  const items = await listAllPages((cursor) =>
    unwrapResponse(api.GET('/files', { params: { query: { parent, cursor } } })),
  );
  const files: FileItem[] = [];
  for (const item of items) {
    files.push(...(item.kind === 'folder' ? await listFilesRecursively(api, item.id) : [item]));
  }
  return files;
}

async function listAllPages(fetchPage: (cursor?: string) => Promise<Page>): Promise<FileItem[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
