import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeViewers } from './describe-sharing';
import { MemberAvatar } from './MemberAvatar';
import { spacing } from '../../theme/tokens';

export const SMALL_AVATAR_SIZE = 30;
const MAX_AVATAR_COUNT = 3;

/** The overlapping avatars of the members who are viewing an item now. */
export function ViewerAvatars({ emails }: { emails: readonly string[] }): ReactNode {
  if (emails.length === 0) return null;
  return (
    <View accessible role="img" aria-label={describeViewers(emails)} style={styles.stack}>
      {emails.slice(0, MAX_AVATAR_COUNT).map((email, index) => (
        <View
          key={email}
          style={[index > 0 && styles.overlapped, { zIndex: MAX_AVATAR_COUNT - index }]}
        >
          <MemberAvatar email={email} size={SMALL_AVATAR_SIZE} isViewing />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  overlapped: { marginStart: -spacing.sm },
});
