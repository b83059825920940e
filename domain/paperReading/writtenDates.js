// Finds the dates and lengths of time that are written on a sheet, without asking what they mean.
import { readDate } from '../dates.js';
import { asDigits, DIGIT } from './phrases.js';
import { cellAt, confidenceOf, LONGEST_LINE, overlapOf, sidesOf, within } from './sheet.js';

const SMALL = `(${DIGIT}{1,2})`;
const FULL_YEAR = `(?:[2Z] ?[0Oo]|19) ?${DIGIT} ?${DIGIT}`;
const YEAR = `(${FULL_YEAR}|\\d\\d)`;
const MARK = ' ?[-/.][ \\n]?';
const GAP = "[-/., \\n']{0,3}";
const ORDINAL = '(?: ?(?:st|nd|rd|th|ST|ND|RD|TH))?';
const OF = '(?:\\s(?:day\\sof|of|ya|mwezi wa|mwezi))?';
const MONTH = '([A-Za-z05][A-Za-z0][A-Za-z1|]{1,7}?)';

// Each with the order of its day, month and year.
const SPELLINGS = [
  [`${SMALL}${MARK}${SMALL}${MARK}${YEAR}`, [1, 2, 3]],
  [`(\\d\\d) (\\d\\d) (20\\d\\d)`, [1, 2, 3]],
  [`(${FULL_YEAR})${MARK}${SMALL}${MARK}${SMALL}`, [3, 2, 1]],
  [`${SMALL}${ORDINAL}${OF}${GAP}${MONTH}${GAP}(?:mwaka )?${YEAR}`, [1, 2, 3]],
  [`${MONTH}${GAP}${SMALL}${ORDINAL}[-/, \\n]{1,2}(${FULL_YEAR})`, [2, 1, 3]],
  [`(20\\d\\d)[-/ ]([A-Za-z]{3,9})[-/ ](\\d\\d)`, [3, 2, 1]],
].map(([pattern, order]) => [new RegExp(pattern, 'g'), order]);

// What shows that the digits are part of something longer, such as a policy number or a split day.
const RUNS_IN = /(?:\d|\w\/|(?:^|\s)[0-3] (?=$))$/;
const RUNS_ON = /^(?:\d(?!\d?:\d\d)|\/\w|:\d\d)/;
const ENDS_IN_A_YEAR = /20\d\d-$/;
const OPENS_A_DATE = /^-\d\d?[-/. ]\w|^-20\d\d-/;

const MONTH_NEXT =
  /^(?:st|nd|rd|th)?[ -](?:jan|feb|ma[rcy]|apr|mei|ju[nl]|a[ug]|sep|o[ck]t|nov|d[ei][cs])/i;

function standsAlone(text, start, end, day) {
  const [before, after] = [text.slice(Math.max(0, start - 6), start), text.slice(end, end + 8)];
  if (RUNS_IN.test(day.length === 1 ? before : before.replace(/ $/, '_'))) return false;
  if (/[a-z]$/i.test(before) && !/\d/.test(text[start])) return false;
  if (/\d-$/.test(before) && !ENDS_IN_A_YEAR.test(before)) return false;
  return !RUNS_ON.test(after) && (!/^-\d/.test(after) || OPENS_A_DATE.test(after));
}

function monthName(word, { isScanned }) {
  const name = word
    .toLowerCase()
    .replace(/0/g, 'o')
    .replace(/5/g, 's')
    .replace(/^ju[1i|]/, 'jul');
  // The first letters tell a long name, whatever OCR made of the rest.
  return isScanned && name.length > 6 ? name.slice(0, 3) : name;
}

function dateOf(sheet, match, order, range) {
  const [day, month, year] = order.map((group) => match[group].replace(/ /g, ''));

  if (!standsAlone(sheet.text, range.start, range.end, day)) return null;
  // In "15 October 18 October" the 18 is no year.
  if (year.length === 2 && MONTH_NEXT.test(sheet.text.slice(range.end, range.end + 8))) return null;
  const isNamed = month.length > 2;
  const digits = `${day}${isNamed ? '' : month}${year}`;
  const slips = digits.replace(/\d/g, '').length;
  if (slips > 3 || (slips && year.length === 2)) return null;
  const written = `${asDigits(day)} ${isNamed ? monthName(month, sheet) : asDigits(month)} ${asDigits(year)}`;
  const value = readDate(written).value;
  const monthFirst =
    !isNamed && order[0] === 1 ? readDate(written, { monthFirst: true }).value : null;
  if (!value && !monthFirst) return null;
  // A lone digit may have lost its neighbour, and a short year its end. With a month, that can still look right.
  const isDoubtful = /^[12]$/.test(asDigits(isNamed ? '' : month)) || /[QZSB]/.test(digits);
  const mayBeCut = day.length === 1 || year.length === 2;
  const ceiling = isDoubtful ? 0.5 : mayBeCut ? 0.7 : 1;
  const confidence = sheet.isScanned ? Math.min(confidenceOf(sheet, range), ceiling) : 1;
  return { ...range, value, monthFirst, confidence };
}

/** In a table, what follows the end of a line belongs to another column. */
function jumpsColumns(sheet, { start, end }) {
  const [first, last] = [cellAt(sheet, start), cellAt(sheet, end - 1)];
  return first.line !== last.line && first.line.cells.length + last.line.cells.length > 2;
}

const FIRST_HALF =
  /\b\d\d?(?:st|nd|rd|th)?(?:[ -][A-Za-z]{3,9}[-,]?(?=\s)|[-/]\d\d[-/](?=\s)|-?(?=[\t\n]))/g;
const MOST_HALVES = 100;

/** A date that a narrow column breaks in two: its other half stands below. */
function wrappedDate(sheet, { 0: head, index: start }, whole) {
  const range = { start, end: start + head.length };
  if (within(whole, range).length) return null;
  const cell = cellAt(sheet, start);
  const sides = sidesOf(sheet, range);
  const below = sheet.lines
    .slice(cell.line.index + 1, cell.line.index + 3)
    .filter((line) => line.page === cell.line.page && line.end - line.start < LONGEST_LINE)
    .flatMap((line) => within(sheet.words, line))
    .map((word) => ({ ...word, ...sidesOf(sheet, word) }))
    .filter(
      (word) =>
        overlapOf(word, range.end === cell.end ? cell : sides) > 0 && !within(whole, word).length,
    )
    .sort((a, b) => overlapOf(b, sides) - overlapOf(a, sides));
  for (const word of below) {
    const written = `${head} ${sheet.text.slice(word.start, word.start + 15)}`;
    for (const [pattern, order] of SPELLINGS) {
      pattern.lastIndex = 0;
      const match = pattern.exec(written);
      const isWhole =
        match?.index === 0 &&
        match[order[2]].length === 4 &&
        !/^[\w/]/.test(written.slice(match[0].length));
      const date = isWhole && dateOf(sheet, match, order, range);
      if (date) return { ...date, confidence: Math.min(date.confidence, word.confidence ?? 1) };
    }
  }
  return null;
}

/** `{ value, monthFirst, confidence, start, end }` in order; `monthFirst` is what an American would mean. */
export function findDates(sheet) {
  const found = [];
  for (const [pattern, order] of SPELLINGS) {
    pattern.lastIndex = 0;
    for (let match; (match = pattern.exec(sheet.text));) {
      const range = { start: match.index, end: match.index + match[0].length };
      const date = !jumpsColumns(sheet, range) && dateOf(sheet, match, order, range);
      if (date) found.push(date);
      else pattern.lastIndex = match.index + 1;
    }
  }
  const dates = [];
  for (const date of found.sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (!dates.length || date.start >= dates[dates.length - 1].end) dates.push(date);
  }
  const halves = sheet.hasPages ? [...sheet.text.matchAll(FIRST_HALF)].slice(0, MOST_HALVES) : [];
  const wrapped = halves.map((half) => wrappedDate(sheet, half, dates)).filter(Boolean);
  return [...dates, ...wrapped].sort((a, b) => a.start - b.start);
}

const COUNTS = {
  ...{ one: 1, two: 2, three: 3, five: 5, six: 6, nine: 9, twelve: 12, thirty: 30, a: 1 },
  ...{ 'kumi na miwili': 12, mmoja: 1, miwili: 2, mitatu: 3, mitano: 5, sita: 6, tisa: 9 },
};
const COUNT = `(\\d{1,3}|${Object.keys(COUNTS).join('|')})(?: ?\\(\\w{1,6}\\))?`;
const LENGTH = new RegExp(
  `\\b(?:period|duration|validity|term|valid|cover(?:ed)?|insured|muda|kipindi|halali|itadumu|for|kwa|ya)` +
    `(?: (?:of|for|a|is|cover|insurance|validity|wa|cha|ni|bima)){0,3}[\\s:]{1,4}` +
    `(?:${COUNT}[ -]?(?:calendar )?(year|month|day)s?|(mwaka|miaka|mwezi|miezi|siku) ${COUNT})\\b`,
  'gi',
);

const OTHER_PERIOD = /\b(?:grace|payment|notice|warranty|waiting|offer|keep|kept|retain)/i;

/** `{ months, days, start, end }` for each "valid for 12 months" or "muda wa mwaka mmoja". */
export function findLengths(sheet) {
  const isOfPaper = ({ index }) =>
    !OTHER_PERIOD.test(sheet.text.slice(Math.max(0, index - 20), index));
  return [...sheet.text.matchAll(LENGTH)].filter(isOfPaper).map((match) => {
    const written = (match[1] ?? match[4]).toLowerCase();
    const count = COUNTS[written] ?? Number(written);
    const unit = (match[2] ?? match[3]).toLowerCase();
    const inDays = unit === 'day' || unit === 'siku';
    return {
      months: inDays ? 0 : count * (/year|aka/.test(unit) ? 12 : 1),
      days: inDays ? count : 0,
      start: match.index,
      end: match.index + match[0].length,
    };
  });
}
