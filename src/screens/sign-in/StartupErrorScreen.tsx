import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../state/services-context';

export function StartupErrorScreen() {
  const { t } = useTranslation('signIn');
  const { session } = useServices();
  return (
    <Screen>
      <ErrorState
        title={t('startupError.title')}
        message={t('startupError.message')}
        onRetry={() => void session.restoreSession()}
      />
    </Screen>
  );
}
