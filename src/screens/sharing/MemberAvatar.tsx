import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { useAccount } from '../../state/services-context';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

interface MemberAvatarProps {
  email: string;
  size?: number;
  isViewing?: boolean;
}

/** Hidden from screen readers, because the text beside it names the member. */
export function MemberAvatar({ email, size, isViewing = false }: MemberAvatarProps): ReactNode {
  const styles = useStyles();
  const { user } = useAccount();
  return (
    <View aria-hidden>
      <Avatar name={email} size={size} isOwn={email === user.email} />
      {isViewing && <View style={styles.presenceDot} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  presenceDot: {
    position: 'absolute',
    end: -spacing.xxs,
    bottom: -spacing.xxs,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.capsule,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
}));
