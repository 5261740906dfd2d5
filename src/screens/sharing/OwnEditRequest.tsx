import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestEditButton } from './RequestEditButton';
import { Banner } from '../../components/Banner';
import { selectRequestShare, type Share } from '../../services/sharing/share';
import { gutters, spacing } from '../../theme/tokens';

/** Shows a viewer the state of their request to edit, and lets them make one. */
export function OwnEditRequest({ itemId, shares }: { itemId: string; shares: Share[] }): ReactNode {
  const { t } = useTranslation('sharing');
  const state = selectRequestShare(shares, itemId)?.editRequest?.state;
  return (
    <View style={styles.section}>
      {state === 'declined' && <Banner tone="neutral" message={t('ownRequest.declinedMessage')} />}
      {state === 'pending' ? (
        <Banner icon="time-outline" message={t('ownRequest.pendingMessage')} />
      ) : (
        <RequestEditButton itemId={itemId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: gutters.list, paddingBottom: spacing.md },
});
