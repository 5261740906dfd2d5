import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useMainNavigation } from '../../navigation/use-main-navigation';

/** Unless `isExact`, `count` is an upper bound. */
export function CloudOnlyRow({ count, isExact }: { count: number; isExact: boolean }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const navigation = useMainNavigation();
  const textKey = isExact ? 'cloudOnly' : 'cloudOnlyAtMost';

  return (
    <ListRow
      leading={<IconTile icon="images-outline" tone="danger" />}
      title={t(textKey, { count })}
      subtitle={t(`${textKey}Detail`)}
      subtitleColor="danger"
      hasChevron
      onPress={() => navigation.popTo('Tabs', { screen: 'Photos' })}
    />
  );
}
