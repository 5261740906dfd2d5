import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { useHasIllustrationSpace } from '../common/use-has-illustration-space';

const TILE_SIZE = 88;
const COMPACT_TILE_SIZE = 56;
const MIN_WINDOW_HEIGHT = 700;

interface HeadlineProps extends Omit<ComponentProps<typeof IconTile>, 'size'> {
  title: string;
  message: string;
}

export function Headline({ title, message, ...tileProps }: HeadlineProps): ReactNode {
  const hasSpace = useHasIllustrationSpace(MIN_WINDOW_HEIGHT);
  return (
    <View style={[styles.container, hasSpace && styles.spacious]}>
      <IconTile {...tileProps} size={hasSpace ? TILE_SIZE : COMPACT_TILE_SIZE} />
      <View style={styles.text}>
        <Text role="heading" variant={hasSpace ? 'stepTitle' : 'title3'} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
  spacious: { gap: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.sm },
});
