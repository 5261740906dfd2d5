import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeShares, describeViewers, getAccessBadge } from './describe-sharing';
import { RequestEditButton } from './RequestEditButton';
import { ShareSheet } from './ShareSheet';
import { usePresence } from './use-presence';
import { SMALL_AVATAR_SIZE, ViewerAvatars } from './ViewerAvatars';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FileItem } from '../../services/files/file-item';
import { selectRequestShare } from '../../services/sharing/share';
import { useItemSharesQuery } from '../../state/shares';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';
import { useLargeText } from '../../theme/use-large-text';

/** Says who a folder is shared with and who is viewing it. It is absent outside every share. */
export function SharedFolderBar({ folder }: { folder: FileItem }): ReactNode {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const isLargeText = useLargeText();
  const { data: shares = [] } = useItemSharesQuery(folder.id);
  const viewerEmails = usePresence(folder.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (shares.length === 0) return null;

  const hasViewers = viewerEmails.length > 0;
  const requestState = selectRequestShare(shares, folder.id)?.editRequest?.state;
  const canRequestEdit = folder.role === 'viewer' && requestState !== 'pending';
  const isDeclined = canRequestEdit && requestState === 'declined';
  const badge = getAccessBadge(folder, shares);
  const numberOfLines = isLargeText ? undefined : 1;

  return (
    <View style={[styles.bar, !isLargeText && styles.inline]}>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.summary}>
        {hasViewers ? (
          <ViewerAvatars emails={viewerEmails} />
        ) : (
          <IconTile icon="people" hue="yellow" size={SMALL_AVATAR_SIZE} />
        )}
        <View style={styles.text}>
          <Text variant="footnoteStrong" numberOfLines={numberOfLines}>
            {isDeclined ? t('requests.declined') : describeShares(folder, shares)}
          </Text>
          <Text
            variant="caption"
            color={hasViewers ? 'success' : 'textSecondary'}
            numberOfLines={numberOfLines}
          >
            {hasViewers ? describeViewers(viewerEmails) : t('actions.showDetails')}
          </Text>
        </View>
        {!canRequestEdit && (
          <>
            {badge && <Badge {...badge} />}
            <Icon name="chevron-forward" size="sm" color="textTertiary" />
          </>
        )}
      </Touchable>
      {canRequestEdit && <RequestEditButton itemId={folder.id} size="small" variant="text" />}
      <ShareSheet
        item={folder}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    marginHorizontal: gutters.list,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
