import type { LibraryTotals } from '../../database/queries/library-totals';
import type { DiskSpace } from '../../interfaces/file-system';
import type {
  PhoneStorage,
  SourceAccess,
  StorageEntry,
  StorageSource,
} from '../../interfaces/phone-storage';

export type StorageCategory = 'photos' | 'videos' | StorageSource;

export interface SourceListing {
  access: SourceAccess;
  /** Largest first. */
  entries: StorageEntry[];
}

export interface CategoryUsage {
  category: StorageCategory;
  /** Null without access. No size is estimated. */
  totals: { itemCount: number; sizeBytes: number } | null;
}

export interface StorageBreakdown extends DiskSpace {
  usedBytes: number;
  /** Without the categories that the platform hides. */
  categories: CategoryUsage[];
  /** The used space that no category accounts for. */
  remainder: { kind: 'system' | 'hidden' | 'unmeasured'; sizeBytes: number };
}

interface BreakdownInputs {
  diskSpace: DiskSpace;
  /** Null without photo access. */
  libraryTotals: LibraryTotals | null;
  listings: Record<StorageSource, SourceListing>;
}

export async function listSource(
  phoneStorage: PhoneStorage,
  source: StorageSource,
): Promise<SourceListing> {
  const access = (await phoneStorage.getAccess())[source];
  if (access !== 'granted') return { access, entries: [] };
  const entries = await readEntries(phoneStorage, source);
  return {
    access,
    entries: [...entries].sort((first, second) => second.sizeBytes - first.sizeBytes),
  };
}

async function readEntries(
  phoneStorage: PhoneStorage,
  source: StorageSource,
): Promise<StorageEntry[]> {
  if (source === 'apps') return phoneStorage.listApps();
  if (source === 'audio') return phoneStorage.listAudioFiles();
  // A downloaded photo or video is counted with the library.
  return (await phoneStorage.listDownloads()).filter(({ assetId }) => assetId === null);
}

export function buildBreakdown({
  diskSpace,
  libraryTotals,
  listings,
}: BreakdownInputs): StorageBreakdown {
  const sources = (['apps', 'audio', 'downloads'] as const).filter(
    (source) => listings[source].access !== 'unavailable',
  );
  const categories: CategoryUsage[] = [
    getLibraryUsage('photos', libraryTotals?.photo),
    getLibraryUsage('videos', libraryTotals?.video),
    ...sources.map((source) => getSourceUsage(source, listings[source])),
  ];
  const usedBytes = diskSpace.totalBytes - diskSpace.freeBytes;
  const measuredBytes = categories.reduce(
    (total, { totals }) => total + (totals?.sizeBytes ?? 0),
    0,
  );
  const remainder = {
    kind: getRemainderKind(categories, listings.apps.access),
    sizeBytes: Math.max(0, usedBytes - measuredBytes),
  };
  return { ...diskSpace, usedBytes, categories, remainder };
}

function getLibraryUsage(
  category: StorageCategory,
  totals?: LibraryTotals['photo'],
): CategoryUsage {
  if (!totals) return { category, totals: null };
  return { category, totals: { itemCount: totals.assetCount, sizeBytes: totals.sizeBytes } };
}

function getSourceUsage(
  category: StorageSource,
  { access, entries }: SourceListing,
): CategoryUsage {
  if (access !== 'granted') return { category, totals: null };
  const sizeBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
  return { category, totals: { itemCount: entries.length, sizeBytes } };
}

function getRemainderKind(
  categories: readonly CategoryUsage[],
  appsAccess: SourceAccess,
): StorageBreakdown['remainder']['kind'] {
  if (appsAccess === 'unavailable') return 'hidden';
  return categories.every(({ totals }) => totals !== null) ? 'system' : 'unmeasured';
}
