import type { ReactNode } from 'react';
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
import { selectRequestShare, type Share } from '../../services/sharing/share';
import { useItemSharesQuery } from '../../state/shares';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';
import { useLargeText } from '../../theme/use-large-text';
import { useOverlayTarget } from '../common/use-overlay-target';

/** Says who a folder is shared with and who is viewing it. It is absent outside every share. */
export function SharedFolderBar({ folder }: { folder: FileItem }): ReactNode {
  const { data: shares = [] } = useItemSharesQuery(folder.id);
  const sheet = useOverlayTarget<FileItem>();
  // The sheet is a sibling of the summary, so that it stays open when the last member is removed.
  return (
    <>
      {shares.length > 0 && (
        <ShareSummary folder={folder} shares={shares} onPress={() => sheet.open(folder)} />
      )}
      {sheet.target && (
        <ShareSheet item={sheet.target} isVisible={sheet.isVisible} onClose={sheet.close} />
      )}
    </>
  );
}

interface ShareSummaryProps {
  folder: FileItem;
  shares: Share[];
  onPress: () => void;
}

function ShareSummary({ folder, shares, onPress }: ShareSummaryProps): ReactNode {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const isLargeText = useLargeText();
  const viewerEmails = usePresence(folder.id);

  const hasViewers = viewerEmails.length > 0;
  const requestState = selectRequestShare(shares, folder.id)?.editRequest?.state;
  const canRequestEdit = folder.role === 'viewer' && requestState !== 'pending';
  const isDeclined = canRequestEdit && requestState === 'declined';
  const badgeProps = canRequestEdit ? null : getAccessBadge(folder, shares);
  const badge = badgeProps && <Badge {...badgeProps} />;
  const numberOfLines = isLargeText ? undefined : 1;

  return (
    <View style={[styles.bar, !isLargeText && styles.inline]}>
      <Touchable onPress={onPress} style={styles.summary}>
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
          {isLargeText && badge}
        </View>
        {!isLargeText && badge}
        {!canRequestEdit && <Icon name="chevron-forward" size="sm" color="textTertiary" />}
      </Touchable>
      {canRequestEdit && <RequestEditButton itemId={folder.id} size="small" variant="text" />}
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
