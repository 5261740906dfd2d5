import type { ReactNode } from 'react';

import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';
import { gutters, spacing } from '../theme/tokens';

/** A scrolling page of text and fields, with its buttons in `footer`. */
export function FormScreen(props: ScrollScreenProps): ReactNode {
  return <ScrollScreen gutter={gutters.form} gap={spacing.lg} {...props} />;
}
