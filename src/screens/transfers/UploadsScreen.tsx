import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadRow } from './UploadRow';
import { UploadsToolbar } from './UploadsToolbar';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BAR_CLEARANCE } from '../../components/FloatingBar';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useBottomInset } from '../../components/use-bottom-inset';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { type ListedState, useUploadsQuery, useUploadStatus } from '../../state/uploads';
import { gutters, spacing } from '../../theme/tokens';
import { ListPlaceholder } from '../common/ListPlaceholder';

const SECTIONS: ListedState[] = ['failed', 'queued', 'completed'];

export function UploadsScreen({ navigation }: MainScreenProps<'Uploads'>): ReactNode {
  const { t } = useTranslation('transfers');
  const paddingBottom = useBottomInset() + FLOATING_BAR_CLEARANCE;
  const status = useUploadStatus((currentStatus) => currentStatus);
  const uploadsQuery = useUploadsQuery();
  const rows = SECTIONS.flatMap((state) => {
    const uploads = uploadsQuery.data?.[state] ?? [];
    return uploads.length > 0 ? [state, ...uploads] : [];
  });

  return (
    <Screen header={<Header back={useBackLink()} title={t('title')} />}>
      {status.quotaFailureCount > 0 && (
        <View style={styles.banner}>
          <Banner
            tone="danger"
            title={t('storageFull')}
            message={t('storageFullMessage')}
            action={{ label: t('seePlans'), onPress: () => navigation.navigate('Plan') }}
          />
        </View>
      )}
      {rows.length === 0 ? (
        <ListPlaceholder query={uploadsQuery}>
          <EmptyState
            icon="cloud-upload-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </ListPlaceholder>
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : `${row.state}/${row.id}`)}
          getItemType={(row) => typeof row}
          renderItem={({ item: row }) =>
            typeof row === 'string' ? (
              <View style={styles.section}>
                <SectionLabel>
                  {t(`sections.${row}`, { count: status[`${row}Count`] })}
                </SectionLabel>
              </View>
            ) : (
              <UploadRow upload={row} />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
      <UploadsToolbar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: gutters.list },
  section: { paddingTop: spacing.sm },
});
