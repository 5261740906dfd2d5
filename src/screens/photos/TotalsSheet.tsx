import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { STATE_ICONS } from './tile-presentation';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatCount } from '../../lib/format-number';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useBackupStatus } from '../../state/backup';
import type { TimelineTotals } from '../../state/photos';
import { gutters, spacing } from '../../theme/tokens';

const ROWS = [
  { name: 'backedUp', state: 'backed_up', tone: 'success' },
  { name: 'notBackedUp', state: 'not_backed_up', tone: 'accent' },
  { name: 'cloudOnly', state: 'cloud_only', tone: 'neutral' },
] as const;

interface TotalsSheetProps {
  totals: TimelineTotals;
  isVisible: boolean;
  onClose: () => void;
  onBackUpAll: () => void;
  onSaveAll: () => void;
}

/** Also the legend of the badges on the tiles. */
export function TotalsSheet({
  totals,
  isVisible,
  onClose,
  onBackUpAll,
  onSaveAll,
}: TotalsSheetProps): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useMainNavigation();
  const isQueueEmpty = useBackupStatus((status) => status.queuedCount === 0);

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  const buttons = (
    <>
      {totals.notBackedUpCount > 0 && isQueueEmpty && (
        <Button
          label={t('totals.backUpAll', { count: totals.notBackedUpCount })}
          icon="cloud-upload-outline"
          onPress={() => closeAndRun(onBackUpAll)}
        />
      )}
      {totals.cloudOnlyCount > 0 && (
        <Button
          label={t('totals.saveAll', { count: totals.cloudOnlyCount })}
          icon="download-outline"
          variant="secondary"
          onPress={() => closeAndRun(onSaveAll)}
        />
      )}
      <Button
        label={t('totals.backupSettings')}
        variant="text"
        onPress={() => closeAndRun(() => navigation.navigate('Backup'))}
      />
    </>
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('totals.title')}>
      <ScrollView alwaysBounceVertical={false}>
        {ROWS.map(({ name, state, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={STATE_ICONS[state]} tone={tone} />}
            title={t(`states.${state}`)}
            subtitle={t(`totals.${name}`)}
            value={formatCount(totals[`${name}Count`])}
          />
        ))}
        <View style={styles.footer}>
          <Text variant="footnote" color="textTertiary">
            {t('totals.note')}
          </Text>
          {buttons}
        </View>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: gutters.list },
});
