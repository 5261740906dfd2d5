import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { type CleanupItem, useCleanupScan } from '../../state/cleanup';

const TONES = {
  backed_up: 'success',
  queued: 'accent',
  checking: 'neutral',
  not_backed_up: 'neutral',
} as const;

export function BackupBadge({
  item,
  isOnMedia = false,
}: {
  item: CleanupItem;
  isOnMedia?: boolean;
}): ReactNode {
  const { t } = useTranslation('cleanup');
  const uncheckedState = useCleanupScan(({ progress }) =>
    progress ? 'checking' : 'not_backed_up',
  );
  const state = item.backupState === 'unchecked' ? uncheckedState : item.backupState;
  return (
    <Badge
      label={t(`states.${state}`)}
      icon={state === 'backed_up' ? 'cloud-done' : undefined}
      tone={isOnMedia ? 'media' : TONES[state]}
    />
  );
}
