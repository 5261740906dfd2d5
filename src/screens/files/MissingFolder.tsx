import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';

export function MissingFolder(): ReactNode {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return (
    <Screen header={<Header back={{ onPress: goBack }} />}>
      <ScrollArea>
        <EmptyState
          icon="folder-outline"
          tone="neutral"
          title={t('missingFolder.title')}
          message={t('missingFolder.message')}
          action={{ label: t('missingFolder.action'), onPress: goBack }}
        />
      </ScrollArea>
    </Screen>
  );
}
