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

/** Shows the run that Cleanup started. Leaving the screen in any way cancels it. */
export function CleanupRunScreen({ navigation }: MainScreenProps<'CleanupRun'>): ReactNode {
  const { t } = useTranslation(['cleanup', 'common']);
  const { runner } = useAccount().cleanup;
  const run = useCleanupRun();
  useEffect(
    () => navigation.addListener('beforeRemove', () => runner.cancelRun()),
    [navigation, runner],
  );

  const exitLabels = {
    idle: 'close',
    running: 'cancel',
    finished: 'done',
    failed: 'close',
  } as const;
  return (
    <GroupedScreen
      footer={
        <Button
          label={t(`common:${exitLabels[run.status]}`)}
          variant={run.status === 'finished' ? 'primary' : 'secondary'}
          disabled={run.status === 'running' && run.progress.step === 'deleting'}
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
