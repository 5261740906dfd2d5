import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Text } from './Text';
import { markTileElements } from '../theme/mark';
import { spacing } from '../theme/tokens';

const logoXml = `<svg viewBox="0 0 100 100">${markTileElements}</svg>`;

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({ size = 44, hasWordmark = false }: LogoProps): ReactNode {
  const { t } = useTranslation('common');
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.logo}>
      <SvgXml xml={logoXml} width={size} height={size} />
      {hasWordmark && (
        <Text variant="stepTitle" allowFontScaling={false}>
          {t('appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
