import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeader } from './StepHeader';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { useHasIllustrationSpace } from '../common/use-has-illustration-space';

const ILLUSTRATION_MIN_WINDOW_HEIGHT = 560;

interface OnboardingStepProps {
  stepNumber: number;
  illustration?: ReactNode;
  title: string;
  description: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  illustration,
  title,
  description,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const hasIllustration = useHasIllustrationSpace(ILLUSTRATION_MIN_WINDOW_HEIGHT);
  return (
    <GroupedScreen header={<StepHeader stepNumber={stepNumber} />} footer={footer}>
      {hasIllustration && illustration}
      <View style={styles.text}>
        <Text role="heading" variant="stepTitle">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {description}
        </Text>
      </View>
      {children}
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, padding: spacing.sm },
});
