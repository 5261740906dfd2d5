import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { CandidateGrid } from './CandidateGrid';
import { CandidateList } from './CandidateList';
import { CleanupBar } from './CleanupBar';
import { ConfirmRemovalDialog } from './ConfirmRemovalDialog';
import { isListCategory } from './item-presentation';
import { FLOATING_BAR_CLEARANCE } from '../../components/FloatingBar';
import { useBottomInset } from '../../components/use-bottom-inset';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import {
  type Selection,
  summarizeSelection,
  toggleCandidate,
} from '../../services/cleanup/selection';
import type { CleanupCandidate, CleanupCategory } from '../../state/cleanup';
import { useAccount } from '../../state/services-context';

export interface CandidateReviewProps {
  category: CleanupCategory;
  candidates: CleanupCandidate[];
  selection: Selection;
  onSelectionChange: (selection: Selection) => void;
}

export function CandidateReview({
  category,
  candidates,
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
  const summary = summarizeSelection(selection, candidates);
  const Candidates = isListCategory(category) ? CandidateList : CandidateGrid;

  function askForConfirmation() {
    setItemsToConfirm(summary.removableItems);
    setIsConfirming(true);
  }

  function startRun() {
    void runner.startRun(itemsToConfirm.map(({ id }) => id));
    navigation.navigate('CleanupRun');
  }

  return (
    <>
      <Candidates
        category={category}
        candidates={candidates}
        selection={selection}
        onToggle={(item) => onSelectionChange(toggleCandidate(selection, item))}
        paddingBottom={paddingBottom}
      />
      <CleanupBar summary={summary} onFreeUp={askForConfirmation} />
      <ConfirmRemovalDialog
        isVisible={isConfirming}
        items={itemsToConfirm}
        onClose={() => setIsConfirming(false)}
        onConfirm={startRun}
      />
    </>
  );
}
