import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditRequests } from './EditRequests';
import { SharedItemRow } from './SharedItemRow';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../state/services-context';
import { type ShareDirection, useEditRequestsQuery, useSharedItemsQuery } from '../../state/shares';
import { gutters, spacing } from '../../theme/tokens';
import { BANNER_STYLE } from '../common/banner-style';
import { PagedList } from '../common/PagedList';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useFileActions } from '../files/actions/use-file-actions';
import { RefusalBanner } from '../files/RefusalBanner';
import { useOpenItem } from '../files/use-folder-navigation';
import { useGoToFilesAction } from '../files/use-go-to-files-action';
import { UploadCard, useUploadCardClearance } from '../transfers/UploadCard';

const DIRECTIONS: readonly ShareDirection[] = ['with-me', 'by-me'];

export function SharedScreen(): ReactNode {
  const { t } = useTranslation('sharing');
  const [direction, setDirection] = useState<ShareDirection>('with-me');
  const itemsQuery = useSharedItemsQuery(direction);
  const { data: requestShares = [] } = useEditRequestsQuery();
  const fileActions = useFileActions();
  const openItem = useOpenItem();
  const bottomClearance = useUploadCardClearance();
  // Shown in both lists, because the tab's badge leads here whichever was open last.
  const editRequests = <EditRequests shares={requestShares} />;

  return (
    <Screen header={<Header title={t('tab.title')} />}>
      <View style={styles.directions}>
        <SegmentedControl
          options={DIRECTIONS.map((value) => ({ value, label: t(`tab.${value}.label`) }))}
          value={direction}
          onChange={setDirection}
        />
      </View>
      <RefusalBanner style={BANNER_STYLE} />
      <StaleDataBanner query={itemsQuery} style={BANNER_STYLE} />
      <PagedList
        key={direction}
        query={itemsQuery}
        header={editRequests}
        renderItem={({ item }) => (
          <SharedItemRow
            item={item}
            onPress={() => openItem(item, itemsQuery.data ?? [])}
            onOpenMenu={() => fileActions.showMenu([item])}
          />
        )}
        emptyState={
          <>
            {editRequests}
            <EmptySharedList direction={direction} />
          </>
        }
        bottomClearance={bottomClearance}
      />
      <UploadCard />
      {fileActions.overlays}
    </Screen>
  );
}

function EmptySharedList({ direction }: { direction: ShareDirection }): ReactNode {
  const { t } = useTranslation('sharing');
  const goToFilesAction = useGoToFilesAction();
  const { email } = useAccount().user;
  const isOwnList = direction === 'by-me';
  return (
    <EmptyState
      icon={isOwnList ? 'person-add-outline' : 'people-outline'}
      title={t(`tab.${direction}.emptyTitle`)}
      message={t(`tab.${direction}.emptyMessage`, { email })}
      action={isOwnList ? goToFilesAction : undefined}
    />
  );
}

const styles = StyleSheet.create({
  directions: { paddingHorizontal: gutters.list, paddingBottom: spacing.md },
});
