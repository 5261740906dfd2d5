import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VersionMenu } from './VersionMenu';
import { VersionRow } from './VersionRow';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import type { FileItem } from '../../services/files/file-item';
import type { FileVersion } from '../../services/versions/version-item';
import { createCloudItem } from '../../services/viewer/viewer-item';
import { useItemDetailsQuery } from '../../state/files';
import { useVersionsQuery } from '../../state/versions';
import { gutters, sizes, spacing } from '../../theme/tokens';
import { BANNER_STYLE } from '../common/banner-style';
import { PagedList } from '../common/PagedList';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useOverlayTarget } from '../common/use-overlay-target';
import { describeItem } from '../files/describe-item';
import { FileThumbnail } from '../files/FileThumbnail';
import { useOpenViewer } from '../viewer/use-open-viewer';

export function VersionsScreen({ navigation, route }: MainScreenProps<'Versions'>): ReactNode {
  const { t } = useTranslation('versions');
  const backLink = useBackLink();
  const file = useItemDetailsQuery(route.params.file.id).data ?? route.params.file;
  const versionsQuery = useVersionsQuery(file.id);
  const menu = useOverlayTarget<FileVersion>();

  return (
    <Screen header={<Header title={t('title')} back={backLink} />}>
      <StaleDataBanner query={versionsQuery} style={BANNER_STYLE} />
      <PagedList
        query={versionsQuery}
        header={<VersionsHeader file={file} />}
        renderItem={({ item: fileVersion }) => (
          <VersionRow
            fileVersion={fileVersion}
            onPress={() =>
              navigation.navigate('VersionViewer', { fileName: file.name, fileVersion })
            }
            onOpenMenu={() => menu.open(fileVersion)}
          />
        )}
        emptyState={
          <EmptyState icon="time-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
      {menu.target && (
        <VersionMenu fileVersion={menu.target} isVisible={menu.isVisible} onClose={menu.close} />
      )}
    </Screen>
  );
}

function VersionsHeader({ file }: { file: FileItem }): ReactNode {
  const { t } = useTranslation('versions');
  const openViewer = useOpenViewer();
  return (
    <>
      <Text variant="footnote" color="textTertiary" style={styles.note}>
        {t('note')}
      </Text>
      <ListRow
        leading={<FileThumbnail item={file} size={sizes.tile} />}
        title={file.name}
        subtitle={describeItem(file)}
        indicators={<Badge tone="success" label={t('current')} />}
        onPress={() => openViewer([createCloudItem(file)], file.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: gutters.list, paddingBottom: spacing.sm },
});
