import {
  createInitialSelection,
  createSelection,
  isCandidateSelected,
  summarizeSelection,
  toggleCandidate,
} from './selection';
import { createCleanupFixture } from '../../../test/cleanup-fixture';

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
  const page = { candidates: [stored, missing], remainder: [] };

  const summary = summarizeSelection(createSelection('all'), page);

  expect(summary).toMatchObject({ selectedCount: 2, removableCount: 1, removableBytes: 100 });
});

it.each([
  { rule: 'suggested', removableCount: 3 },
  { rule: 'all', removableCount: 5 },
])('has the same totals for rule=$rule at any page size', async ({ rule, removableCount }) => {
  const phone = await createCleanupFixture();
  const shot = { sceneNumber: 1, capturedAt: 0 };
  phone.mediaLibrary.addAssets(3, shot);
  phone.mediaLibrary.addAssets(2, { ...shot, isFavorite: true });
  phone.mediaLibrary.addAsset({ ...shot, isLocal: false });
  await phone.scanAndBackUp();
  phone.mediaLibrary.addAsset(shot);
  await phone.scanPhone();
  const getPage = (limit) => phone.cleanup.getCandidatePage('similar', { minAgeDays: 0, limit });

  const summary = summarizeSelection(createSelection(rule), await getPage(1));

  expect(summary.removableCount).toBe(removableCount);
  expect(summary).toEqual(summarizeSelection(createSelection(rule), await getPage(10)));
});
