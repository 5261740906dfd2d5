import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { RowLabel } from './RowLabel';

interface SettingsRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function SettingsRow({
  label,
  description,
  icon,
  value,
  onPress,
  isDestructive = false,
  disabled,
}: SettingsRowProps): ReactNode {
  const hasChevron = onPress !== undefined && !isDestructive;
  return (
    <Row onPress={onPress} disabled={disabled} haptic={isDestructive ? 'medium' : undefined}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <RowLabel
        label={label}
        description={description}
        value={value}
        color={isDestructive ? 'danger' : 'textPrimary'}
      />
      {hasChevron && <Icon name="chevron-forward" size="sm" color="textTertiary" />}
    </Row>
  );
}
