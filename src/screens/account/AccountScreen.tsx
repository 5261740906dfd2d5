import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DevicesGroup } from './DevicesGroup';
import { SignOutDialog } from './SignOutDialog';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { formatMonth } from '../../lib/format-date';
import { useBackLink } from '../../navigation/use-back-link';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useAccount } from '../../state/services-context';
import { spacing } from '../../theme/tokens';

const AVATAR_SIZE = 72;

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const backLink = useBackLink();
  const navigation = useMainNavigation();
  const { user } = useAccount();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <GroupedScreen header={<Header back={backLink} title={t('title')} />}>
      <Card style={styles.profile}>
        <Avatar name={user.email} size={AVATAR_SIZE} isOwn />
        <View style={styles.identity}>
          <Text variant="headline" align="center" selectable>
            {user.email}
          </Text>
          <Text variant="footnote" color="textTertiary" align="center">
            {t('joined', { month: formatMonth(user.createdAt) })}
          </Text>
        </View>
      </Card>
      <DevicesGroup />
      <SettingsGroup note={t('signOut.note')}>
        <SettingsRow
          icon="log-out-outline"
          label={t('signOut.label')}
          isDestructive
          onPress={() => setIsSignOutVisible(true)}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="trash-outline"
          label={t('delete.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: spacing.xl },
  identity: { alignSelf: 'stretch', gap: spacing.xxs },
});
