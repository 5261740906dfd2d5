import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CandidateListProps } from './candidate-list-props';
import { CandidateTile } from './CandidateTile';
import { ComparisonView } from './ComparisonView';
import { buildGridRows, COLUMN_COUNT, type GridSection } from './grid-rows';
import { useOpenAsset } from './use-open-asset';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { formatDateTime, formatMonth } from '../../lib/format-date';
import { isCandidateSelected } from '../../services/cleanup/selection';
import type { CleanupCandidate, CleanupCategory } from '../../state/cleanup';
import { gutters, spacing } from '../../theme/tokens';
import { useOverlayTarget } from '../common/use-overlay-target';

export function CandidateGrid({
  category,
  page: { candidates, remainder },
  selection,
  onToggle,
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
                hasTotals={row.section !== partialSection}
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

function SectionHeading({
  category,
  section,
  hasTotals,
}: {
  category: CleanupCategory;
  section: GridSection;
  hasTotals: boolean;
}): ReactNode {
  const { t } = useTranslation('cleanup');
  const { createdAt, referenceId } = section.firstItem;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="subheadStrong">
        {referenceId === null ? formatMonth(createdAt) : formatDateTime(createdAt)}
      </Text>
      {hasTotals && (
        <Text variant="footnote" color="textTertiary" isTabular>
          {t('summaryLine', {
            first: t(`categories.${category}.count`, { count: section.items.length }),
            second: formatBytes(section.sizeBytes),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: gutters.list,
  },
  row: { flexDirection: 'row', paddingHorizontal: gutters.list - spacing.xxs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xxs },
});
