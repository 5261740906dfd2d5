import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '../../components/SettingsGroup';
import { useToast } from '../../components/ToastProvider';
import { formatBytes } from '../../lib/format-bytes';
import { formatAge } from '../../lib/format-date';
import {
  canSelectCopy,
  type DuplicateGroup,
} from '../../services/cloud-storage/duplicate-selection';
import { gutters, spacing } from '../../theme/tokens';
import { FileRow } from '../files/FileRow';

interface DuplicateGroupCardProps {
  group: DuplicateGroup;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
}

export function DuplicateGroupCard({
  group,
  selectedIds,
  onSelectionChange,
}: DuplicateGroupCardProps): ReactNode {
  const { t } = useTranslation('cloudStorage');
  const showToast = useToast();
  const size = formatBytes(group.files[0]?.sizeBytes ?? 0);

  function toggleCopy(fileId: string) {
    if (selectedIds.has(fileId)) {
      onSelectionChange(new Set([...selectedIds].filter((id) => id !== fileId)));
    } else if (canSelectCopy(group, fileId, selectedIds)) {
      onSelectionChange(new Set(selectedIds).add(fileId));
    } else {
      showToast({ message: t('duplicates.keepOne'), tone: 'neutral' });
    }
  }

  return (
    <View style={styles.group}>
      <SettingsGroup label={t('duplicates.group', { count: group.files.length, size })}>
        {group.files.map((file) => (
          <FileRow
            key={file.id}
            item={file}
            subtitle={t('duplicates.location', {
              folderName: file.parentName ?? t('duplicates.rootName'),
              age: formatAge(file.createdAt),
            })}
            isSelected={selectedIds.has(file.id)}
            onPress={() => toggleCopy(file.id)}
          />
        ))}
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: gutters.group, paddingBottom: spacing.md },
});
