import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupStatusSummary } from './BackupStatusSummary';
import { PauseButton } from './PauseButton';
import { getStatusName, type StatusName } from './status-presentation';
import { useStatusAction } from './use-status-action';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useBackupStatus } from '../../state/backup';
import { spacing } from '../../theme/tokens';
import { useLargeText } from '../../theme/use-large-text';
import { UpgradeButton } from '../plan/UpgradeButton';

/** A backup that is waiting can be paused on the Backup screen; Home shows its link instead. */
const WAITING_STATUS_NAMES: StatusName[] = ['offline', 'wifi', 'charging', 'server_unreachable'];
/** Nothing is backed up until the user acts. */
const BLOCKED_STATUS_NAMES: StatusName[] = ['off', 'no_albums', 'permission', 'location_access'];

interface BackupStatusCardProps {
  /** Opens the Backup screen. */
  onPress?: () => void;
  children?: ReactNode;
}

export function BackupStatusCard({ onPress, children }: BackupStatusCardProps): ReactNode {
  const isLargeText = useLargeText();
  const statusName = useBackupStatus(getStatusName);
  const action = useStatusAction(statusName, onPress);
  const hasPauseButton =
    statusName === 'running' ||
    statusName === 'user' ||
    (!onPress && WAITING_STATUS_NAMES.includes(statusName));

  return (
    <Card>
      <View style={[styles.row, isLargeText && styles.topAligned]}>
        {onPress ? (
          <Touchable onPress={onPress} style={[styles.row, styles.link]}>
            <BackupStatusSummary />
            {!hasPauseButton && <Icon name="chevron-forward" size="sm" color="textTertiary" />}
          </Touchable>
        ) : (
          <BackupStatusSummary />
        )}
        {hasPauseButton && <PauseButton />}
      </View>
      {children}
      {statusName === 'quota' && <UpgradeButton />}
      {action && (
        <Button
          variant={BLOCKED_STATUS_NAMES.includes(statusName) ? 'primary' : 'secondary'}
          {...action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topAligned: { alignItems: 'flex-start' },
  link: { flex: 1 },
});
