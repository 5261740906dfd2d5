import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { gutters, spacing } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';

interface SelectionHeaderProps {
  count: number;
  onCancel: () => void;
  isAllSelected?: boolean;
  onToggleAll?: () => void;
}

export function SelectionHeader({
  count,
  onCancel,
  isAllSelected = false,
  onToggleAll,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation('common');
  const isLargeText = useLargeText();
  const heading = (
    <Text role="heading" variant="headline" isTabular>
      {t('selection.count', { count })}
    </Text>
  );

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.start}>
          <Button label={t('cancel')} variant="text" size="small" onPress={onCancel} />
        </View>
        {!isLargeText && heading}
        <View style={styles.end}>
          {onToggleAll && (
            <Button
              label={isAllSelected ? t('selection.deselectAll') : t('selection.selectAll')}
              variant="text"
              size="small"
              onPress={onToggleAll}
            />
          )}
        </View>
      </View>
      {isLargeText && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingHorizontal: gutters.list },
  bar: { flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
});
