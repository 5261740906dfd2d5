import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { formatAge, formatDate } from '../../lib/format-date';
import type { FileVersion } from '../../services/versions/version-item';
import { useAccount } from '../../state/services-context';
import { useRestoringVersionIds } from '../../state/versions';

interface VersionRowProps {
  fileVersion: FileVersion;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function VersionRow({ fileVersion, onPress, onOpenMenu }: VersionRowProps): ReactNode {
  const { t } = useTranslation('versions');
  const { user } = useAccount();
  const { version, sizeBytes, expiresAt, replacedAt, replacedByEmail: email } = fileVersion;
  const isRestoring = useRestoringVersionIds().includes(fileVersion.id);

  function describeReplacement() {
    const age = formatAge(replacedAt);
    if (email === null) return t('replacedByDeletedAccount', { age });
    return email === user.email ? t('replacedByYou', { age }) : t('replacedBy', { email, age });
  }

  return (
    <ListRow
      leading={<IconTile icon="time-outline" tone="neutral" />}
      title={t('name', { version })}
      subtitle={isRestoring ? t('restoring') : describeReplacement()}
      subtitleColor="textSecondary"
      isLoading={isRestoring}
      onPress={onPress}
      menuAction={{ label: t('menuFor', { version }), onPress: onOpenMenu }}
    >
      <Text variant="caption" color="textTertiary">
        {t('summary', { size: formatBytes(sizeBytes), date: formatDate(expiresAt) })}
      </Text>
    </ListRow>
  );
}
