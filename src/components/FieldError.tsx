import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size="sm" color="danger" />
      <Text role="alert" variant="footnote" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
