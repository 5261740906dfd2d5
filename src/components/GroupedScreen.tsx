import { gutters, spacing } from '../theme/tokens';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

/** A scrolling page of cards and settings groups. */
export function GroupedScreen(props: ScrollScreenProps) {
  return (
    <ScrollScreen background="pageBackground" gutter={gutters.group} gap={spacing.md} {...props} />
  );
}
