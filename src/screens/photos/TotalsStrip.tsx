import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TotalsSheet } from './TotalsSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { canReadLibrary } from '../../services/media-permission';
import { useLibraryTotalsQuery, useMediaPermission } from '../../state/library';
import type { TimelineTotals } from '../../state/photos';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

interface TotalsStripProps {
  totals: TimelineTotals;
  onBackUpAll: () => void;
  onSaveAll: () => void;
}

export function TotalsStrip(props: TotalsStripProps): ReactNode {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { backedUpCount, notBackedUpCount, cloudCount } = props.totals;
  const hasAccess = canReadLibrary(useMediaPermission());
  const { data: libraryTotals } = useLibraryTotalsQuery();
  // Without photo access, the number of photos on the phone is unknown.
  if (!hasAccess || !libraryTotals) return null;

  // The timeline's own count falls as hashing merges identical assets into one tile.
  const assetCount = libraryTotals.photo.assetCount + libraryTotals.video.assetCount;
  const isAllBackedUp = backedUpCount > 0 && notBackedUpCount === 0;

  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.strip}>
        <Icon name="phone-portrait-outline" size="sm" color="textSecondary" />
        <View style={styles.counts}>
          <Text variant="footnoteMedium" color="textSecondary" isTabular>
            {t('totals.onPhone', { count: assetCount })}
          </Text>
          <Text
            variant="footnoteStrong"
            color={isAllBackedUp ? 'success' : 'textSecondary'}
            isTabular
          >
            {isAllBackedUp ? t('totals.allInCloud') : t('totals.inCloud', { count: cloudCount })}
          </Text>
        </View>
        <Icon name="chevron-forward" size="xs" color="textTertiary" />
      </Touchable>
      <TotalsSheet {...props} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  counts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
