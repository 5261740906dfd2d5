import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CandidateGrid } from './CandidateGrid';
import { CandidateList } from './CandidateList';
import { CleanupBar } from './CleanupBar';
import { ConfirmRemovalDialog } from './ConfirmRemovalDialog';
import { isListCategory } from './item-presentation';
import { useBackUpItems } from './use-back-up-items';
import { useFloatingBarClearance } from '../../components/FloatingBar';
import { useBottomInset } from '../../components/use-bottom-inset';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import {
  isCandidateSelected,
  type Selection,
  summarizeSelection,
  toggleCandidate,
  toggleCandidates,
} from '../../services/cleanup/selection';
import type {
  CandidatePage,
  CandidateSource,
  CleanupCandidate,
  CleanupCategory,
} from '../../state/cleanup';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';
import { useOverlayTarget } from '../common/use-overlay-target';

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
  const barClearance = useFloatingBarClearance();
  const paddingBottom = useBottomInset() + barClearance;
  // Fixed when the dialog opens, so that a running scan cannot add to what the user confirms.
  const { target: itemsToConfirm = [], ...dialog } = useOverlayTarget<CleanupCandidate[]>();
  const backUpItems = useBackUpItems();
  const showError = useErrorToast();
  const confirmation = useMutation({ mutationFn: askForConfirmation, onError: showError });
  const backup = useMutation({ mutationFn: backUpMissingItems, onError: showError });
  const Candidates = isListCategory(category) ? CandidateList : CandidateGrid;

  async function listSelectedItems() {
    return (await source.listAllCandidates()).filter((item) =>
      isCandidateSelected(selection, item),
    );
  }

  async function askForConfirmation() {
    const items = await listSelectedItems();
    dialog.open(items.filter(({ backupState }) => backupState === 'backed_up'));
  }

  async function backUpMissingItems() {
    const items = await listSelectedItems();
    await backUpItems(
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
        onToggleMonth={(items) => onSelectionChange(toggleCandidates(selection, items))}
        onEndReached={source.loadMore}
        paddingBottom={paddingBottom}
      />
      <CleanupBar
        summary={summarizeSelection(selection, page)}
        isLoading={confirmation.isPending}
        isBackingUp={backup.isPending}
        onFreeUp={() => confirmation.mutate()}
        onBackUp={() => backup.mutate()}
      />
      <ConfirmRemovalDialog
        isVisible={dialog.isVisible}
        items={itemsToConfirm}
        onClose={dialog.close}
        onConfirm={startRun}
      />
    </>
  );
}
