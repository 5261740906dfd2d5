import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompleteOnboarding } from './use-complete-onboarding';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/themed-styles';
import { barHeights, gutters, radii, spacing } from '../../theme/tokens';

const STEP_COUNT = 4;

export function StepHeader({ stepNumber }: { stepNumber: number }): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const completeOnboarding = useCompleteOnboarding();

  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {stepNumber > 1 && (
          <IconButton
            icon="chevron-back"
            color="accentText"
            label={t('common:back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.progress}>
        <Text variant="overline" color="textTertiary">
          {t('stepCount', { stepNumber, stepCount: STEP_COUNT })}
        </Text>
        <View style={styles.segments}>
          {Array.from({ length: STEP_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, index < stepNumber && styles.reachedSegment]}
            />
          ))}
        </View>
      </View>
      <View style={styles.trailing}>
        <Button variant="text" label={t('skip')} onPress={completeOnboarding} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gutters.group,
    paddingVertical: spacing.sm,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  progress: { alignItems: 'center', gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    width: spacing.xl,
    height: barHeights.small,
    borderRadius: radii.capsule,
    backgroundColor: colors.borderStrong,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));
