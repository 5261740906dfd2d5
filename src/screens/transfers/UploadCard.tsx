import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { UploadProgressSummary } from './UploadProgressSummary';
import { UploadResultSummary } from './UploadResultSummary';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../components/use-bottom-inset';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useWakeLock } from '../../state/background';
import { useAccount } from '../../state/services-context';
import { useUploadStatus } from '../../state/uploads';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';
import { useLargeText, useScaledSize } from '../../theme/use-large-text';
import { usePlansAction } from '../common/use-plans-action';

const MIN_HEIGHT = 72;
const SUCCESS_DISPLAY_MS = 4_000;

/** The padding that a list adds so that its last row clears the card. */
export function useUploadCardClearance(): number {
  const clearance = useScaledSize(MIN_HEIGHT) + spacing.md;
  return useUploadStatus(({ firstUpload }) => (firstUpload ? clearance : 0));
}

interface UploadCardProps {
  /** The height of the controls that the card floats above. */
  bottomClearance?: number;
}

/** Appears while the upload queue has something to report. */
export function UploadCard({ bottomClearance = 0 }: UploadCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const navigation = useMainNavigation();
  const plansAction = usePlansAction();
  const bottom = useBottomInset() + bottomClearance;
  const status = useUploadStatus((currentStatus) => currentStatus);
  const { firstUpload, queuedCount, quotaFailureCount, isWaitingForServer } = status;
  // Locking the screen suspends the app, and these uploads with it.
  useWakeLock(queuedCount > 0 && !isWaitingForServer);
  useAutoDismiss(firstUpload?.state === 'completed');
  if (!firstUpload) return null;

  return (
    <View style={[styles.card, !isLargeText && styles.inline, { bottom }]}>
      <Touchable onPress={() => navigation.navigate('Uploads')} style={styles.summary}>
        {queuedCount > 0 ? (
          <UploadProgressSummary status={status} upload={firstUpload} />
        ) : (
          <UploadResultSummary status={status} upload={firstUpload} />
        )}
      </Touchable>
      {queuedCount === 0 && quotaFailureCount > 0 && (
        <Button {...plansAction} size="small" variant={isLargeText ? 'text' : 'primary'} />
      )}
    </View>
  );
}

function useAutoDismiss(hasSucceeded: boolean): void {
  const { uploadQueue } = useAccount();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!hasSucceeded || !isFocused) return;
    const timer = setTimeout(() => void uploadQueue.clearCompleted(), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [hasSucceeded, isFocused, uploadQueue]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...getFloatingStyle(colors),
    position: 'absolute',
    left: gutters.group,
    right: gutters.group,
    paddingHorizontal: gutters.group,
    borderRadius: radii.floating,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
}));
