import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '../../components/Badge';
import { type CleanupItem, useCleanupScan } from '../../state/cleanup';

/** Below this window width, a grid tile fits the label only without its icon. */
const MIN_WIDTH_FOR_ICON = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const hasIconSpace = !isOnMedia || width >= MIN_WIDTH_FOR_ICON * fontScale;
  const state = item.backupState === 'unchecked' ? uncheckedState : item.backupState;
  return (
    <Badge
      label={t(`states.${state}`)}
      icon={state === 'backed_up' && hasIconSpace ? 'cloud-done' : undefined}
      tone={isOnMedia ? 'media' : TONES[state]}
    />
  );
}
