import { matchesSearch, splitByMatches } from './name-search';

function markMatches(name, searchText) {
  return splitByMatches(name, searchText)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

it('requires every word, in any order', () => {
  expect(matchesSearch('Tax return 2026.pdf', '2026 tax')).toBe(true);
  expect(matchesSearch('Tax return 2026.pdf', '2025 tax')).toBe(false);
});

it.each([
  ['Tax return 2026.pdf', ' 2026  TAX', '[Tax] return [2026].pdf'],
  ['Café menu', 'cafe', '[Café] menu'],
  ['Cafe\u0301 menu', 'café', '[Cafe\u0301] menu'],
  ['Straße 5', 'strasse', '[Straße] 5'],
  ['🎉 party', 'party', '🎉 [party]'],
  ['a.b', '.*', 'a.b'],
])('marks the matches in %j of %j', (name, searchText, expected) => {
  expect(markMatches(name, searchText)).toBe(expected);
});
