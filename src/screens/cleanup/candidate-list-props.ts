import type { Selection } from '../../services/cleanup/selection';
import type { CandidatePage, CleanupCandidate, CleanupCategory } from '../../state/cleanup';

export interface CandidateListProps {
  category: CleanupCategory;
  page: CandidatePage;
  selection: Selection;
  onToggle: (item: CleanupCandidate) => void;
  onToggleMonth: (items: readonly CleanupCandidate[]) => void;
  onEndReached: () => void;
  paddingBottom: number;
}
