import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Touchable } from '../../components/Touchable';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useAccount } from '../../state/services-context';

export function AccountButton(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useMainNavigation();
  const { user } = useAccount();

  return (
    <Touchable
      aria-label={t('account')}
      onPress={() => navigation.navigate('Account')}
      style={styles.button}
    >
      <Avatar name={user.email} isOwn />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
