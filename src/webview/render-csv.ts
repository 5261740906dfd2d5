import { parseCsv } from './parse-csv';
import { splitIntoBatches } from '../lib/batches';

const ROWS_PER_BLOCK = 200;

export function* renderCsv(text: string): Generator<Node> {
  for (const rows of splitIntoBatches(parseCsv(text), ROWS_PER_BLOCK)) {
    const body = document.createElement('tbody');
    for (const cells of rows) {
      const row = body.insertRow();
      for (const cell of cells) row.insertCell().textContent = cell;
    }
    yield body;
  }
}
