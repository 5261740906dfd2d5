import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { COLOR_SCHEME_PREFERENCES } from '../../services/account/appearance';
import { useColorSchemePreference } from '../../state/appearance';
import { useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

const ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function AppearanceSheet(props: { isVisible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const { appearance } = useServices();
  const currentPreference = useColorSchemePreference();
  const showError = useErrorToast();

  return (
    <ActionSheet
      {...props}
      title={t('title')}
      actions={COLOR_SCHEME_PREFERENCES.map((preference) => ({
        icon: ICONS[preference],
        label: t(preference),
        isSelected: preference === currentPreference,
        onPress: () => void appearance.savePreference(preference).catch(showError),
      }))}
    />
  );
}
