import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useToast } from '../../components/ToastProvider';
import { formatBytes } from '../../lib/format-bytes';
import { MAX_CACHE_BYTES } from '../../services/downloads/download-cache';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

export function CacheGroup({ cacheBytes }: { cacheBytes: number }): ReactNode {
  const { t } = useTranslation('downloads');
  const { downloads } = useAccount();
  const showToast = useToast();
  const showError = useErrorToast();
  const size = formatBytes(cacheBytes);

  async function clearCache() {
    await downloads.clearCache();
    showToast({ message: t('cache.cleared', { size }) });
  }

  return (
    <SettingsGroup note={t('cache.note', { size: formatBytes(MAX_CACHE_BYTES) })}>
      <SettingsRow icon="time-outline" label={t('cache.label')} value={size} />
      <SettingsRow
        icon="trash-outline"
        label={t('cache.clear')}
        isDestructive
        onPress={() => void clearCache().catch(showError)}
      />
    </SettingsGroup>
  );
}
