import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Breadcrumb } from './Breadcrumb';
import { FileShortcuts } from './FileShortcuts';
import { type CurrentFolder, useFolderStack } from './use-folder-navigation';
import { ViewButtons } from './ViewButtons';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useBackLink } from '../../navigation/use-back-link';
import type { FileItem } from '../../services/files/file-item';
import { spacing } from '../../theme/tokens';
import { ShareFolderButton } from '../sharing/ShareFolderButton';

interface FolderHeaderProps {
  folder: CurrentFolder;
  hasItems: boolean;
  onSelect: () => void;
  onSearch: () => void;
  onOpenMenu: (item: FileItem) => void;
}

export function FolderHeader({
  folder: { id, name, ancestors, item },
  hasItems,
  onSelect,
  onSearch,
  onOpenMenu,
}: FolderHeaderProps): ReactNode {
  const { t } = useTranslation('files');
  const backLink = useBackLink();
  const { rootName, openAncestor } = useFolderStack();
  const isRoot = id === null;

  return (
    <>
      <Header
        title={name}
        back={isRoot ? undefined : backLink}
        actions={
          <>
            <IconButton
              icon="checkmark-circle-outline"
              label={t('select')}
              disabled={!hasItems}
              onPress={onSelect}
            />
            <ViewButtons />
            <IconButton icon="search-outline" label={t('search.open')} onPress={onSearch} />
          </>
        }
      />
      <View style={styles.secondLine}>
        {isRoot ? (
          <FileShortcuts />
        ) : (
          <Breadcrumb
            ancestors={[{ id: null, name: rootName }, ...ancestors]}
            currentName={name}
            onSelect={(index) => openAncestor(ancestors[index - 1])}
            trailing={
              item && (
                <>
                  {item.role === 'owner' && <ShareFolderButton folder={item} />}
                  <IconButton
                    icon="ellipsis-horizontal-circle-outline"
                    label={t('folderMenu')}
                    onPress={() => onOpenMenu(item)}
                  />
                </>
              )
            }
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Its touch targets have enough padding, so it takes over the header's.
  secondLine: { marginTop: -spacing.sm },
});
