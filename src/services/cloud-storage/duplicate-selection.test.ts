import { canSelectCopy, listSelectedCopies, selectExtraCopies } from './duplicate-selection';

function buildGroup(...files) {
  return {
    sha256: 'hash',
    files: files.map((file) => ({ isCorrupt: false, isShared: false, ...file })),
  };
}

it('refuses to select the last unselected copy', () => {
  expect(canSelectCopy(buildGroup({ id: 'a' }, { id: 'b' }), 'a', new Set(['b']))).toBe(false);
});

it('refuses to select the only intact copy', () => {
  const group = buildGroup({ id: 'a' }, { id: 'b', isCorrupt: true });

  expect(canSelectCopy(group, 'a', new Set())).toBe(false);
});

it('drops a selection whose kept copy has disappeared', () => {
  const group = buildGroup({ id: 'b' }, { id: 'c' });

  expect(listSelectedCopies([group], new Set(['b', 'c']))).toEqual([]);
});

it('selects neither the first copy nor a shared one as an extra', () => {
  const group = buildGroup({ id: 'a' }, { id: 'b', isShared: true }, { id: 'c' });

  expect(selectExtraCopies([group])).toEqual(new Set(['c']));
});
