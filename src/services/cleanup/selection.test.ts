import {
  createInitialSelection,
  createSelection,
  isCandidateSelected,
  summarizeSelection,
  toggleCandidate,
} from './selection';

function createCandidate(fields = {}) {
  return {
    id: 'shot',
    referenceId: 'best',
    backupState: 'backed_up',
    isFavorite: false,
    localBytes: 100,
    ...fields,
  };
}

it('preselects a backed-up shot that is not the best', () => {
  expect(isCandidateSelected(createInitialSelection('similar'), createCandidate())).toBe(true);
});

it.each([
  { name: 'the best shot', fields: { id: 'best' } },
  { name: 'a favorite', fields: { isFavorite: true } },
  { name: 'a shot that is not backed up', fields: { backupState: 'not_backed_up' } },
  { name: 'a shot that frees nothing', fields: { localBytes: 0 } },
])('does not preselect $name', ({ fields }) => {
  expect(isCandidateSelected(createInitialSelection('similar'), createCandidate(fields))).toBe(
    false,
  );
});

it('leaves the best shot out of Select all', () => {
  expect(isCandidateSelected(createSelection('all'), createCandidate({ id: 'best' }))).toBe(false);
});

it('lets the user select a favorite', () => {
  const favorite = createCandidate({ isFavorite: true });

  const selection = toggleCandidate(createInitialSelection('similar'), favorite);

  expect(isCandidateSelected(selection, favorite)).toBe(true);
});

it('offers only the backed-up part of a selection for deletion', () => {
  const stored = createCandidate();
  const missing = createCandidate({ id: 'missing', backupState: 'not_backed_up' });

  const summary = summarizeSelection(createSelection('all'), [stored, missing]);

  expect(summary).toEqual({
    removableItems: [stored],
    removableBytes: 100,
    blockedItems: [missing],
  });
});
