import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SearchResults } from './SearchResults';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { SearchField } from '../../components/SearchField';
import { useBottomInset } from '../../components/use-bottom-inset';
import { useIsOnline } from '../../state/device';
import { BANNER_STYLE } from '../common/banner-style';
import { useHardwareBack } from '../common/use-hardware-back';
import { RefusalBanner } from '../files/RefusalBanner';

const CATEGORIES_BY_FILTER = {
  all: [],
  folders: ['folder'],
  photos: ['image'],
  videos: ['video'],
  documents: ['pdf', 'document'],
  audio: ['audio'],
  archives: ['archive'],
} satisfies Record<string, Schemas['FileCategory'][]>;

type Filter = keyof typeof CATEGORIES_BY_FILTER;

const FILTERS = Object.keys(CATEGORIES_BY_FILTER) as Filter[];

/** Takes the place of a Folder screen's content. It searches all folders, and shared items. */
export function SearchMode({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('files');
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const hasCriteria = searchText.trim() !== '' || filter !== 'all';
  useHardwareBack(true, onClose);

  return (
    <Screen
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.placeholder')}
          onCancel={onClose}
        />
      }
    >
      <RefusalBanner style={BANNER_STYLE} />
      {!isOnline && (
        <View style={BANNER_STYLE}>
          <Banner icon="cloud-offline-outline" message={t('search.offline')} />
        </View>
      )}
      <Chips
        options={FILTERS.map((value) => ({ value, label: t(`search.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {/* The keyboard covers the tab bar, which the list already clears. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.results}
      >
        {hasCriteria ? (
          <SearchResults searchText={searchText} categories={CATEGORIES_BY_FILTER[filter]} />
        ) : (
          <ScrollArea>
            <EmptyState
              icon="search-outline"
              title={t('search.prompt.title')}
              message={t('search.prompt.message')}
            />
          </ScrollArea>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
