import { gutters, spacing } from '../theme/tokens';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

/** A scrolling page of text and fields, with its buttons in `footer`. */
export function FormScreen(props: ScrollScreenProps) {
  return <ScrollScreen gutter={gutters.form} gap={spacing.lg} {...props} />;
}
