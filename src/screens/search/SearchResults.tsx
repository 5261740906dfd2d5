import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { FileItem } from '../../services/files/file-item';
import { splitByMatches } from '../../services/files/name-search';
import { useSearchQuery } from '../../state/search';
import { opacities } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { useFileActions } from '../files/actions/use-file-actions';
import { FileRow } from '../files/FileRow';
import { useOpenItem } from '../files/use-folder-navigation';

interface SearchResultsProps {
  searchText: string;
  categories: Schemas['FileCategory'][];
}

export function SearchResults({ searchText, categories }: SearchResultsProps): ReactNode {
  const { t } = useTranslation('files');
  const query = useSearchQuery(searchText, categories);
  const fileActions = useFileActions();
  const openItem = useOpenItem();
  // The previous results stay, dimmed, until those of the new text arrive.
  const isOutdated = query.isPlaceholderData;

  function renderItem({ item }: { item: FileItem }) {
    return (
      <FileRow
        item={item}
        title={splitByMatches(item.name, searchText).map(({ text, isMatch }, index) => (
          <Text
            key={index}
            variant={isMatch ? 'subheadStrong' : 'subhead'}
            color={isMatch ? 'textPrimary' : 'textSecondary'}
          >
            {text}
          </Text>
        ))}
        onPress={() => {
          Keyboard.dismiss();
          openItem(item, query.data ?? []);
        }}
        onOpenMenu={() => {
          Keyboard.dismiss();
          fileActions.showMenu([item]);
        }}
      />
    );
  }

  const noMatches = (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('search.empty.title')}
      message={t('search.empty.message')}
    />
  );

  return (
    <>
      <View aria-busy={isOutdated} style={[styles.results, isOutdated && styles.outdated]}>
        <PagedList
          query={query}
          renderItem={renderItem}
          emptyState={isOutdated ? <ListSkeleton /> : noMatches}
        />
      </View>
      {fileActions.overlays}
    </>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  outdated: { opacity: opacities.pressed },
});
