import { stringify } from 'csv-stringify/sync';
import { guardFormula } from './features/history/formulaGuard.js';

const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n;\t]/,
  cast: { string: guardFormula },
};

/**
 * CSV text, a piece for each of `pages` of rows, in which no cell runs as a formula. `headings` names
 * each column by its key. The byte-order mark is what makes Excel read the file as UTF-8.
 */
export async function* csvOf(headings, pages) {
  yield stringify([Object.values(headings)], { ...OPTIONS, bom: true });
  const columns = Object.keys(headings);
  for await (const rows of pages) yield stringify(rows, { ...OPTIONS, columns });
}
