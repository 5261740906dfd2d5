import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CandidateListProps } from './candidate-list-props';
import type { GridSection } from './grid-rows';
import { Checkbox } from '../../components/Checkbox';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatBytes } from '../../lib/format-bytes';
import { formatDateTime, formatMonth } from '../../lib/format-date';
import { isCandidateSelected } from '../../services/cleanup/selection';
import { gutters, spacing } from '../../theme/tokens';

interface SectionHeadingProps extends Pick<
  CandidateListProps,
  'category' | 'selection' | 'onToggleMonth'
> {
  section: GridSection;
  /** False while the next page may add items to `section`. */
  isComplete: boolean;
}

/** The heading of a month also selects its items. That of a group does not, as one must be kept. */
export function SectionHeading({
  category,
  section,
  isComplete,
  selection,
  onToggleMonth,
}: SectionHeadingProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const { firstItem, items, sizeBytes } = section;
  const isMonth = firstItem.referenceId === null;
  const title = isMonth ? formatMonth(firstItem.createdAt) : formatDateTime(firstItem.createdAt);
  const text = (
    <View style={styles.text}>
      <Text role="heading" variant="subheadStrong">
        {title}
      </Text>
      {isComplete && (
        <Text variant="footnote" color="textTertiary" isTabular>
          {t('summaryLine', {
            first: t(`categories.${category}.count`, { count: items.length }),
            second: formatBytes(sizeBytes),
          })}
        </Text>
      )}
    </View>
  );
  if (!isMonth || !isComplete) return <View style={styles.heading}>{text}</View>;

  const selectedCount = items.filter((item) => isCandidateSelected(selection, item)).length;
  const isMixed = selectedCount > 0 && selectedCount < items.length;
  const checkedState = isMixed ? 'mixed' : selectedCount > 0;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('selectNamed', { name: title })}
      aria-checked={checkedState}
      haptic="light"
      onPress={() => onToggleMonth(items)}
      style={styles.heading}
    >
      <Checkbox isChecked={checkedState} />
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: gutters.list,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
