import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EffectsGroup } from './EffectsGroup';
import { IdenticalCopiesGroup } from './IdenticalCopiesGroup';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedScreen } from '../../../components/GroupedScreen';
import { CardSkeleton } from '../../../components/Skeleton';
import { formatBytes } from '../../../lib/format-bytes';
import type { LockingPlan } from '../../../services/private-area/locking-plan';
import { useLockingReviewQuery } from '../../../state/locked-items';
import { LoadErrorState } from '../../common/LoadErrorState';
import { getNameAndCount } from '../../files/describe-item';
import { Headline } from '../Headline';

interface LockingReviewStepProps {
  header: ReactNode;
  itemIds: readonly string[];
  onConfirm: (plan: LockingPlan) => void;
}

export function LockingReviewStep({
  header,
  itemIds,
  onConfirm,
}: LockingReviewStepProps): ReactNode {
  const { t } = useTranslation('privateArea', { keyPrefix: 'locking' });
  const [selectedIds, setSelectedIds] = useState(itemIds);
  const { data: review, error, refetch } = useLockingReviewQuery(selectedIds);

  if (!review) {
    return (
      <GroupedScreen header={header}>
        {error ? (
          <LoadErrorState error={error} onRetry={refetch} />
        ) : (
          <>
            <Headline
              icon="lock-closed"
              hue="yellow"
              title={t('preparing.title')}
              message={t('preparing.message')}
            />
            <CardSkeleton />
          </>
        )}
      </GroupedScreen>
    );
  }

  const { plan, identicalCopies } = review;
  const { name, count } = getNameAndCount(plan.selectedItems);
  if (count === 0) {
    return (
      <GroupedScreen header={header}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </GroupedScreen>
    );
  }

  const size = formatBytes(plan.files.reduce((total, file) => total + file.sizeBytes, 0));
  return (
    <GroupedScreen
      header={header}
      footer={<Button icon="lock-closed" label={t('action')} onPress={() => onConfirm(plan)} />}
    >
      <Headline
        icon="lock-closed"
        hue="yellow"
        title={
          plan.files.length > 0 ? t('title', { count: plan.files.length }) : t('emptyFolderTitle')
        }
        message={t('summary', { name, count, otherCount: count - 1, size })}
      />
      <EffectsGroup review={review} />
      {identicalCopies.length > 0 && (
        <IdenticalCopiesGroup
          copies={identicalCopies}
          onInclude={(copyIds) => setSelectedIds([...selectedIds, ...copyIds])}
        />
      )}
    </GroupedScreen>
  );
}
