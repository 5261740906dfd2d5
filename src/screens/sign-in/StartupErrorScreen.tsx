import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { useServices } from '../../state/services-context';

export function StartupErrorScreen(): ReactNode {
  const { t } = useTranslation('signIn');
  const { session } = useServices();
  return (
    <Screen>
      <ScrollArea>
        <ErrorState
          title={t('startupError.title')}
          message={t('startupError.message')}
          onRetry={() => void session.restoreSession()}
        />
      </ScrollArea>
    </Screen>
  );
}
