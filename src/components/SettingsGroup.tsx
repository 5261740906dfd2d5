import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { createThemedStyles } from '../theme/themed-styles';
import { gutters, radii, spacing } from '../theme/tokens';

export const IsInGroupContext = createContext(false);

interface SettingsGroupProps {
  label?: string;
  note?: string;
  children: ReactNode;
}

export function SettingsGroup({ label, note, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <View style={styles.card}>
        <View style={styles.rows}>
          <IsInGroupContext value>{children}</IsInGroupContext>
        </View>
      </View>
      {note ? (
        <Text variant="footnote" color="textTertiary" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.group, backgroundColor: colors.cardBackground },
  // Every row draws a divider above itself; this offset clips the first one.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  note: { paddingTop: spacing.sm, paddingHorizontal: gutters.list },
}));
