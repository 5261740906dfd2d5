import { createHash } from 'node:crypto';

import { createByteSource } from './fakes/byte-source';
import type { FakeAssetOptions } from './fakes/fake-asset';
import { createSignedInPhone, TEST_EMAIL, type TestPhone } from './test-phone';
import type { Device } from '../src/interfaces/device';
import type { ResourceRole } from '../src/interfaces/media-library';
import type { CloudPhoto } from '../src/services/photos/cloud-photo';
import { selectMonths, toTileFilter } from '../src/services/photos/tile-selection';

const CAPTURED_AT = '2026-03-10T12:00:00Z';

interface CloudPhotoOptions extends Partial<CloudPhoto> {
  name?: string;
  /** The content of each further file, by its role. */
  extraContents?: Partial<Record<ResourceRole, string>>;
}

export function hashText(content: string) {
  return createHash('sha256').update(content).digest('hex');
}

/** Answers the photo and content routes, which the in-memory server lacks. */
class FakePhotoCloud {
  private readonly photos: CloudPhoto[] = [];
  readonly contentsByFileId = new Map<string, string>();

  constructor(private readonly phone: TestPhone) {
    const { httpClient } = phone.adapters;
    httpClient.interceptRequests(/^\w+ \/photos|\/content$/, (request) =>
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
      const file = this.phone.server.addFile(TEST_EMAIL, {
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
    const photos = this.photos.filter(({ file }) => !file.trashedAt);

    if (pathname.endsWith('/content')) {
      return new Response(this.contentsByFileId.get(pathname.split('/')[2] ?? ''));
    }
    if (pathname === '/photos') {
      const startIndex = Number(searchParams.get('cursor'));
      const endIndex = startIndex + Number(searchParams.get('limit'));
      const nextCursor = endIndex < photos.length ? String(endIndex) : null;
      return Response.json({ items: photos.slice(startIndex, endIndex), nextCursor });
    }
    const { hashes, assetKeys } = await request.json();
    if (pathname === '/photos/lookup') {
      const items = photos.filter(({ resources }) =>
        resources.some(({ sha256 }) => hashes.includes(sha256)),
      );
      return Response.json({ items });
    }
    for (const { file } of this.photos.filter(({ assetKey }) => assetKeys.includes(assetKey))) {
      file.trashedAt = pathname === '/photos/trash' ? new Date().toISOString() : null;
    }
    return new Response(null, { status: 204 });
  }
}

/** A photo's content is a short text, which also names it. */
export async function createPhotosFixture(options?: { platform?: Device['platform'] }) {
  const phone = await createSignedInPhone(options);
  await phone.account.changeFeed.pullChanges();

  return {
    phone,
    ...phone.adapters,
    cloud: new FakePhotoCloud(phone),

    addPhonePhoto: (content: string, assetOptions?: FakeAssetOptions) =>
      phone.adapters.mediaLibrary.addAsset({
        fileName: `${content}.jpg`,
        content: createByteSource(content),
        capturedAt: Date.parse(CAPTURED_AT),
        ...assetOptions,
      }),

    async synchronize() {
      await phone.account.library.scan();
      await phone.account.changeFeed.pullChanges();
      await phone.account.timeline.mirror.synchronize();
    },

    checkCopies: () => phone.account.timeline.checkPossibleCopies(new AbortController().signal),

    /** Returns "name: state" for each tile, newest first. */
    async describeTiles() {
      const { timeline } = phone.account;
      const { months } = await timeline.getOverview();
      const pages = await Promise.all(months.map(({ month }) => timeline.listTiles(month, 0)));
      return pages.flat().map((tile) => `${(tile.asset ?? tile.file).name}: ${tile.state}`);
    },

    async selectAllTiles() {
      return toTileFilter(selectMonths((await phone.account.timeline.getOverview()).months));
    },

    async relaunch() {
      await phone.restartServices();
      await phone.services.session.restoreSession();
    },
  };
}
