import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { useBackLink } from '../../navigation/use-back-link';

export function MissingFolder(): ReactNode {
  const { t } = useTranslation('files');
  const backLink = useBackLink();
  return (
    <Screen header={<Header back={backLink} />}>
      <ScrollArea>
        <EmptyState
          icon="folder-outline"
          tone="neutral"
          title={t('missingFolder.title')}
          message={t('missingFolder.message')}
          action={{ label: t('missingFolder.action'), onPress: backLink.onPress }}
        />
      </ScrollArea>
    </Screen>
  );
}
