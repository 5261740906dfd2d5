import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatBytes } from '../../lib/format-bytes';

export function usePlanName(plan: Schemas['PlanResponse'] | undefined): string | undefined {
  const { t } = useTranslation('plan');
  return plan && t(`names.${plan.plan}`, { size: formatBytes(plan.quotaBytes) });
}
