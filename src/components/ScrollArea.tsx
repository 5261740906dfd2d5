import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset } from './use-bottom-inset';

/** Fills the rest of a Screen and scrolls an empty or error state clear of the tab bar. */
export function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
