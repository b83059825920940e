import { tidy } from '../../../../domain/numbers.js';
import { isFilled } from './cells.js';
import { fieldsNamedBy, holdsDate, isHeader } from './columns.js';
import { HEADER_WITHIN } from './limits.js';

// Drivvo and Fuelio start each of a file's tables with such a line.
const SECTION =
  /^(?:## ?([a-z]+)|# ?(vehicles?|refuell?ing|service|expense|income|route|reminder))$/;

function sectionOf({ cells }) {
  const [, name, older] = SECTION.exec(tidy(cells.find(isFilled))) ?? [];
  return name ?? older;
}

function bySection(rows) {
  const sections = new Map();
  let current;
  for (const row of rows) {
    const name = sectionOf(row);
    if (name && !sections.has(name)) sections.set(name, []);
    if (name) current = sections.get(name);
    else current.push(row);
  }
  return sections;
}

const isWord = (cell) => isFilled(cell) && !/\d{3}|^\d+$/.test(cell);

/** The row that names most fields. Failing that, the widest row of words above the first numbers. */
function findHeader(target, rows) {
  const best = (candidates, scoreOf) =>
    candidates.map((row) => [scoreOf(row.cells), row]).sort(([a], [b]) => b - a)[0]?.[1];
  const known = rows.filter(({ cells }) => isHeader(target, cells));
  if (known.length > 0) return best(known, (cells) => fieldsNamedBy(target, cells).size);
  const isData = ({ cells }) => {
    const filled = cells.filter(isFilled);
    return filled.length > 1 && (holdsDate(cells) || !filled.every(isWord));
  };
  const firstData = rows.findIndex(isData);
  const above = firstData < 0 ? rows : rows.slice(0, firstData);
  const wide = above.filter(({ cells }) => cells.filter(isWord).length > 1);
  return best(wide, (cells) => cells.filter(isWord).length);
}

/**
 * A sheet's `header` cells, the `titles` above and the filled `rows` under them, or null when it has
 * no headings. A target may make one table `fromSections`, or `reshape` the rows first.
 */
export function findTable(target, sheet) {
  const filled = sheet.rows.filter(({ cells }) => cells.some(isFilled));
  const hasSections = Boolean(target.fromSections && filled.length > 0 && sectionOf(filled[0]));
  const rows = hasSections
    ? target.fromSections(bySection(filled))
    : (target.reshape?.(filled, sheet.name) ?? filled);
  const found = findHeader(target, rows.slice(0, HEADER_WITHIN));
  if (!found) return null;
  // A printed list repeats its headings on each page.
  const wordsOf = ({ cells }) => tidy(cells.filter(isFilled).join());
  const headings = wordsOf(found);
  const below = rows.slice(rows.indexOf(found) + 1).filter((row) => wordsOf(row) !== headings);
  const isKnown = isHeader(target, found.cells);
  const titles = rows.slice(0, rows.indexOf(found)).flatMap(({ cells }) => cells.filter(isFilled));
  return {
    ...sheet,
    hasSections,
    isKnown,
    titles: titles.join(' | '),
    header: found.cells,
    rows: below,
  };
}
