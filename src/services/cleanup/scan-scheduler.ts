import type { CleanupScanner } from './cleanup-scanner';
import type { BackupService } from '../backup/backup-service';
import type { LibraryService } from '../library/library-service';
import { canReadLibrary } from '../media-permission';
import type { Scheduler } from '../scheduler';

interface SchedulerDependencies {
  backup: BackupService;
  library: LibraryService;
  scanner: CleanupScanner;
}

/** Scans after every scan of the library, and publishes a revision when a cloud state changes. */
export function startScanScheduler({ backup, library, scanner }: SchedulerDependencies): Scheduler {
  const subscriptions = [
    library.store.subscribe(({ permission, scanState, revision }, previousState) => {
      const isScanning = scanState === 'scanning';
      // A scan without photo access says nothing about the library that is being indexed now.
      const hasGainedAccess =
        canReadLibrary(permission) && !canReadLibrary(previousState.permission);
      if (hasGainedAccess && isScanning) scanner.publishRevision({ status: 'pending' });

      if (previousState.scanState === 'scanning' && !isScanning) void scanner.scan();
      else if (revision !== previousState.revision) scanner.publishRevision();
    }),
    backup.statusStore.subscribe(({ queuedCount }, previousStatus) => {
      if (queuedCount < previousStatus.queuedCount) scanner.publishRevision();
    }),
  ];
  return { stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}
