import { createHash } from 'node:crypto';

import type { FakeHttpClient } from './fake-http-client';
import type { ResourceRole } from '../../src/interfaces/media-library';
import type { Unsubscribe } from '../../src/interfaces/subscription';
import type { FileItem } from '../../src/services/files/file-item';
import type { CloudPhoto } from '../../src/services/photos/cloud-photo';

export const CAPTURED_AT = '2026-03-10T12:00:00Z';

type FileFields = Pick<FileItem, 'name' | 'sha256' | 'sizeBytes'>;

interface CloudPhotoOptions extends Partial<CloudPhoto> {
  name?: string;
  /** The content of each further file, by its role. */
  extraContents?: Partial<Record<ResourceRole, string>>;
}

export function hashText(content: string) {
  return createHash('sha256').update(content).digest('hex');
}

function isListed({ file }: CloudPhoto) {
  return !file.trashedAt;
}

/** Answers the photo and content routes, which the in-memory server lacks. */
export class FakePhotoCloud {
  private readonly photos: CloudPhoto[] = [];
  readonly contentsByFileId = new Map<string, string>();
  private stopAnswering?: Unsubscribe;

  constructor(private readonly createFile: (fields: FileFields) => FileItem) {}

  /** Interceptors that were added before this call take precedence. */
  answerRequests(httpClient: FakeHttpClient) {
    this.stopAnswering?.();
    this.stopAnswering = httpClient.interceptRequests(/^\w+ \/photos|\/content$/, (request) =>
      this.handleRequest(request),
    );
  }

  addPhoto(
    content: string,
    { name = `${content}.jpg`, extraContents, ...fields }: CloudPhotoOptions = {},
  ) {
    const files = Object.entries({ original: content, ...extraContents }).map(([role, text]) => {
      const fileName =
        role === 'live_video' ? `${text}.mov` : role === 'original' ? name : `${text}.jpg`;
      const file = this.createFile({
        name: fileName,
        sha256: hashText(text),
        sizeBytes: text.length,
      });
      this.contentsByFileId.set(file.id, text);
      return { role: role as ResourceRole, file, sha256: hashText(text) };
    });
    const keyFiles = files.filter(({ role }) => role === 'original' || role === 'edited');
    const { capturedAt = CAPTURED_AT } = fields;
    const photo = {
      assetKey: keyFiles.map(({ sha256 }) => sha256).join('-'),
      capturedAt,
      localCapturedAt: capturedAt.replace('Z', ''),
      captureOffsetMinutes: 0,
      width: null,
      height: null,
      durationMs: null,
      albumNames: [],
      favorite: false,
      file: keyFiles.at(-1)?.file,
      resources: files.map(({ role, file, sha256 }) => ({
        ...file,
        role,
        sha256,
        fileId: file.id,
      })),
      ...fields,
    } as CloudPhoto;
    this.photos.push(photo);
    return photo;
  }

  private async handleRequest(request: Request) {
    const { pathname, searchParams } = new URL(request.url);
    if (pathname.endsWith('/content')) {
      return new Response(this.contentsByFileId.get(pathname.split('/')[2] ?? ''));
    }

    if (pathname === '/photos') {
      const startIndex = Number(searchParams.get('cursor'));
      const endIndex = startIndex + Number(searchParams.get('limit'));
      const nextCursor = endIndex < this.photos.length ? String(endIndex) : null;
      const items = this.photos.slice(startIndex, endIndex).filter(isListed);
      return Response.json({ items, nextCursor });
    }
    const { hashes, assetKeys } = await request.json();
    if (pathname === '/photos/lookup') {
      const items = this.photos
        .filter(isListed)
        .filter(({ resources }) => resources.some(({ sha256 }) => hashes.includes(sha256)));
      return Response.json({ items });
    }
    for (const { file } of this.photos.filter(({ assetKey }) => assetKeys.includes(assetKey))) {
      file.trashedAt = pathname === '/photos/trash' ? new Date().toISOString() : null;
    }
    return new Response(null, { status: 204 });
  }
}
