import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { formatAge } from '../../lib/format-date';
import { createCloudItem } from '../../services/viewer/viewer-item';
import { useItemDetailsQuery } from '../../state/files';
import { spacing } from '../../theme/tokens';
import { usePlansAction } from '../common/use-plans-action';
import { useOpenViewer } from '../viewer/use-open-viewer';

interface ConversionJobRowProps {
  job: Schemas['ConversionJobResponse'];
  /** A result counts against the quota of the source's owner. */
  isOwner: boolean;
}

export function ConversionJobRow({ job, isOwner }: ConversionJobRowProps): ReactNode {
  const { t } = useTranslation(['convert', 'viewer']);
  const plansAction = usePlansAction();
  if (job.state === 'done') return job.resultId ? <ResultRow fileId={job.resultId} /> : null;

  if (job.state === 'failed') {
    const failure = job.failure ?? 'converter_crashed';
    return (
      <ListRow
        leading={<IconTile icon="alert-circle" tone="danger" />}
        title={t('failedTitle', { format: t(`formats.${job.targetFormat}.name`) })}
      >
        <Text variant="footnoteMedium" color="danger">
          {t(`viewer:failures.${failure}.title`)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t(`viewer:failures.${failure}.message`)}
        </Text>
        {failure === 'quota_exceeded' && isOwner && (
          <View style={styles.action}>
            <Button {...plansAction} variant="secondary" size="small" />
          </View>
        )}
      </ListRow>
    );
  }

  return (
    <ListRow
      leading={<IconTile icon="swap-horizontal" />}
      title={t('jobTitle', { format: t(`formats.${job.targetFormat}.name`) })}
      subtitle={t(`states.${job.state}`)}
      trailing={<Spinner />}
    />
  );
}

/** Shows nothing once the result has been deleted. */
function ResultRow({ fileId }: { fileId: string }): ReactNode {
  const { t } = useTranslation('convert');
  const openViewer = useOpenViewer();
  const file = useItemDetailsQuery(fileId).data;
  if (!file || file.trashedAt) return null;

  return (
    <ListRow
      leading={<IconTile icon="checkmark" tone="success" />}
      title={file.name}
      subtitle={t('states.done', { age: formatAge(file.createdAt) })}
      trailing={
        <Button
          label={t('open')}
          accessibilityLabel={t('openResult', { name: file.name })}
          variant="secondary"
          size="small"
          onPress={() => openViewer([createCloudItem(file)], file.id)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { paddingTop: spacing.sm },
});
