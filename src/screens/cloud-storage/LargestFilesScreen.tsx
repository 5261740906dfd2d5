import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { createCloudItem } from '../../services/viewer/viewer-item';
import { useLargestFilesQuery } from '../../state/cloud-storage';
import { BANNER_STYLE } from '../common/banner-style';
import { PagedList } from '../common/PagedList';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useFileActions } from '../files/actions/use-file-actions';
import { FileRow } from '../files/FileRow';
import { useOpenViewer } from '../viewer/use-open-viewer';

export function LargestFilesScreen({ route }: MainScreenProps<'LargestFiles'>): ReactNode {
  const { t } = useTranslation('cloudStorage');
  const backLink = useBackLink();
  const { category } = route.params;
  const filesQuery = useLargestFilesQuery(category);
  const fileActions = useFileActions();
  const openViewer = useOpenViewer();
  const title = category ? t(`categories.${category}`) : t('largest.title');

  return (
    <Screen header={<Header back={backLink} title={title} />}>
      <StaleDataBanner query={filesQuery} style={BANNER_STYLE} />
      <PagedList
        query={filesQuery}
        renderItem={({ item }) => (
          <FileRow
            item={item}
            onPress={() => openViewer((filesQuery.data ?? []).map(createCloudItem), item.id)}
            onOpenMenu={() => fileActions.showMenu([item])}
          />
        )}
        emptyState={
          <EmptyState
            icon="cloud-outline"
            title={t('largest.emptyTitle')}
            message={t('empty.message')}
          />
        }
      />
      {fileActions.overlays}
    </Screen>
  );
}
