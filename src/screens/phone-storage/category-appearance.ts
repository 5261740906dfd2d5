import type { IconName } from '../../components/Icon';
import type { StorageCategory } from '../../services/phone-storage/storage-breakdown';
import type { Hue } from '../../theme/colors';

export const CATEGORY_APPEARANCES: Record<
  StorageCategory | 'remainder',
  { icon: IconName; hue: Hue }
> = {
  photos: { icon: 'image', hue: 'yellow' },
  videos: { icon: 'videocam', hue: 'orange' },
  apps: { icon: 'apps', hue: 'blue' },
  audio: { icon: 'musical-notes', hue: 'green' },
  downloads: { icon: 'download', hue: 'purple' },
  remainder: { icon: 'settings', hue: 'beige' },
};
