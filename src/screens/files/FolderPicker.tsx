import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NewFolderDialog } from './actions/NewFolderDialog';
import { Breadcrumb, type FolderReference } from './Breadcrumb';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TypeTile } from '../../components/TypeTile';
import type { FileItem } from '../../services/files/file-item';
import { type ListingQuery, useFolderItemsQuery } from '../../state/files';
import { gutters, spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';

export type PickedFolder = FolderReference & Pick<FileItem, 'role'>;

interface PickerContentProps {
  confirmLabel: string;
  /** Defaults to the user's own root. */
  root?: PickedFolder;
  /** Folders that cannot be opened or picked. */
  excludedIds?: readonly string[];
  /** Returns the reason why `folder` cannot be picked. */
  validate?: (folder: PickedFolder, children: readonly FileItem[]) => string | undefined;
  onPick: (folder: PickedFolder) => void;
}

interface FolderPickerProps extends PickerContentProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function FolderPicker({
  isVisible,
  title,
  onClose,
  ...contentProps
}: FolderPickerProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} title={title} height="full" onClose={onClose}>
      <PickerContent {...contentProps} />
    </Sheet>
  );
}

function PickerContent({
  confirmLabel,
  root,
  excludedIds = [],
  validate,
  onPick,
}: PickerContentProps): ReactNode {
  const { t } = useTranslation('files');
  const [openedFolders, setOpenedFolders] = useState<PickedFolder[]>([]);
  const [isCreating, setIsCreating] = useState(false);
  const rootFolder: PickedFolder = root ?? { id: null, name: t('title'), role: 'owner' };
  const folder = openedFolders.at(-1) ?? rootFolder;
  const itemsQuery = useFolderItemsQuery(folder.id);
  const isReadOnly = folder.role === 'viewer';
  const blockReason = isReadOnly ? t('picker.readOnly') : validate?.(folder, itemsQuery.data ?? []);
  const openFolder = (child: FileItem) => setOpenedFolders([...openedFolders, child]);

  return (
    <View style={styles.fill}>
      <Breadcrumb
        ancestors={[rootFolder, ...openedFolders].slice(0, -1)}
        currentName={folder.name}
        onSelect={(index) => setOpenedFolders(openedFolders.slice(0, index))}
      />
      <View style={styles.fill}>
        <PagedList
          key={folder.id}
          query={selectFolders(itemsQuery)}
          renderItem={({ item }) => (
            <ListRow
              leading={<TypeTile type="folder" />}
              title={item.name}
              accessibilityLabel={t('picker.open', { name: item.name })}
              hasChevron
              disabled={excludedIds.includes(item.id)}
              onPress={() => openFolder(item)}
            />
          )}
          emptyState={
            <EmptyState
              icon="folder-open-outline"
              title={t('picker.empty.title')}
              message={t('picker.empty.message')}
            />
          }
        />
      </View>
      <View style={styles.footer}>
        {blockReason ? (
          <Text variant="footnote" color="textTertiary" align="center">
            {blockReason}
          </Text>
        ) : null}
        <ButtonRow>
          <Button
            label={t('newFolder.title')}
            variant="secondary"
            disabled={isReadOnly}
            onPress={() => setIsCreating(true)}
          />
          <Button
            label={confirmLabel}
            disabled={blockReason !== undefined}
            onPress={() => onPick(folder)}
          />
        </ButtonRow>
      </View>
      <NewFolderDialog
        parent={folder}
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={openFolder}
      />
    </View>
  );
}

/** The whole listing is fetched, since that one is cached for offline use. Its folders come first. */
function selectFolders(query: ListingQuery): ListingQuery {
  if (!query.data) return query;
  const folders = query.data.filter((item) => item.kind === 'folder');
  const hasNextPage = query.hasNextPage && folders.length === query.data.length;
  return { ...query, data: folders, hasNextPage };
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: gutters.list },
});
