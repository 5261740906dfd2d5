import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBackupItemsQuery } from '../../state/backup';
import { createThemedStyles } from '../../theme/themed-styles';
import { opacities, radii, spacing } from '../../theme/tokens';
import { AssetThumbnail } from '../common/AssetThumbnail';

const SLOT_COUNT = 5;
/** The queue takes more slots only when there are too few verified items to fill the others. */
const QUEUE_SLOT_COUNT = 2;

/** The newest verified items, then the next queued ones, which are dimmed. */
export function BackupStrip(): ReactNode {
  const styles = useStyles();
  const { data: verifiedItems = [] } = useBackupItemsQuery('verified', SLOT_COUNT);
  const { data: queuedItems = [] } = useBackupItemsQuery('queued', SLOT_COUNT);
  const verifiedSlotCount = SLOT_COUNT - Math.min(queuedItems.length, QUEUE_SLOT_COUNT);
  const items = [...verifiedItems.slice(0, verifiedSlotCount), ...queuedItems];
  if (items.length === 0) return null;

  const slots = Array.from({ length: SLOT_COUNT }, (_, index) => items[index]);
  return (
    <View aria-hidden style={styles.strip}>
      {slots.map((item, index) => (
        <View key={index} style={[styles.slot, item?.state !== 'verified' && styles.dimmedSlot]}>
          {item && <AssetThumbnail assetId={item.assetId} radius={radii.md} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: spacing.sm },
  slot: { flex: 1, borderRadius: radii.md, backgroundColor: colors.controlBackground },
  dimmedSlot: { opacity: opacities.disabled },
}));
