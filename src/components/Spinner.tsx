import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'textTertiary', size = 'small' }: SpinnerProps): ReactNode {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} size={size} />;
}
