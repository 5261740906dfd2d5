import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenOfflineItem } from './use-open-offline-item';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../components/use-bottom-inset';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { useOfflineChildrenQuery } from '../../state/downloads';
import { ListPlaceholder } from '../common/ListPlaceholder';
import { FileRow } from '../files/FileRow';

/** Lists a pinned folder from the phone's own index, so it needs no connection. */
export function OfflineFolderScreen({ route }: MainScreenProps<'OfflineFolder'>): ReactNode {
  const { t } = useTranslation('downloads');
  const backLink = useBackLink();
  const { folderId, name } = route.params;
  const childrenQuery = useOfflineChildrenQuery(folderId);
  const items = childrenQuery.data ?? [];
  const openItem = useOpenOfflineItem(items);
  const paddingBottom = useBottomInset();

  return (
    <Screen header={<Header back={backLink} title={name} subtitle={t('availableOffline')} />}>
      {items.length === 0 ? (
        <ListPlaceholder query={childrenQuery}>
          <EmptyState
            icon="folder-open-outline"
            title={t('emptyFolder.title')}
            message={t('emptyFolder.message')}
          />
        </ListPlaceholder>
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <FileRow item={item} onPress={() => openItem(item)} />}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </Screen>
  );
}
