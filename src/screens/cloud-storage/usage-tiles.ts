import type { IconName } from '../../components/Icon';
import type { UsageEntry } from '../../services/cloud-storage/usage-breakdown';
import type { Hue } from '../../theme/colors';

/** Each hue is used once, so that the rows serve as the bar's legend. */
export const USAGE_TILES: Record<UsageEntry['kind'], { icon: IconName; hue: Hue }> = {
  image: { icon: 'image', hue: 'yellow' },
  video: { icon: 'videocam', hue: 'orange' },
  audio: { icon: 'musical-notes', hue: 'lime' },
  pdf: { icon: 'document-text', hue: 'red' },
  document: { icon: 'document-text', hue: 'blue' },
  archive: { icon: 'archive', hue: 'ochre' },
  other: { icon: 'document', hue: 'gray' },
  locked: { icon: 'lock-closed', hue: 'purple' },
  versions: { icon: 'time', hue: 'green' },
  trash: { icon: 'trash', hue: 'beige' },
};
