import { tidy } from '../../../../domain/numbers.js';
import { isFilled } from './cells.js';
import { fieldsNamedBy, holdsDate, isHeader } from './columns.js';
import { unreadable } from './limits.js';

const HEADER_WITHIN = 50;
const DRIVVO_SECTION = /^##? ?(?:vehicles?|refuell?ing|service|expense|income|route|reminder)$/;

const sectionOf = ({ cells }) => DRIVVO_SECTION.exec(tidy(cells.find(isFilled)))?.[0];

function rowsOfSection(rows, name) {
  let section = '';
  const inSection = rows.filter((row) => {
    const started = sectionOf(row);
    section = started ?? section;
    return !started && section.endsWith(name);
  });
  if (inSection.length === 0) throw unreadable('import_no_services');
  return inSection;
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

/** A sheet's `header` cells and the filled `rows` under them, or null when it has no headings. */
export function findTable(target, sheet) {
  const filled = sheet.rows.filter(({ cells }) => cells.some(isFilled));
  const isDrivvo = Boolean(target.drivvoSection && filled.length > 0 && sectionOf(filled[0]));
  const rows = isDrivvo ? rowsOfSection(filled, target.drivvoSection) : filled;
  const found = findHeader(target, rows.slice(0, HEADER_WITHIN));
  if (!found) return null;
  // A printed list repeats its headings on each page.
  const wordsOf = ({ cells }) => tidy(cells.filter(isFilled).join());
  const headings = wordsOf(found);
  const below = rows.slice(rows.indexOf(found) + 1).filter((row) => wordsOf(row) !== headings);
  const isKnown = isHeader(target, found.cells);
  return { ...sheet, isDrivvo, isKnown, header: found.cells, rows: below };
}
