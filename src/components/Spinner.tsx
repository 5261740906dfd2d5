import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export function Spinner({ color = 'textTertiary' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  // Unlike View, ActivityIndicator does not translate `aria-label` for the native view.
  return <ActivityIndicator accessibilityLabel={t('loading')} color={colors[color]} />;
}
