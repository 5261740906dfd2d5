import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { GroupedScreen } from '../../../components/GroupedScreen';
import { useServices } from '../../../state/services-context';
import { spacing } from '../../../theme/tokens';
import { Headline } from '../Headline';

interface PhoneCopyStepProps {
  count: number;
  onChoose: (shouldRemoveFromPhone: boolean) => void;
}

export function PhoneCopyStep({ count, onChoose }: PhoneCopyStepProps): ReactNode {
  const { t } = useTranslation('privateArea');
  const { device } = useServices().adapters;
  // The plaintext is still in Files, and is purged only after the choice.
  usePreventRemove(true, () => undefined);

  const footer = (
    <>
      <Button label={t('locking.phone.remove')} onPress={() => onChoose(true)} />
      <Button label={t('locking.phone.keep')} variant="text" onPress={() => onChoose(false)} />
    </>
  );
  return (
    <GroupedScreen footer={footer}>
      <View style={styles.container}>
        <Headline
          icon="phone-portrait"
          hue="yellow"
          title={t('locking.phone.title', { count })}
          message={t('locking.phone.message')}
        />
        {device.platform === 'ios' && (
          <Banner icon="cloud-outline" message={t('locking.phone.iCloudPhotos')} />
        )}
      </View>
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
