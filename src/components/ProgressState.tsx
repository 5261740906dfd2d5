import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';
import { formatPercent } from '../lib/format-number';
import { gutters, spacing } from '../theme/tokens';

const RING_SIZE = 132;

interface ProgressStateProps {
  /** From 0 to 1. */
  progress: number;
  title: string;
  /** Figures that change, such as "3 of 12 done". */
  detail?: string;
  message: string;
}

/** Fills a screen while a long task runs. */
export function ProgressState({ progress, title, detail, message }: ProgressStateProps): ReactNode {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <ProgressRing progress={progress} size={RING_SIZE} label={title}>
        <Text variant="title2" isTabular allowFontScaling={false}>
          {formatPercent(progress)}
        </Text>
      </ProgressRing>
      <View style={styles.text}>
        <Text role="heading" variant="title3" align="center">
          {title}
        </Text>
        {detail ? (
          <Text variant="subheadMedium" align="center" isTabular>
            {detail}
          </Text>
        ) : null}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: gutters.form,
  },
  text: { gap: spacing.sm },
});
