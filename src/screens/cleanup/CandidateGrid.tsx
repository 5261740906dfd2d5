import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CandidateListProps } from './candidate-list-props';
import { CandidateTile } from './CandidateTile';
import { ComparisonView } from './ComparisonView';
import { buildGridRows, COLUMN_COUNT } from './grid-rows';
import { SectionHeading } from './SectionHeading';
import { useOpenAsset } from './use-open-asset';
import { Overlay } from '../../components/Overlay';
import { isCandidateSelected } from '../../services/cleanup/selection';
import type { CleanupCandidate } from '../../state/cleanup';
import { gutters, spacing } from '../../theme/tokens';
import { useOverlayTarget } from '../common/use-overlay-target';

export function CandidateGrid({
  category,
  page: { candidates, remainder },
  selection,
  onToggle,
  onToggleMonth,
  onEndReached,
  paddingBottom,
}: CandidateListProps): ReactNode {
  const rows = useMemo(() => buildGridRows(candidates), [candidates]);
  const partialSection = remainder.length > 0 ? rows.at(-1)?.section : undefined;
  const openAsset = useOpenAsset(candidates);
  const { target: comparedItem, ...comparison } = useOverlayTarget<CleanupCandidate>();

  return (
    <>
      <FlashList
        data={rows}
        extraData={selection}
        keyExtractor={(row) => row.key}
        renderItem={({ item: row }) => (
          <>
            {row.isFirstInSection && (
              <SectionHeading
                category={category}
                section={row.section}
                isComplete={row.section !== partialSection}
                selection={selection}
                onToggleMonth={onToggleMonth}
              />
            )}
            <View style={styles.row}>
              {row.items.map((item, columnIndex) => (
                <View key={columnIndex} style={styles.cell}>
                  <CandidateTile
                    item={item}
                    isSelected={isCandidateSelected(selection, item)}
                    onToggle={onToggle}
                    onOpen={item.referenceId === null ? openAsset : comparison.open}
                  />
                </View>
              ))}
            </View>
          </>
        )}
        onEndReached={onEndReached}
        onEndReachedThreshold={5}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
      <Overlay
        isVisible={comparison.isVisible}
        onClose={comparison.close}
        onBackdropPress={comparison.close}
      >
        {comparedItem && (
          <ComparisonView
            item={comparedItem}
            group={candidates.filter(({ referenceId }) => referenceId === comparedItem.referenceId)}
            selection={selection}
            onItemChange={comparison.open}
            onToggle={onToggle}
            onClose={comparison.close}
          />
        )}
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: gutters.list - spacing.xxs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xxs },
});
