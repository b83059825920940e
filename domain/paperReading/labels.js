// Finds the value of a labelled field: beside its label, or under it in a table.
import { findPhrases, vocabulary } from './phrases.js';
import { cellAt, LONGEST_LINE, overlapOf, sidesOf, textOf, within } from './sheet.js';

/** Each name alone, and with each way to write "number". */
const numbered = (names) =>
  names
    .split(',')
    .flatMap((name) => ['', 'no', 'number', 'namba', 'na'].map((word) => `${name} ${word}`));

const LABELS = vocabulary({
  sticker: `${numbered('sticker, stika')}, namba ya stika, nambari ya stika`,
  coverNote: `${numbered('cover note, cover note ref, cover note reference')}, namba ya hati`,
  policy: `${numbered('policy')}, namba ya bima, namba ya sera, namba ya mkataba`,
  licence: `${numbered('licence, license, leseni, permit')}, namba ya leseni, nambari ya leseni`,
  certificate: `${numbered('certificate, cert, card, report, serial, cheti')}, namba ya cheti, namba ya kadi`,
  plate: `${numbered('registration, vehicle registration, reg, plate')}, vehicle no, vehicle number, number plate,
    registration mark, namba ya usajili, namba za usajili, namba ya gari, namba ya chombo`,
  otherPlate: `${numbered('trailer, trailer reg, trailer registration, previous registration, previous reg, tela')},
    replaces, replacing, formerly, namba ya zamani`,
  makeAndModel:
    'make model, make and model, make type, aina ya gari, aina na modeli, aina modeli, aina na muundo',
  make: 'make, vehicle make, manufacturer, aina, mtengenezaji',
  model: 'model, vehicle model, modeli, muundo',
  year: `year, year of manufacture, manufacture, manufactured, year of make, yom, mfg year, model year, mwaka,
    mwaka wa kutengenezwa, mwaka wa utengenezaji, mwaka wa matengenezo`,
  chassis: `${numbered('chassis, chasis, chesisi, chasisi, frame, vin, chassis vin')}, namba ya chasisi, namba ya chesisi,
    namba ya chassis, namba ya chasis, namba ya fremu`,
  totalPremium: `total premium, gross premium, premium incl vat, premium including vat, premium paid, total payable,
    amount paid, jumla ya ada, jumla ya malipo`,
  premium: 'premium, premium amount, ada ya bima, ada, malipo ya bima, umelipa, kiasi',
  issuer: `insurer, insurer name, name of insurer, insurance company, underwriter, underwritten by, insured with,
    issuing authority, kampuni ya bima, mtoa bima, jina la kampuni`,
  issuedBy: 'issued by, imetolewa na',
  name: 'name, names, full name, holder, holders name, name of holder, licence holder, jina, jina kamili, majina',
  surname: 'surname, family name, last name, jina la ukoo',
  givenNames:
    'given name, given names, first name, first names, other names, forenames, jina la kwanza, majina mengine',
  // These only show where another field's value ends.
  other: `${numbered('engine, risk note, receipt, model no, phone, tin')}, insured, insured name, name of insured, policy holder,
    intermediary, broker, agent, type, type color, type colour, body, body type, color, colour, seating capacity, seats, cc,
    capacity, fuel, sum insured, vehicle sum insured, net premium, premium excl vat, basic premium, vat, cover period, period,
    date of, issue date, expiry date, start date, address, owner, owner name, class, categories, sex, signature, rangi,
    mmiliki, jina la mmiliki, namba ya injini, tarehe ya, aina ya bima, aina ya leseni, aina ya huduma, daraja`,
});

// A real paper repeats a label a few times at most; these keep a strange one from taking long.
const MOST_LABELS = 12;
const LONGEST_VALUE = 90;

const LEAD = /^[ .:#=)/-]{0,6}(?:\([^)\n]{1,24}\)[ :]{0,3})?(?:(?:is|ni) )?\t?(?::\s?)?/;

export const findLabels = (sheet) => findPhrases(sheet, LABELS);

const opensCell = (sheet, label) => label.start - cellAt(sheet, label.start).start < 4;
const hasColon = (sheet, label) => /^[ .)]{0,3}:/.test(sheet.text.slice(label.end, label.end + 4));

/** True where the words are set as a label, and are not just part of a sentence or a name. */
export const isSetAsLabel = (sheet, label) => opensCell(sheet, label) || hasColon(sheet, label);

function beside(sheet, labels, label) {
  const start = label.end + LEAD.exec(sheet.text.slice(label.end, label.end + 45))[0].length;
  if (start >= cellAt(sheet, label.start).line.end) return null;
  const range = { start, end: Math.min(cellAt(sheet, start).end, start + LONGEST_VALUE) };
  const next = within(labels, range).find(
    (other) => other.start === start || hasColon(sheet, other) || other.meaning === 'other',
  );
  return next?.start <= start ? null : { start, end: next?.start ?? range.end };
}

/** The words of `line` that stand in the label's column. */
function under(sheet, labels, label, line) {
  const own = cellAt(sheet, label.start);
  const heading = own.line;
  if (!line || line.page !== heading.page) return null;
  if (Math.max(line.end - line.start, heading.end - heading.start) > LONGEST_LINE) return null;
  if (!sheet.hasPages && line.cells.length === heading.cells.length) {
    return line.cells[heading.cells.indexOf(own)];
  }
  const columns = heading.cells.flatMap((cell) => {
    const inCell = within(labels, cell);
    const isCrowded = inCell.length > 1 && !textOf(sheet, cell).includes(' / ');
    return (isCrowded ? inCell : [cell]).map((range) => ({ ...sidesOf(sheet, range), range }));
  });
  const isOwn = (sides) => {
    const { range } = columns.reduce((a, b) => (overlapOf(b, sides) > overlapOf(a, sides) ? b : a));
    return range === label || range === own;
  };
  const cell = line.cells.find(
    (each) =>
      overlapOf(each, sidesOf(sheet, label)) > 0 || (overlapOf(each, own) > 0 && isOwn(each)),
  );
  if (!cell) return null;
  if (columns.filter((column) => overlapOf(column, cell) > 0).length < 2) return cell;
  const words = cell.words.filter((word) => isOwn(sidesOf(sheet, word)));
  return words.length ? { start: words[0].start, end: words[words.length - 1].end } : null;
}

const startsWithLabel = (labels, range) => within(labels, range)[0]?.start === range.start;

function placesFor(sheet, labels, label) {
  const { line } = cellAt(sheet, label.start);
  const next = beside(sheet, labels, label);
  if (next && hasColon(sheet, label)) return [next];
  const below = [1, 2]
    .map((step) => under(sheet, labels, label, sheet.lines[line.index + step]))
    .filter(
      (range) =>
        range && range.end - range.start <= LONGEST_VALUE && !startsWithLabel(labels, range),
    );
  const { cells } = line;
  const isHeadingRow =
    cells.length > 2 &&
    cells.length < 20 &&
    cells.some(
      (cell, at) => at && startsWithLabel(labels, cell) && startsWithLabel(labels, cells[at - 1]),
    );
  return (isHeadingRow ? [...below, next] : [next, ...below]).filter(Boolean);
}

/** The rest of a value that runs on to the next line. */
export function continuation(sheet, range) {
  const cell = cellAt(sheet, range.start);
  const line = sheet.lines[cell.line.index + 1];
  const sides = sidesOf(sheet, range);
  const rest = line?.cells.find((each) => !sheet.hasPages || overlapOf(each, sides) > 0);
  return rest && rest.end - rest.start < 45 && line.page === cell.line.page ? rest : null;
}

/**
 * Every `{ value, start, end }` that `read(text, label)` accepts for labels of one meaning.
 * `read` gives `{ value }`, with `at` and `length` when the value is only part of the text.
 */
export function valuesOf(sheet, labels, meaning, read) {
  const found = [];
  for (const label of labels.filter((each) => each.meaning === meaning).slice(0, MOST_LABELS)) {
    for (const range of placesFor(sheet, labels, label)) {
      const text = textOf(sheet, range).trimEnd();
      const result = text && read(text, label);
      if (!result) continue;
      const start = range.start + (result.at ?? 0);
      found.push({ value: result.value, start, end: start + (result.length ?? text.length) });
      break;
    }
  }
  return found;
}

/** The value on which all places agree, or null. */
export const agreed = (found) =>
  found.length && found.every(({ value }) => value === found[0].value) ? found[0] : null;
