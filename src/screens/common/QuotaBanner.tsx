import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { getQuotaUsage } from '../../services/quota-usage';
import { usePlanQuery } from '../../state/plan';

/** Appears only when cloud storage is almost full or full. */
export function QuotaBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('storage');
  const navigation = useMainNavigation();
  const { data: plan } = usePlanQuery();
  if (!plan) return null;

  const { level, freeBytes } = getQuotaUsage(plan);
  if (level === 'normal') return null;
  return (
    <View style={style}>
      <Banner
        tone={level === 'full' ? 'danger' : 'accent'}
        title={t(`quota.${level}.title`)}
        message={t(`quota.${level}.message`, { size: formatBytes(freeBytes) })}
        action={{
          label: t('quota.action'),
          onPress: () => navigation.navigate('Plan', undefined, { pop: true }),
        }}
      />
    </View>
  );
}
