import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IllustrationPanel } from './IllustrationPanel';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

export function NotificationIllustration(): ReactNode {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <IllustrationPanel>
      <View style={styles.notification}>
        <Logo />
        <View style={styles.text}>
          <Text variant="subheadStrong">{t('notifications.exampleTitle')}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('notifications.exampleMessage')}
          </Text>
        </View>
      </View>
      <View style={styles.earlierNotification} />
    </IllustrationPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notification: {
    ...getFloatingStyle(colors),
    zIndex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.group,
  },
  earlierNotification: {
    ...getFloatingStyle(colors),
    width: '88%',
    height: spacing.xxl,
    marginTop: -spacing.xl,
    borderRadius: radii.group,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
