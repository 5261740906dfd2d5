import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Checkbox } from './Checkbox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Spinner } from './Spinner';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';

const LARGE_TEXT_TITLE_LINE_COUNT = 4;

interface ListRowProps {
  /** A string, or nested Text elements. */
  title: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  value?: string;
  /** Status icons after the text. */
  indicators?: ReactNode;
  hasChevron?: boolean;
  /** Controls that are pressed separately from the row. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Run by an ellipsis button, which replaces `trailing`, and by a long press. */
  menuAction?: Action;
  /** When defined, the row is a checkbox and has no menu. */
  isSelected?: boolean;
  /** A spinner replaces the row's controls, and the row ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textTertiary',
  leading,
  value,
  indicators,
  hasChevron = false,
  trailing,
  children,
  menuAction,
  isSelected,
  isLoading = false,
  disabled,
  accessibilityLabel,
  ...rowProps
}: ListRowProps): ReactNode {
  const isLargeText = useLargeText();
  const isSelectable = isSelected !== undefined;
  const menu = isSelectable || isLoading ? undefined : menuAction;
  const valueText = value ? (
    <Text variant="subheadMedium" color="textSecondary" isTabular>
      {value}
    </Text>
  ) : null;

  return (
    <Row
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      haptic={isSelectable ? 'light' : undefined}
      onLongPress={menu?.onPress}
      isReadAsOne={!children}
      trailing={
        menu ? <IconButton {...menu} icon="ellipsis-horizontal" color="textTertiary" /> : trailing
      }
      {...rowProps}
    >
      {isSelectable && <Checkbox isChecked={isSelected} />}
      {leading}
      <View style={styles.text}>
        <Text
          variant="subheadMedium"
          numberOfLines={isLargeText ? LARGE_TEXT_TITLE_LINE_COUNT : 1}
          // Android supports `middle` only for a single line.
          ellipsizeMode={isLargeText ? 'tail' : 'middle'}
          align="left"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
        {children ? <View style={styles.detail}>{children}</View> : null}
      </View>
      {indicators ? <View style={styles.indicators}>{indicators}</View> : null}
      {!isLargeText && valueText}
      {isLoading && <Spinner />}
      {hasChevron && !isLoading && <Icon name="chevron-forward" size="sm" color="textTertiary" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  detail: { paddingTop: spacing.xs },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
