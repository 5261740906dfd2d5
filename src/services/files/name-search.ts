const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Characters that Unicode does not decompose. The server folds the same ones. */
const BASE_CHARACTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};

interface NameSegment {
  text: string;
  isMatch: boolean;
}

/** True if every word of `searchText` occurs in `name`, ignoring case and accents. */
export function matchesSearch(name: string, searchText: string): boolean {
  const foldedName = foldText(name);
  return splitWords(searchText).every((word) => foldedName.includes(word));
}

/** Splits `name` around the first occurrence of each word of `searchText`. */
export function splitByMatches(name: string, searchText: string): NameSegment[] {
  const foldedName = foldText(name);
  const matchRanges = splitWords(searchText)
    .map((word) => ({ start: foldedName.indexOf(word), length: word.length }))
    .filter(({ start }) => start >= 0);

  const segments: NameSegment[] = [];
  let foldedLength = 0;
  for (const character of name) {
    // A combining mark folds to nothing, so it gets the same result as its base character.
    foldedLength += foldCharacter(character).length;
    const isMatch = matchRanges.some(
      ({ start, length }) => foldedLength > start && foldedLength <= start + length,
    );
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  }
  return segments;
}

function splitWords(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}

function foldText(text: string): string {
  return [...text].map(foldCharacter).join('');
}

function foldCharacter(character: string): string {
  // On Hermes, normalize() is a native call, which ASCII does not need.
  if (character <= '~') return character.toLowerCase();
  const baseCharacter = character.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS, '');
  return BASE_CHARACTERS[baseCharacter] ?? baseCharacter;
}
