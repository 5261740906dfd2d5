import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberAvatar } from './MemberAvatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { hasPendingRequest, type Share, type ShareWithRequest } from '../../services/sharing/share';
import { useIsOnline } from '../../state/device';
import { type EditDecision, useResolveRequestMutation } from '../../state/share-mutations';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';
import { useErrorToast } from '../common/use-error-toast';

/** Shows the owner a card for each pending request among `shares`. */
export function EditRequests({ shares }: { shares: readonly Share[] }): ReactNode {
  return shares
    .filter(hasPendingRequest)
    .map((share) => <EditRequestCard key={share.editRequest.id} share={share} />);
}

function EditRequestCard({ share }: { share: ShareWithRequest }): ReactNode {
  const { email, itemName, editRequest } = share;
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const showError = useErrorToast();
  const resolveRequest = useResolveRequestMutation(editRequest.id);
  // After a success the card stays until the refetch, and must not take a second decision.
  const sentDecision = resolveRequest.isError ? undefined : resolveRequest.variables;

  async function sendDecision(decision: EditDecision) {
    await resolveRequest.mutateAsync(decision);
    showToast(
      decision === 'approve'
        ? { message: t('member.roleChanged.editor', { email }) }
        : { message: t('requests.declined'), tone: 'neutral' },
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.request}>
        <MemberAvatar email={email} />
        <View accessible style={styles.text}>
          <Text variant="subheadStrong">{email}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('requests.message', { name: itemName })}
          </Text>
        </View>
      </View>
      <ButtonRow>
        {(['decline', 'approve'] as const).map((decision) => (
          <Button
            key={decision}
            label={t(`requests.${decision}`)}
            accessibilityLabel={t(`requests.${decision}For`, { email })}
            variant={decision === 'approve' ? 'primary' : 'secondary'}
            size="small"
            isLoading={sentDecision === decision}
            disabled={!isOnline || sentDecision !== undefined}
            onPress={() => void sendDecision(decision).catch(showError)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    marginHorizontal: gutters.list,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.floatingBackground,
  },
  request: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
