import { shortenName } from './shorten-name';

it('keeps a name that an ellipsis would not shorten', () => {
  const name = 'a'.repeat(41);

  expect(shortenName(name)).toBe(name);
});

it('keeps the start and the extension of a long name', () => {
  const name = 'Scanned letters from Grandmother, 1952 to 1961, part 12.pdf';

  expect(shortenName(name)).toBe('Scanned letters from Grandmo…part 12.pdf');
});

it('does not split a surrogate pair', () => {
  expect(shortenName(`a${'🌊'.repeat(50)}`)).toBe(`a${'🌊'.repeat(27)}…${'🌊'.repeat(12)}`);
});
