import { type ByteSource, createPatternSource } from './byte-source';
import type { MediaAsset, ResourceRole } from '../../src/interfaces/media-library';

export const CAMERA_ROLL_ALBUM_ID = 'camera-roll';

const FIRST_CAPTURED_AT = Date.UTC(2026, 0, 1, 12);
// Far enough apart that default assets are never similar shots.
const CAPTURE_INTERVAL_MS = 120_000;
const DEFAULT_SIZE_BYTES = 2_000;

export interface FakeResource {
  role: ResourceRole;
  fileName: string;
  content: ByteSource;
}

export interface FakeAsset extends Omit<MediaAsset, 'resources'> {
  resources: FakeResource[];
  albumIds: string[];
  displayUri: string;
  /** A `hanging` read reports no progress and ends only when it is aborted. */
  readBehavior: 'readable' | 'unreadable' | 'hanging';
  /** False when the bytes are only in iCloud, so reading them needs the network. */
  isLocal: boolean;
  /** False when the platform reports `sizeBytes: null` for the resources. */
  isSizeKnown: boolean;
  /** Whether the app can see the asset under limited access. */
  isInLimitedSelection: boolean;
  /** Assets with the same number look alike. */
  sceneNumber: number;
}

/** `fileName`, `sizeBytes` and `content` describe the original resource. */
export interface FakeAssetOptions extends Partial<Omit<FakeAsset, 'resources'>> {
  fileName?: string;
  sizeBytes?: number;
  content?: ByteSource;
  extraResources?: FakeResource[];
}

/** By default each `sequenceNumber` has unique content and is captured after the previous one. */
export function createFakeAsset(sequenceNumber: number, options: FakeAssetOptions): FakeAsset {
  const isVideo = options.mediaType === 'video';
  const {
    id = `asset-${sequenceNumber}`,
    capturedAt = FIRST_CAPTURED_AT + sequenceNumber * CAPTURE_INTERVAL_MS,
    fileName = `IMG_${String(sequenceNumber).padStart(4, '0')}.${isVideo ? 'MP4' : 'JPG'}`,
    sizeBytes = DEFAULT_SIZE_BYTES,
    content = createPatternSource(id, sizeBytes),
    extraResources = [],
    ...overrides
  } = options;
  return {
    id,
    mediaType: 'photo',
    capturedAt,
    captureOffsetMinutes: 0,
    modifiedAt: capturedAt,
    width: isVideo ? 1920 : 4032,
    height: isVideo ? 1080 : 3024,
    durationMs: isVideo ? 10_000 : null,
    isFavorite: false,
    isScreenshot: false,
    burstId: null,
    resources: [{ role: 'original', fileName, content }, ...extraResources],
    albumIds: [CAMERA_ROLL_ALBUM_ID],
    displayUri: `fake-media://${id}`,
    readBehavior: 'readable',
    isLocal: true,
    isSizeKnown: true,
    isInLimitedSelection: true,
    sceneNumber: sequenceNumber,
    ...overrides,
  };
}

/** A resource named after the original, with content unique to this version of `asset`. */
export function deriveResource(
  asset: FakeAsset,
  role: ResourceRole,
  extension?: string,
): FakeResource {
  const originalFileName = asset.resources[0]?.fileName ?? '';
  return {
    role,
    fileName: extension ? originalFileName.replace(/[^.]*$/, extension) : originalFileName,
    content: createPatternSource(`${asset.id}/${role}/${asset.modifiedAt}`, DEFAULT_SIZE_BYTES),
  };
}

export function toMediaAsset(asset: FakeAsset): MediaAsset {
  return {
    id: asset.id,
    modifiedAt: asset.modifiedAt,
    mediaType: asset.mediaType,
    capturedAt: asset.capturedAt,
    captureOffsetMinutes: asset.captureOffsetMinutes,
    width: asset.width,
    height: asset.height,
    durationMs: asset.durationMs,
    isFavorite: asset.isFavorite,
    isScreenshot: asset.isScreenshot,
    burstId: asset.burstId,
    resources: asset.resources.map(({ role, fileName, content }, index) => ({
      id: `${asset.id}#${index}`,
      role,
      fileName,
      sizeBytes: asset.isSizeKnown ? content.sizeBytes : null,
      isLocal: asset.isLocal,
    })),
  };
}

export function parseResourceId(resourceId: string): { assetId: string; resourceIndex: number } {
  const [assetId = '', resourceIndex] = resourceId.split('#');
  return { assetId, resourceIndex: Number(resourceIndex) };
}
