import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Action } from '../../components/action';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';

/** Links to the places that hold files outside the folder tree. */
export function FileShortcuts(): ReactNode {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { navigate } = useMainNavigation();
  const shortcuts: (Action & { icon: IconName })[] = [
    {
      icon: 'lock-closed-outline',
      label: t('shortcuts.private'),
      onPress: () => navigate('PrivateArea'),
    },
    {
      icon: 'arrow-down-circle-outline',
      label: t('shortcuts.offline'),
      onPress: () => navigate('Downloads'),
    },
    { icon: 'trash-outline', label: t('trash.title'), onPress: () => navigate('Trash') },
    {
      icon: 'pie-chart-outline',
      label: t('shortcuts.storage'),
      onPress: () => navigate('CloudStorage'),
    },
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.target}>
          <View style={styles.capsule}>
            <Icon name={icon} size="sm" color="textSecondary" />
            <Text variant="footnoteMedium" color="textSecondary">
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: gutters.list,
    paddingBottom: spacing.xs,
  },
  target: { flexGrow: 1, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlBackground,
  },
}));
