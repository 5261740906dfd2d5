import type { ReactNode } from 'react';

import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';
import { gutters, spacing } from '../theme/tokens';

/** A scrolling page of cards and settings groups. */
export function GroupedScreen(props: ScrollScreenProps): ReactNode {
  return (
    <ScrollScreen background="pageBackground" gutter={gutters.group} gap={spacing.md} {...props} />
  );
}
