import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function InfoCard({ icon, title, message }: InfoCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
