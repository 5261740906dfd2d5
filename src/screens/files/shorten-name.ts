const HEAD_LENGTH = 28;
const TAIL_LENGTH = 12;

/** Elides the middle of a long name, so that the sentence around it stays readable. */
export function shortenName(name: string): string {
  const codePoints = Array.from(name);
  if (codePoints.length <= HEAD_LENGTH + TAIL_LENGTH + 1) return name;
  const head = codePoints.slice(0, HEAD_LENGTH).join('');
  const tail = codePoints.slice(-TAIL_LENGTH).join('');
  return `${head.trimEnd()}…${tail.trimStart()}`;
}
