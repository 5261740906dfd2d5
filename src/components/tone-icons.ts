import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};
