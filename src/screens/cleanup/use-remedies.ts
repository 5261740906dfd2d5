import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackUpItems } from './use-back-up-items';
import { useToast } from '../../components/ToastProvider';
import type { SkippedItem, SkipReason } from '../../services/cleanup/cleanup-result';
import { useAccount, useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

type Remedy = 'back_up' | 'repair' | 'restore' | 'retry' | 'settings';
type RemedyState = 'pending' | 'applied' | undefined;

export const REMEDIES: Record<SkipReason, Remedy | null> = {
  not_backed_up: 'back_up',
  partly_backed_up: 'back_up',
  burst_incomplete: 'back_up',
  burst_hidden: 'settings',
  edited: 'back_up',
  trashed: 'restore',
  purged: 'back_up',
  corrupt: 'repair',
  locked: null,
  unreadable: 'retry',
  unverified: 'retry',
  declined: 'retry',
  deletion_failed: 'retry',
};

interface Remedies {
  statesById: Record<string, RemedyState>;
  applyRemedy: (remedy: Remedy, skippedItem: SkippedItem) => Promise<void>;
}

export function useRemedies(skippedItems: readonly SkippedItem[]): Remedies {
  const { t } = useTranslation('cleanup');
  const { cleanup } = useAccount();
  const { device } = useServices().adapters;
  const backUpItems = useBackUpItems();
  const showToast = useToast();
  const showError = useErrorToast();
  const [statesById, setStatesById] = useState<Remedies['statesById']>({});

  async function restoreCopies(hashes: string[]): Promise<boolean> {
    const isRestored = await cleanup.restoreCloudCopies(hashes);
    if (!isRestored) showToast({ tone: 'danger', message: t('summary.restoreFailed') });
    return isRestored;
  }

  async function applyRemedy(remedy: Remedy, { item, hashes, reason }: SkippedItem) {
    if (remedy === 'settings') return device.openSettings().catch(showError);
    if (remedy === 'retry') {
      const sameReasonItems = skippedItems.filter((other) => other.reason === reason);
      return cleanup.runner.startRun(sameReasonItems.map((other) => other.item.id));
    }
    const setState = (state: RemedyState) =>
      setStatesById((states) => ({ ...states, [item.id]: state }));
    setState('pending');
    const attempt = remedy === 'restore' ? restoreCopies(hashes) : backUpItems([item]);
    setState((await attempt.catch(showError)) ? 'applied' : undefined);
  }

  return { statesById, applyRemedy };
}
