import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listInfoFields } from './info-fields';
import { InfoRow } from './InfoRow';
import { getSheetHeader } from './sheet-header';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { FileItem } from '../../services/files/file-item';
import { useFolderSummaryQuery, useItemDetailsQuery } from '../../state/files';
import { gutters, spacing } from '../../theme/tokens';
import { BANNER_STYLE } from '../common/banner-style';
import { RetryBanner } from '../common/RetryBanner';

interface FileInfoSheetProps {
  item: FileItem;
  isVisible: boolean;
  onClose: () => void;
}

export function FileInfoSheet({ item, ...sheetProps }: FileInfoSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} {...getSheetHeader([item])}>
      <InfoFields item={item} />
    </Sheet>
  );
}

function InfoFields({ item }: { item: FileItem }): ReactNode {
  const { t } = useTranslation('files');
  const detailsQuery = useItemDetailsQuery(item.id);
  const summaryQuery = useFolderSummaryQuery(item);
  const failedQueries = [detailsQuery, summaryQuery].filter((query) => query.isLoadingError);
  const retryQueries = () => failedQueries.forEach((query) => void query.refetch());

  return (
    <ScrollView alwaysBounceVertical={false}>
      {failedQueries.length > 0 && (
        <View style={BANNER_STYLE}>
          <RetryBanner
            icon="cloud-offline-outline"
            message={t('info.unavailable')}
            onRetry={retryQueries}
          />
        </View>
      )}
      {listInfoFields(item, detailsQuery.data, summaryQuery.data).map((field) => (
        <InfoRow key={field.label} {...field} />
      ))}
      {item.sha256 ? (
        <View style={styles.checksum}>
          <Text color="textSecondary">{t('info.checksum')}</Text>
          <Text variant="mono" color="textTertiary" selectable>
            {item.sha256}
          </Text>
        </View>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  checksum: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: gutters.list },
});
