import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyFolder } from './EmptyFolder';
import { FileRow } from './FileRow';
import type { Schemas } from '../../api/types';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { FilesScreenProps } from '../../navigation/routes';
import { useFolderItemsQuery } from '../../state/files';
import { gutters, spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { QuotaBanner } from '../common/QuotaBanner';
import { StaleDataBanner } from '../common/StaleDataBanner';

export function FolderScreen({ navigation, route }: FilesScreenProps<'Folder'>): ReactNode {
  const { t } = useTranslation('files');
  const folder = route.params;
  const itemsQuery = useFolderItemsQuery(folder?.folderId);
  const title = folder?.name ?? t('title');
  const backLink = folder && { label: folder.parentName, onPress: () => navigation.goBack() };

  function openFolder({ id, name }: Schemas['FileItemResponse']) {
    navigation.push('Folder', { folderId: id, name, parentName: title });
  }

  return (
    <Screen header={<Header back={backLink} title={title} />}>
      <StaleDataBanner query={itemsQuery} style={styles.banner} />
      <QuotaBanner style={styles.banner} />
      <PagedList
        query={itemsQuery}
        renderItem={({ item }) => (
          <FileRow
            item={item}
            onPress={item.kind === 'folder' ? () => openFolder(item) : undefined}
          />
        )}
        emptyState={<EmptyFolder isRoot={!folder} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: gutters.list, paddingBottom: spacing.sm },
});
