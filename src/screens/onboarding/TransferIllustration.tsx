import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IllustrationPanel } from './IllustrationPanel';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { spacing } from '../../theme/tokens';
import { PhotoPrint } from '../common/PhotoPrint';

const PRINT_WIDTH = 76;
const LOGO_SIZE = 84;

export function TransferIllustration(): ReactNode {
  return (
    <IllustrationPanel>
      <View style={styles.row}>
        <PhotoPrint scene="coast" width={PRINT_WIDTH} style={styles.print} />
        <Icon name="wifi" size="xl" color="accentText" />
        <Logo size={LOGO_SIZE} />
      </View>
    </IllustrationPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  print: { transform: [{ rotate: '-6deg' }] },
});
