import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../theme/colors';
import { gutters, spacing } from '../../../theme/tokens';

interface NoteRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  note?: string;
}

/** A row of a SettingsGroup whose text wraps, because none of it may be cut off. */
export function NoteRow({ icon, tone, title, note }: NoteRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="subheadMedium">{title}</Text>
        {note ? (
          <Text variant="footnote" color="textTertiary">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: gutters.group,
  },
  text: { flex: 1, gap: spacing.xxs },
});
