import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatPercent } from '../../lib/format-number';
import type { MainScreenProps } from '../../navigation/routes';
import { useWakeLock } from '../../state/background';
import { useBackupStatus } from '../../state/backup';
import { tones } from '../../theme/colors';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import {
  getRingProgress,
  getStatusDetail,
  getStatusName,
  getStatusTitle,
  STATUS_APPEARANCES,
  type StatusName,
} from '../backup/status-presentation';

const RING_SIZE = 180;

/** A network that drops for a minute must not end a backup that was left to run overnight. */
const AWAKE_STATUS_NAMES: readonly StatusName[] = [
  'scanning',
  'running',
  'offline',
  'wifi',
  'server_unreachable',
];

/** Always dark, since it may stay on for hours. */
export function KeepAwakeScreen({ navigation }: MainScreenProps<'KeepAwake'>): ReactNode {
  const { t } = useTranslation(['background', 'common']);
  const { t: translateStatus } = useTranslation('backup');
  const status = useBackupStatus((current) => current);
  const statusName = getStatusName(status);
  const { icon, tone } = STATUS_APPEARANCES[statusName];
  const isAwake = AWAKE_STATUS_NAMES.includes(statusName);
  useWakeLock(isAwake);

  const closeButton = (
    <Button
      variant={isAwake ? 'secondary' : 'primary'}
      label={t(isAwake ? 'common:close' : 'common:done')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <ThemeProvider preference="dark">
      <StatusBar style="light" />
      <FormScreen background="pageBackground" footer={closeButton}>
        <View style={styles.summary}>
          <ProgressRing
            size={RING_SIZE}
            progress={getRingProgress(status)}
            color={tone === 'success' ? 'success' : 'accent'}
            label={translateStatus('progress')}
          >
            {icon ? (
              <Icon name={icon} size="xl" color={tones[tone].foreground} />
            ) : (
              <Text variant="largeTitle" isTabular allowFontScaling={false}>
                {formatPercent(status.progress)}
              </Text>
            )}
          </ProgressRing>
          <View style={styles.text}>
            <Text role="heading" variant="title2" align="center">
              {getStatusTitle(status, translateStatus)}
            </Text>
            <Text color="textSecondary" align="center" isTabular>
              {getStatusDetail(status, translateStatus)}
            </Text>
          </View>
        </View>
        <Text variant="footnote" color="textTertiary" align="center">
          {t(isAwake ? 'keepAwake.activeHint' : 'keepAwake.idleHint')}
        </Text>
      </FormScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  text: { gap: spacing.xs },
});
