import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DuplicateGroupCard } from './DuplicateGroupCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingBar, useFloatingBarClearance } from '../../components/FloatingBar';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useBottomInset } from '../../components/use-bottom-inset';
import { formatBytes } from '../../lib/format-bytes';
import { useBackLink } from '../../navigation/use-back-link';
import {
  listSelectedCopies,
  selectExtraCopies,
} from '../../services/cloud-storage/duplicate-selection';
import { useConfirmCopiesMutation, useDuplicateGroupsQuery } from '../../state/cloud-storage';
import { gutters, spacing } from '../../theme/tokens';
import { BANNER_STYLE } from '../common/banner-style';
import { ListPlaceholder } from '../common/ListPlaceholder';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useErrorToast } from '../common/use-error-toast';
import { useDeleteItems } from '../files/actions/use-delete-items';

export function CloudDuplicatesScreen(): ReactNode {
  const { t } = useTranslation('cloudStorage');
  const backLink = useBackLink();
  const groupsQuery = useDuplicateGroupsQuery();
  const confirmCopies = useConfirmCopiesMutation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { deleteItems, dialog } = useDeleteItems(() => setSelectedIds(new Set()));
  const paddingBottom = useBottomInset() + useFloatingBarClearance();
  const header = <Header back={backLink} title={t('duplicates.title')} />;

  const groups = groupsQuery.data ?? [];
  const selectedCopies = listSelectedCopies(groups, selectedIds);
  const selectedBytes = selectedCopies.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  function trashSelection() {
    confirmCopies.mutate(selectedIds, {
      onSuccess(copies) {
        if (copies.length > 0) deleteItems(copies, { hasOtherCopies: true });
        else showToast({ message: t('duplicates.lastCopies'), tone: 'neutral' });
      },
      onError: showError,
    });
  }

  if (groups.length === 0) {
    return (
      <Screen header={header} background="pageBackground">
        <ListPlaceholder query={groupsQuery} skeleton={<GroupSkeleton />}>
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('duplicates.empty.title')}
            message={t('duplicates.empty.message')}
          />
        </ListPlaceholder>
      </Screen>
    );
  }
  return (
    <Screen header={header} background="pageBackground">
      <StaleDataBanner query={groupsQuery} style={BANNER_STYLE} />
      <FlashList
        data={groups}
        keyExtractor={({ sha256 }) => sha256}
        renderItem={({ item: group }) => (
          <DuplicateGroupCard
            group={group}
            selectedIds={selectedIds}
            onSelectionChange={setSelectedIds}
          />
        )}
        contentContainerStyle={{ paddingBottom }}
      />
      <FloatingBar>
        <Text variant="footnote" color="textSecondary" align="center">
          {t('duplicates.note')}
        </Text>
        {selectedCopies.length > 0 ? (
          <Button
            label={t('duplicates.trash', { size: formatBytes(selectedBytes) })}
            isLoading={confirmCopies.isPending}
            onPress={trashSelection}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('duplicates.select')}
            disabled={selectExtraCopies(groups).size === 0}
            onPress={() => setSelectedIds(selectExtraCopies(groups))}
          />
        )}
      </FloatingBar>
      {dialog}
    </Screen>
  );
}

function GroupSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <SettingsGroup>
        <ListSkeleton rowCount={4} />
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: gutters.group, paddingTop: spacing.sm },
});
