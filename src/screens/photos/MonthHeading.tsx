import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTimelineMonth } from './tile-presentation';
import { Checkbox } from '../../components/Checkbox';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isMonthSelected, type TileSelection } from '../../services/photos/tile-selection';
import type { TimelineMonth } from '../../state/photos';
import { gutters, spacing } from '../../theme/tokens';

interface MonthHeadingProps {
  section: TimelineMonth;
  selection: TileSelection | null;
  onToggle: () => void;
}

export function MonthHeading({ section, selection, onToggle }: MonthHeadingProps): ReactNode {
  const { t } = useTranslation('photos');
  const month = formatTimelineMonth(section.month);
  const title = (
    <View style={styles.title}>
      <Text role="heading" variant="title3">
        {month}
      </Text>
      <Text variant="footnote" color="textTertiary" isTabular>
        {t('itemCount', { count: section.tileCount })}
      </Text>
    </View>
  );
  if (!selection) return <View style={styles.heading}>{title}</View>;

  const isSelected = isMonthSelected(selection, section);
  return (
    <Touchable
      role="checkbox"
      aria-label={t('selectMonth', { month })}
      aria-checked={isSelected}
      haptic="light"
      onPress={onToggle}
      style={styles.heading}
    >
      <Checkbox isChecked={isSelected} />
      {title}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: gutters.list,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
