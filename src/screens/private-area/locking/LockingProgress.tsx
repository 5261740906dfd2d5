import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { GroupedScreen } from '../../../components/GroupedScreen';
import { ProgressState } from '../../../components/ProgressState';
import type { TransferProgress } from '../../../services/private-area/transfer-run';

interface LockingProgressProps {
  title: string;
  progress: TransferProgress;
  onCancel?: () => void;
}

export function LockingProgress({ title, progress, onCancel }: LockingProgressProps): ReactNode {
  const { t } = useTranslation(['privateArea', 'common']);
  // A step that cannot be canceled also ignores the system's back gesture.
  usePreventRemove(!onCancel, () => undefined);

  return (
    <GroupedScreen
      footer={
        onCancel && <Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />
      }
    >
      <ProgressState
        progress={progress.fraction}
        title={title}
        detail={progress.totalCount > 1 ? t('transfer.count', { ...progress }) : undefined}
        message={t('transfer.note')}
      />
    </GroupedScreen>
  );
}
