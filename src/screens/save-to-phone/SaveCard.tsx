import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeSave } from './describe-save';
import { FloatingBar } from '../../components/FloatingBar';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getSavePhase, getSaveProgress } from '../../services/save-to-phone/save-status';
import { useSaveStatus } from '../../state/save-to-phone';
import { spacing } from '../../theme/tokens';

/** Stands in for a hidden `SaveDialog` until the user has seen the result. */
export function SaveCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('saveToPhone');
  const status = useSaveStatus();
  const phase = getSavePhase(status);
  if (phase === 'idle') return null;

  const { title, message } = describeSave(status, t);
  const resultTile =
    status.counts.failed > 0 ? (
      <IconTile icon="alert" tone="danger" />
    ) : (
      <IconTile icon="checkmark" tone="success" />
    );
  return (
    <FloatingBar>
      <Touchable onPress={onPress} style={styles.row}>
        {phase === 'finished' ? resultTile : <IconTile icon="download-outline" />}
        <View style={styles.text}>
          <Text variant="subheadStrong">{title}</Text>
          <Text variant="caption" color="textSecondary" isTabular numberOfLines={2}>
            {message}
          </Text>
        </View>
        <Icon name="chevron-forward" size="sm" color="textTertiary" />
      </Touchable>
      {phase !== 'finished' && (
        <ProgressBar progress={getSaveProgress(status)} label={t('saving')} size="small" />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
