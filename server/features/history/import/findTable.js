import { tidy } from '../../../../domain/numbers.js';
import { isHeader } from './columns.js';
import { unreadable } from './limits.js';

const HEADER_WITHIN = 50;
const DRIVVO_SECTION = /^##? ?(?:vehicles?|refuell?ing|service|expense|income|route|reminder)$/;

export const isFilled = (cell) => String(cell ?? '').trim() !== '';

const sectionOf = ({ cells }) => DRIVVO_SECTION.exec(tidy(cells.find(isFilled)))?.[0];

function serviceSection(rows) {
  let section = '';
  const inSection = rows.filter((row) => {
    const started = sectionOf(row);
    section = started ?? section;
    return !started && section.endsWith('service');
  });
  if (inSection.length === 0) throw unreadable('import_no_services');
  return inSection;
}

/** A sheet's `header` cells and the filled `rows` under them, or null when it has no headings. */
export function findTable(sheet) {
  const filled = sheet.rows.filter(({ cells }) => cells.some(isFilled));
  const isDrivvo = filled.length > 0 && Boolean(sectionOf(filled[0]));
  const rows = isDrivvo ? serviceSection(filled) : filled;
  const start = rows.slice(0, HEADER_WITHIN).findIndex(({ cells }) => isHeader(cells));
  if (start < 0) return null;
  return { ...sheet, isDrivvo, header: rows[start].cells, rows: rows.slice(start + 1) };
}
