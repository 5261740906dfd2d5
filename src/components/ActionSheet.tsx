import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';
import { Sheet, type SheetHeaderProps } from './Sheet';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../theme/themed-styles';
import { gutters, spacing } from '../theme/tokens';

const ROW_HEIGHT = 56;

export interface SheetAction extends Action {
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** When defined, the row is one option of a choice. */
  isSelected?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends SheetHeaderProps {
  isVisible: boolean;
  actions: readonly SheetAction[];
}

/**
 * Runs the chosen action only after the sheet has left the screen, because iOS cannot present a
 * system picker or share sheet while a modal is being dismissed.
 */
export function ActionSheet({
  isVisible,
  actions,
  onClose,
  ...headerProps
}: ActionSheetProps): ReactNode {
  const styles = useStyles();
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);
  const sections = [
    actions.filter((action) => !action.isDestructive),
    actions.filter((action) => action.isDestructive),
  ].filter((section) => section.length > 0);

  function runChosenAction() {
    if (!chosenAction) return;
    setChosenAction(null);
    onClose();
    chosenAction.onPress();
  }

  return (
    <Sheet
      {...headerProps}
      isVisible={isVisible && !chosenAction}
      onClose={onClose}
      onDismissed={runChosenAction}
    >
      <ScrollView alwaysBounceVertical={false}>
        {sections.map((section, index) => (
          <View key={index} style={styles.section}>
            {section.map((action) => (
              <ActionRow key={action.label} {...action} onPress={() => setChosenAction(action)} />
            ))}
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

function ActionRow({
  icon,
  label,
  description,
  isDestructive,
  isSelected,
  disabled,
  onPress,
}: SheetAction): ReactNode {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={disabled}
      haptic={isDestructive ? 'medium' : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <RowLabel label={label} description={description} color={color} />
      {isSelected && <Icon name="checkmark" color="accentText" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: gutters.list,
  },
}));
