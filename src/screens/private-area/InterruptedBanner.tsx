import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useInterruptedItemsQuery } from '../../state/locked-items';
import { BANNER_STYLE } from '../common/banner-style';
import { getNameAndCount } from '../files/describe-item';

/** Appears while a file has a locked copy and its plaintext is still in Files. */
export function InterruptedBanner({
  onFinish,
}: {
  onFinish: (itemIds: string[]) => void;
}): ReactNode {
  const { t } = useTranslation('privateArea', { keyPrefix: 'interrupted' });
  const { data: items } = useInterruptedItemsQuery();
  if (!items?.length) return null;
  return (
    <View style={BANNER_STYLE}>
      <Banner
        icon="lock-open-outline"
        title={t('title')}
        message={t('message', getNameAndCount(items))}
        action={{ label: t('action'), onPress: () => onFinish(items.map(({ id }) => id)) }}
      />
    </View>
  );
}
