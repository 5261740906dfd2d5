import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { useViewer } from './viewer-context';

/** The space between the viewer's bars. A tap on it brings hidden bars back. */
export function PageBody({ children }: { children: ReactNode }): ReactNode {
  const { topInset, bottomInset, areControlsVisible, toggleControls } = useViewer();
  return (
    <ScrollView
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      <Pressable
        accessible={false}
        onPress={areControlsVisible ? undefined : toggleControls}
        style={[styles.content, { paddingTop: topInset, paddingBottom: bottomInset }]}
      >
        {children}
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
