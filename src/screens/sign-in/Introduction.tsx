import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/tokens';
import { PhotoStack } from '../common/PhotoStack';
import { useHasIllustrationSpace } from '../common/use-has-illustration-space';

const ILLUSTRATION_MIN_WINDOW_HEIGHT = 840;

const BENEFITS = [
  { name: 'backup', icon: 'cloud-upload-outline' },
  { name: 'space', icon: 'shield-checkmark-outline' },
  { name: 'privacy', icon: 'eye-off-outline' },
] as const;

export function Introduction({ hasBenefits }: { hasBenefits: boolean }): ReactNode {
  const { t } = useTranslation('signIn');
  const hasIllustration = useHasIllustrationSpace(ILLUSTRATION_MIN_WINDOW_HEIGHT);
  return (
    <View style={styles.container}>
      <Logo hasWordmark />
      <View style={styles.pitch}>
        {hasIllustration && <PhotoStack badgeIcon="cloud-done" />}
        <Text role="heading" variant="title1" style={styles.headline}>
          {t('headline')}
        </Text>
        {hasBenefits &&
          BENEFITS.map(({ name, icon }) => (
            <View key={name} accessible style={styles.benefit}>
              <IconTile icon={icon} size={sizes.touchTarget} />
              <View style={styles.benefitText}>
                <Text variant="calloutStrong">{t(`benefits.${name}.title`)}</Text>
                <Text variant="footnote" color="textSecondary">
                  {t(`benefits.${name}.description`)}
                </Text>
              </View>
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  headline: { marginVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1, gap: spacing.xxs },
});
