import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadRow } from './UploadRow';
import { UploadsToolbar } from './UploadsToolbar';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { useFloatingBarClearance } from '../../components/FloatingBar';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useBottomInset } from '../../components/use-bottom-inset';
import { useBackLink } from '../../navigation/use-back-link';
import { type ListedState, useUploadsQuery, useUploadStatus } from '../../state/uploads';
import { spacing } from '../../theme/tokens';
import { BANNER_STYLE } from '../common/banner-style';
import { ListPlaceholder } from '../common/ListPlaceholder';
import { usePlansAction } from '../common/use-plans-action';

const SECTIONS: ListedState[] = ['failed', 'queued', 'completed'];

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation('transfers');
  const backLink = useBackLink();
  const paddingBottom = useBottomInset() + useFloatingBarClearance();
  const status = useUploadStatus((currentStatus) => currentStatus);
  const plansAction = usePlansAction();
  const uploadsQuery = useUploadsQuery();
  const rows = SECTIONS.flatMap((state) => {
    const uploads = uploadsQuery.data?.[state] ?? [];
    return uploads.length > 0 ? [state, ...uploads] : [];
  });

  return (
    <Screen header={<Header back={backLink} title={t('title')} />}>
      {status.quotaFailureCount > 0 && (
        <View style={BANNER_STYLE}>
          <Banner
            tone="danger"
            title={t('storageFull')}
            message={t('storageFullMessage')}
            action={plansAction}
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
  section: { paddingTop: spacing.sm },
});
