import type { Selection } from '../../services/cleanup/selection';
import type { CleanupCandidate, CleanupCategory } from '../../state/cleanup';

export interface CandidateListProps {
  category: CleanupCategory;
  candidates: CleanupCandidate[];
  selection: Selection;
  onToggle: (item: CleanupCandidate) => void;
  paddingBottom: number;
}
