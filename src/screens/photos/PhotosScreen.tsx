import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyTimeline } from './EmptyTimeline';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSelectionBar } from './PhotoSelectionBar';
import { PhotosHeader } from './PhotosHeader';
import { TimelineBanner } from './TimelineBanner';
import { TotalsStrip } from './TotalsStrip';
import { useGridDensity } from './use-grid-density';
import { useSelectionActions } from './use-selection-actions';
import { Screen } from '../../components/Screen';
import type { GridRow } from '../../services/photos/grid-layout';
import {
  selectMonths,
  type TileSelection,
  toTileFilter,
} from '../../services/photos/tile-selection';
import { useTimelineOverviewQuery, useTimelineSyncQuery } from '../../state/photos';
import { useIsSaveIdle } from '../../state/save-to-phone';
import { useAccount } from '../../state/services-context';
import { gutters, spacing } from '../../theme/tokens';
import { useErrorToast } from '../common/use-error-toast';
import { useHardwareBack } from '../common/use-hardware-back';
import { SaveCard } from '../save-to-phone/SaveCard';
import { useSaveToPhone } from '../save-to-phone/use-save-to-phone';

export function PhotosScreen(): ReactNode {
  const { changeFeed, library } = useAccount();
  const syncQuery = useTimelineSyncQuery(useIsFocused());
  const overviewQuery = useTimelineOverviewQuery();
  const { months = [], totals } = overviewQuery.data ?? {};
  const allTiles = toTileFilter(selectMonths(months));

  const listRef = useRef<FlashListRef<GridRow>>(null);
  const density = useGridDensity(listRef, months);
  useScrollToTop(listRef);

  const [selection, setSelection] = useState<TileSelection | null>(null);
  const endSelection = () => setSelection(null);
  useHardwareBack(selection !== null, endSelection);

  const showError = useErrorToast();
  const save = useSaveToPhone();
  const hasSaveCard = !useIsSaveIdle() && !save.isProgressVisible && selection === null;
  const { actions, overlays } = useSelectionActions({
    onSave: (tiles) => save.startSave({ tiles }),
    onFinished: endSelection,
  });

  async function refreshTimeline() {
    changeFeed.requestPull();
    await Promise.all([library.scan(), syncQuery.refetch(), overviewQuery.refetch()]);
  }

  const header = (
    <PhotosHeader
      months={months}
      density={density}
      selection={selection}
      onSelectionChange={setSelection}
    />
  );
  return (
    <Screen header={header}>
      {totals && months.length > 0 ? (
        <>
          <View style={styles.summary}>
            <TotalsStrip
              totals={totals}
              onBackUpAll={() => void actions.backUp(allTiles).catch(showError)}
              onSaveAll={() => save.startSave({ tiles: allTiles })}
            />
            <TimelineBanner
              hasSyncFailed={syncQuery.isError}
              onRetry={() => void refreshTimeline()}
            />
          </View>
          <PhotoGrid
            listRef={listRef}
            months={months}
            density={density}
            selection={selection}
            hasFloatingBar={hasSaveCard || selection !== null}
            onSelectionChange={setSelection}
            onRefresh={refreshTimeline}
          />
        </>
      ) : (
        <EmptyTimeline
          isLoading={overviewQuery.isPending || syncQuery.isPending}
          error={overviewQuery.error ?? syncQuery.error}
          onRefresh={refreshTimeline}
        />
      )}
      {selection && <PhotoSelectionBar filter={toTileFilter(selection)} actions={actions} />}
      {hasSaveCard && <SaveCard onPress={save.showProgress} />}
      {overlays}
      {save.overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: gutters.list, paddingBottom: spacing.xs },
});
