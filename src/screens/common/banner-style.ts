import type { ViewStyle } from 'react-native';

import { gutters, spacing } from '../../theme/tokens';

/** Places a banner between a screen's header and its list. */
export const BANNER_STYLE: ViewStyle = {
  paddingHorizontal: gutters.list,
  paddingBottom: spacing.sm,
};
