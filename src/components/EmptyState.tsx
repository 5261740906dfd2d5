import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from '../theme/colors';
import { gutters, spacing } from '../theme/tokens';

const TILE_SIZE = 96;
const ACTION_MIN_WIDTH = 160;
const TEXT_MAX_WIDTH = 300;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <View style={styles.text}>
        <Text role="heading" variant="title3" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: gutters.form,
  },
  action: { minWidth: ACTION_MIN_WIDTH },
  text: { maxWidth: TEXT_MAX_WIDTH, gap: spacing.sm },
});
