import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomInset } from './use-bottom-inset';

type ScrollAreaProps = Pick<ScrollViewProps, 'refreshControl' | 'children'>;

/** Fills the rest of a Screen and scrolls an empty or error state clear of the tab bar. */
export function ScrollArea({ refreshControl, children }: ScrollAreaProps): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      alwaysBounceVertical={refreshControl !== undefined}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
