/** An extension contains a letter, so the end of "Draft 1.2" is not one. */
const EXTENSION_PATTERN = /.(\.\d*[a-z][a-z0-9]*)$/i;

/** Appends the extension of `previousName` if `name` has none, because it selects the viewer. */
export function keepExtension(name: string, previousName: string): string {
  if (EXTENSION_PATTERN.test(name)) return name;
  return name + (EXTENSION_PATTERN.exec(previousName)?.[1] ?? '');
}
