import { buildCloudFileName } from './cloud-file-name';
import type { Schemas } from '../../api/types';
import type { BackupAsset, BackupResource } from '../../database/queries/backup-assets';
import { MINUTE_MS } from '../../lib/time-units';
import type { UploadMetadata } from '../uploads/upload-request';

const MIN_CAPTURED_AT = Date.UTC(1800, 0);
const MAX_CAPTURED_AT = Date.UTC(2200, 0);

/** The fields that an upload and a registration have in common. */
type AssetMetadata = Omit<Schemas['AssetRegistration'], 'replacesAssetKey' | 'resources'>;

export function toMediaMetadata(asset: BackupAsset): AssetMetadata {
  return {
    assetKey: asset.assetKey,
    capturedAt: new Date(getCaptureTime(asset)).toISOString(),
    captureOffsetMinutes: asset.captureOffsetMinutes,
    width: toPositiveInteger(asset.width),
    height: toPositiveInteger(asset.height),
    durationMs: toPositiveInteger(asset.durationMs),
    albumNames: asset.albumNames,
    favorite: asset.isFavorite,
  };
}

export function toUploadMetadata(
  asset: BackupAsset,
  resource: BackupResource,
  { uploadId, parentId }: { uploadId: string; parentId: string },
): UploadMetadata {
  return {
    id: uploadId,
    name: buildCloudFileName(asset.fileName, resource),
    sizeBytes: resource.sizeBytes,
    sha256: resource.sha256,
    parentId,
    media: { ...toMediaMetadata(asset), resourceRole: resource.role },
  };
}

/** The year on the clock at the place of the capture, whatever the phone's time zone is now. */
export function getCaptureYear(asset: BackupAsset): number {
  return new Date(getCaptureTime(asset) + asset.captureOffsetMinutes * MINUTE_MS).getUTCFullYear();
}

/** Some apps write a capture time in the wrong unit, which the server would refuse. */
function getCaptureTime({ capturedAt, modifiedAt }: BackupAsset): number {
  const isPlausible = (time: number) => time >= MIN_CAPTURED_AT && time < MAX_CAPTURED_AT;
  return [capturedAt, modifiedAt].find(isPlausible) ?? 0;
}

/** A platform reports 0 or -1 for a file that it cannot decode. */
function toPositiveInteger(value: number | null): number | null {
  return value !== null && value > 0 ? Math.round(value) : null;
}
