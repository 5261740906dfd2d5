import { parse } from 'papaparse';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 50;
/** Excel's optional first line, which names the delimiter. */
const DELIMITER_LINE = /^sep=(.)\n/i;

/** Returns the cells as written. `text` has LF line endings. */
export function parseCsv(text: string): string[][] {
  const delimiter = DELIMITER_LINE.exec(text)?.[1] ?? chooseDelimiter(text);
  return parseRows(text.replace(DELIMITER_LINE, ''), delimiter);
}

/**
 * Takes the delimiter that splits the most rows. Papa Parse's own guess fails on a title above a
 * narrow table. A comma loses a tie, as it is then probably a decimal separator.
 */
function chooseDelimiter(text: string): string | undefined {
  const splitRowCounts = DELIMITERS.map(
    (delimiter) =>
      parseRows(text, delimiter, SAMPLE_ROW_COUNT).filter((row) => row.length > 1).length,
  );
  return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

function parseRows(text: string, delimiter: string | undefined, maxRowCount?: number): string[][] {
  return parse<string[]>(text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
    preview: maxRowCount,
  }).data;
}
