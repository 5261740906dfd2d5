import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressState } from '../../components/ProgressState';
import type { CleanupProgress } from '../../services/cleanup/cleanup-result';
import { useWakeLock } from '../../state/background';

export function RunProgress({ step, fraction }: CleanupProgress): ReactNode {
  const { t } = useTranslation('cleanup');

  // A locked screen suspends the app, and a large run takes minutes.
  useWakeLock(true);

  return <ProgressState progress={fraction} title={t(`run.${step}`)} message={t('run.note')} />;
}
