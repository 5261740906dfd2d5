import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsInGroupContext } from './SettingsGroup';
import { Touchable, type TouchableProps } from './Touchable';
import { createThemedStyles } from '../theme/themed-styles';
import { gutters, sizes, spacing } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';

interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** Sits beside the pressable area, since a screen reader cannot reach a control inside another. */
  trailing?: ReactNode;
  /** False lets a screen reader reach each child of a row that is not pressable. */
  isReadAsOne?: boolean;
  children: ReactNode;
}

/** The padding, divider and press handling behind ListRow, SettingsRow and SwitchRow. */
export function Row({
  trailing,
  isReadAsOne = true,
  children,
  ...touchableProps
}: RowProps): ReactNode {
  const styles = useStyles();
  const isInGroup = useContext(IsInGroupContext);
  const isLargeText = useLargeText();
  const isPressable = Boolean(touchableProps.onPress ?? touchableProps.onLongPress);
  const contentStyle = [
    styles.content,
    Boolean(trailing) && styles.contentBeforeTrailing,
    isLargeText && styles.wideContent,
  ];

  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {isPressable ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View
          accessible={isReadAsOne}
          aria-label={touchableProps['aria-label']}
          style={contentStyle}
        >
          {children}
        </View>
      )}
      {trailing ? (
        <View
          style={[
            styles.trailing,
            isInGroup && styles.trailingInGroup,
            isLargeText && styles.paddedTrailing,
          ]}
        >
          {trailing}
        </View>
      ) : null}
      <View style={[styles.divider, isInGroup ? styles.groupDivider : styles.listDivider]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // A trailing icon stays beside the content, and a text button moves below it.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideContent: { flexBasis: '70%' },
  paddedTrailing: { paddingVertical: spacing.md },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: gutters.list,
    paddingEnd: gutters.list,
  },
  contentBeforeTrailing: { paddingEnd: spacing.sm },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingEnd: spacing.md },
  trailingInGroup: { paddingEnd: gutters.list },
  divider: {
    position: 'absolute',
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  groupDivider: { top: 0, left: gutters.list, right: gutters.list },
  listDivider: { bottom: 0, left: 0, right: 0 },
}));
