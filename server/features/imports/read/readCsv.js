import { CsvError, parse } from 'csv-parse/sync';
import { fieldsNamedBy } from './columns.js';
import { MAX_LINES, tooManyRows, unreadable } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Drivvo does not escape quotation marks.
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: 200,
  max_record_size: 50_000,
};

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable('import_not_text');
  }
}

/** The separator that splits one of the first lines into the most known headings, or else words. */
function delimiterOf(text, target) {
  const lines = text.slice(0, 20_000).split(/[\r\n]+/, 50);
  const scoreOf = (cells) =>
    fieldsNamedBy(target, cells).size * 1000 + cells.filter((cell) => /^\D+$/.test(cell)).length;
  const scores = DELIMITERS.map((mark) =>
    Math.max(...lines.map((line) => scoreOf(line.split(mark)))),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** One sheet: `{ delimiter, rows: [{ line, cells }] }`. */
export function readCsv(bytes, target) {
  const text = decode(bytes);
  const delimiter = delimiterOf(text, target);
  let line = 1;
  function numbered(cells, { records }) {
    if (records > MAX_LINES) throw tooManyRows();
    const row = { line, cells };
    line += cells.join().split(/\r\n|\n|\r/).length;
    return row;
  }
  try {
    return { delimiter, rows: parse(text, { ...OPTIONS, delimiter, on_record: numbered }) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const isLong = error.code === 'CSV_MAX_RECORD_SIZE';
    throw unreadable(isLong ? 'import_line_too_long' : 'import_open_quote', { line });
  }
}
