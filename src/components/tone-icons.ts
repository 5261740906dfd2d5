import type { IconName } from './Icon';
import type { Tone } from '../theme/colors';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};
