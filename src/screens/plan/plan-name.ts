import type { Schemas } from '../../api/types';
import { formatBytes } from '../../lib/format-bytes';
import { i18n } from '../../locales/i18n';

export function getPlanName({ plan, quotaBytes }: Schemas['PlanResponse']): string {
  return i18n.t(`plan:names.${plan}`, { size: formatBytes(quotaBytes) });
}
