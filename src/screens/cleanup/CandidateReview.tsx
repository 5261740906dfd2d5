import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { CandidateGrid } from './CandidateGrid';
import { CandidateList } from './CandidateList';
import { CleanupBar } from './CleanupBar';
import { ConfirmRemovalDialog } from './ConfirmRemovalDialog';
import { isListCategory } from './item-presentation';
import { useBackUpItems } from './use-back-up-items';
import { FLOATING_BAR_CLEARANCE } from '../../components/FloatingBar';
import { useBottomInset } from '../../components/use-bottom-inset';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import {
  isCandidateSelected,
  type Selection,
  summarizeSelection,
  toggleCandidate,
} from '../../services/cleanup/selection';
import type {
  CandidatePage,
  CandidateSource,
  CleanupCandidate,
  CleanupCategory,
} from '../../state/cleanup';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

export interface CandidateReviewProps {
  category: CleanupCategory;
  source: CandidateSource;
  page: CandidatePage;
  selection: Selection;
  onSelectionChange: (selection: Selection) => void;
}

export function CandidateReview({
  category,
  source,
  page,
  selection,
  onSelectionChange,
}: CandidateReviewProps): ReactNode {
  const navigation = useMainNavigation();
  const { runner } = useAccount().cleanup;
  const barClearance = FLOATING_BAR_CLEARANCE * Math.max(1, useWindowDimensions().fontScale);
  const paddingBottom = useBottomInset() + barClearance;
  // Fixed when the dialog opens, so that a running scan cannot add to what the user confirms.
  const [itemsToConfirm, setItemsToConfirm] = useState<CleanupCandidate[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const backUpItems = useBackUpItems();
  const selectedItems = useMutation({
    mutationFn: async () =>
      (await source.listAllCandidates()).filter((item) => isCandidateSelected(selection, item)),
    onError: useErrorToast(),
    gcTime: 0,
  });
  const Candidates = isListCategory(category) ? CandidateList : CandidateGrid;

  function askForConfirmation(items: CleanupCandidate[]) {
    setItemsToConfirm(items.filter(({ backupState }) => backupState === 'backed_up'));
    setIsConfirming(true);
  }

  function backUpMissingItems(items: CleanupCandidate[]) {
    void backUpItems(
      items.filter(({ backupState }) => backupState !== 'backed_up' && backupState !== 'queued'),
    );
  }

  function startRun() {
    void runner.startRun(itemsToConfirm.map(({ id }) => id));
    navigation.navigate('CleanupRun');
  }

  return (
    <>
      <Candidates
        category={category}
        page={page}
        selection={selection}
        onToggle={(item) => onSelectionChange(toggleCandidate(selection, item))}
        onEndReached={source.loadMore}
        paddingBottom={paddingBottom}
      />
      <CleanupBar
        summary={summarizeSelection(selection, page)}
        isLoading={selectedItems.isPending}
        onFreeUp={() => selectedItems.mutate(undefined, { onSuccess: askForConfirmation })}
        onBackUp={() => selectedItems.mutate(undefined, { onSuccess: backUpMissingItems })}
      />
      <ConfirmRemovalDialog
        isVisible={isConfirming}
        items={itemsToConfirm}
        onClose={() => setIsConfirming(false)}
        onConfirm={startRun}
      />
    </>
  );
}
