import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { formatUsedBytes } from '../../lib/format-used-bytes';
import { spacing } from '../../theme/tokens';

interface UsageFiguresProps {
  usedBytes: number;
  totalBytes: number;
  freeBytes: number;
}

export function UsageFigures({ usedBytes, totalBytes, freeBytes }: UsageFiguresProps): ReactNode {
  const { t } = useTranslation('storage');
  return (
    <View style={styles.figures}>
      <Text variant="title1" isTabular>
        {formatUsedBytes(usedBytes, totalBytes)}
      </Text>
      <Text variant="footnote" color="textTertiary" style={styles.total}>
        {t('usedOf', { size: formatBytes(totalBytes) })}
      </Text>
      <Text variant="footnote" color="textTertiary" isTabular>
        {t('free', { size: formatBytes(freeBytes) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  total: { flexGrow: 1 },
});
