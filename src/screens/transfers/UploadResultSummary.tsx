import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import type { UploadStatus } from '../../services/transfers/upload-status';
import type { QueuedUpload } from '../../state/uploads';
import { spacing } from '../../theme/tokens';

interface UploadResultSummaryProps {
  status: UploadStatus;
  upload: QueuedUpload;
}

export function UploadResultSummary(props: UploadResultSummaryProps): ReactNode {
  const { t } = useTranslation('transfers');
  const { title, detail } = describeResult(props, t);
  const hasFailures = props.status.failedCount > 0;
  // Every folder in the stack has a card.
  useAnnouncement(useIsFocused() ? title : undefined);

  return (
    <>
      <IconTile
        icon={hasFailures ? 'alert-circle' : 'checkmark-circle'}
        tone={hasFailures ? 'danger' : 'success'}
      />
      <View style={styles.text}>
        <Text variant="subheadStrong">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </>
  );
}

function describeResult(
  { status, upload }: UploadResultSummaryProps,
  t: TFunction<'transfers'>,
): { title: string; detail: string } {
  if (status.quotaFailureCount > 0) {
    const detail = t('card.overQuota', { count: status.quotaFailureCount });
    return { title: t('storageFull'), detail };
  }
  if (status.failedCount > 0 && upload.failure) {
    const title = t('card.failed', { count: status.failedCount });
    return { title, detail: t(`failures.${upload.failure}`) };
  }
  const savedName = status.completedCount === 1 && upload.savedName;
  return {
    title: t('card.completed', { count: status.completedCount }),
    detail: savedName ? t('row.savedAs', { name: savedName }) : t('card.verified'),
  };
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
});
