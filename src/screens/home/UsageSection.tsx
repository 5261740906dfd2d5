import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/tokens';

interface UsageSectionProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress?: () => void;
  /** The bar. */
  children: ReactNode;
}

export function UsageSection({
  icon,
  label,
  value,
  onPress,
  children,
}: UsageSectionProps): ReactNode {
  const content = (
    <>
      <View style={styles.heading}>
        <Icon name={icon} color="textSecondary" />
        <View style={styles.text}>
          <Text variant="subheadStrong">{label}</Text>
          <Text variant="footnote" color="textTertiary" isTabular>
            {value}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size="sm" color="textTertiary" />}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={styles.section}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.section}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
