import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import { useBottomInset } from './use-bottom-inset';
import { useScrollEdges } from './use-scroll-edges';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

export interface ScrollScreenProps extends ScreenProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

interface ContentSpacing {
  gutter: number;
  gap: number;
}

/** The layout behind GroupedScreen and FormScreen. */
export function ScrollScreen({
  header,
  background = 'background',
  footer,
  refreshControl,
  gutter,
  gap,
  children,
}: ScrollScreenProps & ContentSpacing): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();
  const dividerColors = {
    borderTopColor: hasContentAbove ? colors.borderStrong : 'transparent',
    borderBottomColor: hasContentBelow && footer ? colors.borderStrong : 'transparent',
  };
  const contentSpacing = {
    gap,
    paddingHorizontal: gutter,
    paddingBottom: footer ? spacing.md : bottomInset,
  };

  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window, so it needs padding as iOS does.
      behavior="padding"
      // The keyboard may cover the footer's bottomInset, but no part of the scroll view.
      keyboardVerticalOffset={footer ? spacing.md - bottomInset : 0}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <Screen header={header} background={background}>
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={[styles.viewport, dividerColors]}
          contentContainerStyle={[styles.content, contentSpacing]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { paddingHorizontal: gutter, paddingBottom: bottomInset }]}>
            {footer}
          </View>
        ) : null}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: { flexGrow: 1, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
