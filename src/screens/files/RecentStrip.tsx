import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FileThumbnail } from './FileThumbnail';
import { useOpenItem } from './use-folder-navigation';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge } from '../../lib/format-date';
import type { FileItem } from '../../services/files/file-item';
import { useRecentFilesQuery } from '../../state/files';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, sizes, spacing } from '../../theme/tokens';
import { useScaledSize } from '../../theme/use-large-text';

const CARD_WIDTH = 120;
/** With fewer files the strip would only repeat the list below it. */
const MIN_FILE_COUNT = 4;

export function RecentStrip({ onOpenMenu }: { onOpenMenu: (item: FileItem) => void }): ReactNode {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const cardWidth = useScaledSize(CARD_WIDTH);
  const openItem = useOpenItem();
  const { data: files = [] } = useRecentFilesQuery();
  if (files.length < MIN_FILE_COUNT) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>{t('recent')}</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {files.map((file) => (
          <Touchable
            key={file.id}
            aria-label={t('recentFile', { name: file.name })}
            onPress={() => openItem(file, files)}
            onLongPress={() => onOpenMenu(file)}
            style={[styles.card, { width: cardWidth }]}
          >
            <FileThumbnail item={file} size={sizes.tile} />
            <View>
              <Text variant="footnoteMedium" numberOfLines={1} ellipsizeMode="middle">
                {file.name}
              </Text>
              <Text variant="caption" color="textTertiary">
                {formatAge(file.updatedAt)}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  cards: { gap: spacing.sm, paddingHorizontal: gutters.list, paddingBottom: spacing.md },
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
