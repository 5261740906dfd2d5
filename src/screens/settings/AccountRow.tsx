import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useAccount } from '../../state/services-context';
import { sizes } from '../../theme/tokens';

export function AccountRow(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useMainNavigation();
  const { email } = useAccount().user;

  return (
    <ListRow
      leading={<Avatar name={email} size={sizes.row} isOwn />}
      title={email}
      subtitle={t('title')}
      accessibilityLabel={t('rowLabel', { email })}
      hasChevron
      onPress={() => navigation.navigate('Account')}
    />
  );
}
