import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RunProgress } from './RunProgress';
import { RunSummary } from './RunSummary';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { GroupedScreen } from '../../components/GroupedScreen';
import type { MainScreenProps } from '../../navigation/routes';
import { useCleanupRun } from '../../state/cleanup';
import { getErrorMessage } from '../../state/error-messages';
import { useAccount } from '../../state/services-context';
import { useHardwareBack } from '../common/use-hardware-back';

const EXIT_LABELS = {
  idle: 'close',
  running: 'cancel',
  finished: 'done',
  failed: 'close',
} as const;

/** Shows the run that Cleanup started. Leaving the screen in any way cancels it. */
export function CleanupRunScreen({ navigation }: MainScreenProps<'CleanupRun'>): ReactNode {
  const { t } = useTranslation(['cleanup', 'common']);
  const { runner } = useAccount().cleanup;
  const run = useCleanupRun();
  const isDeleting = run.status === 'running' && run.progress.step === 'deleting';

  // Leaving during the deletion would skip the summary and its warnings.
  useHardwareBack(isDeleting);
  useEffect(
    () => navigation.addListener('beforeRemove', () => runner.cancelRun()),
    [navigation, runner],
  );

  return (
    <GroupedScreen
      footer={
        <Button
          label={t(`common:${EXIT_LABELS[run.status]}`)}
          variant={run.status === 'finished' ? 'primary' : 'secondary'}
          disabled={isDeleting}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {run.status === 'running' && <RunProgress {...run.progress} />}
      {run.status === 'finished' && <RunSummary result={run.result} />}
      {run.status === 'failed' && (
        <ErrorState
          title={t('run.failedTitle')}
          message={getErrorMessage(run.error)}
          onRetry={() => void runner.startRun(run.itemIds)}
        />
      )}
    </GroupedScreen>
  );
}
