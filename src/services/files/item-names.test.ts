import { validateItemName } from './item-names';

it.each(['a:b.pdf', '🎉.png', 'تقرير.pdf', '.profile', 'a'.repeat(255)])('accepts %s', (name) => {
  expect(validateItemName(name, [])).toBeNull();
});

it.each([
  ['a/b', 'slash'],
  ['a\tb', 'control_character'],
  ['..', 'reserved'],
  ['é'.repeat(128), 'too_long'],
])('rejects %j as %s', (name, expectedError) => {
  expect(validateItemName(name, [])).toBe(expectedError);
});

it('finds a conflict across case and normalization form', () => {
  expect(validateItemName('café'.normalize('NFD'), ['Café'.normalize('NFC')])).toBe('conflict');
});

it('allows a name that differs from a sibling by an accent', () => {
  expect(validateItemName('Cafe', ['Café'])).toBeNull();
});
