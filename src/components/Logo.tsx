import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { lightColors } from '../theme/colors';
import { markElements } from '../theme/mark';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

const logoXml = `<svg viewBox="0 0 100 100">
  <rect width="100" height="100" rx="24" fill="${lightColors.accent}"/>${markElements}
</svg>`;

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({ size = 44, hasWordmark = false }: LogoProps) {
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
