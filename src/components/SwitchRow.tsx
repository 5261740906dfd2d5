import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { RowLabel } from './RowLabel';
import { useTheme } from '../theme/ThemeProvider';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control; the platform's switch only displays its state. */
export function SwitchRow({
  label,
  description,
  icon,
  leading,
  value,
  onValueChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      haptic="light"
      onPress={() => onValueChange(!value)}
    >
      {leading}
      {icon && <Icon name={icon} color="textSecondary" />}
      <RowLabel label={label} description={description} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.borderStrong}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
