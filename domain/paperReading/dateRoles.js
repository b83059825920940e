// Says what each date is, from the words before it or the heading above it.
import { findPhrases, vocabulary } from './phrases.js';
import { cellAt, confidenceOf, LONGEST_LINE, overlapOf, sidesOf, textOf, within } from './sheet.js';

const CUES = vocabulary({
  start: `start, starts, starting, started, commencement, commencing, commences, commence, inception, effective,
    valid from, with effect from, wef, begins, beginning, from date, date from, kuanza, kuanzia, inaanza,
    itaanza, imeanza, ilianza, inayoanza, mwanzo`,
  end: `expiry, expires, expire, expiring, expired, expiration, exp, end date, ends, ending, end, valid until,
    valid till, valid to, valid up to, valid through, valid thru, effective to, effective until, to date, date to,
    next inspection, next inspection due, inspection due, next test, next test due, next service due, lapses, last day, 4b,
    kuisha, kwisha, itaisha, inaisha, itakwisha, inakwisha, imeisha, utaisha, unaisha,
    kumalizika, itamalizika, inamalizika, mwisho, ukomo, halali hadi, halali mpaka, itatumika hadi, ukaguzi ujao`,
  issued: `iss, issue, issued, inspection date, date of inspection, inspected, date of test, test date, granted, 4a,
    date of registration, registration date, registered on, kutolewa, imetolewa, ilitolewa, tarehe ya ukaguzi,
    limekaguliwa, imekaguliwa, tarehe ya usajili, tarehe ya kusajiliwa`,
  from: 'from, tangu, toka, kutoka, between',
  to: 'to, upto, up to, through',
  until: 'until, till, hadi, mpaka',
  period: 'period, validity, valid, duration, muda, kipindi',
  other: `birth, dob, born, printed, print, printing, generated, paid, payment, pay, received, receipt, due, dated,
    signed, first issue, first issued, first registration, act of, deadline, accident, kuzaliwa, malipo, kulipa,
    kulipia, imelipwa, umelipa, imechapishwa, kuchapishwa, imepokelewa, yamepokelewa, risiti, sheria`,
  elsewhere: `previous, prior, old policy, old cover, old expiry, last policy, expiring policy, control number, control no, offer, bill,
    instalment, installment, warranty, loan, passport, permit holder, password, link, grace, ya awali, ya zamani,
    iliyopita, namba ya malipo, ofa, mkopo`,
  insurance: 'insurance, policy, cover, bima',
  licence: 'licence, license, leseni, latra',
  inspection: 'inspection, ukaguzi',
  extinguisher: 'extinguisher, kizima moto',
});

const SUBJECTS = ['insurance', 'licence', 'inspection', 'extinguisher'];
const SUBJECT_OF = { comesa_card: 'insurance', fire_extinguisher: 'extinguisher' };
const NAMED_ROLES = ['start', 'end', 'issued', 'other'];
const SHORT_ROLES = { from: 'start', to: 'end', until: 'end' };

const CLAUSE_LENGTH = 120;
const LABEL_REACH = 50;
const TIME = /\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.?m\b)?|\d{4} ?(?:hrs|hours)|\d\d? ?[ap]m\b/gi;
const FILLER =
  /\b(?:the|on|of|at|date|time|midnight|noon|hrs|hours|eat|and including|tarehe|saa|usiku|siku|ya|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)\b/gi;
const PLATE = /\b(?:T|MC|Z)[ .-]?\d{3}[ -]?[A-Z]{2,3}\b/g;
const SENTENCE_END = /[a-z\d]{4}[.!?;] (?=[A-Z])|[A-Z]{3}[.!?;] (?=[A-Z][a-z])/g;

const withoutFiller = (text) => text.replace(TIME, '').replace(FILLER, '');
const isBlank = (text) => !/[a-z\d]/i.test(withoutFiller(text));
const joinsARange = (text) =>
  text.length < LABEL_REACH &&
  /^[\s:(),.]*(?:-+|t[o0]|until|till|up ?to|through|and|hadi|mpaka)[\s:(),.]*$/i.test(
    withoutFiller(text),
  );

/** The role that the cues of a clause give to a date at its end. */
function roleIn({ sheet, cues, subject }, clause) {
  const found = within(cues, clause);
  const subjects = found.filter(({ meaning }) => SUBJECTS.includes(meaning));
  const isElsewhere =
    found.some(({ meaning }) => meaning === 'elsewhere') ||
    (subjects.length > 0 && subjects.every(({ meaning }) => meaning !== subject));
  if (isElsewhere) return 'other';
  for (const { meaning, end } of [...found].reverse()) {
    const rest = textOf(sheet, { start: end, end: clause.end });
    if (meaning in SHORT_ROLES && isBlank(rest)) {
      const opensClause = isBlank(textOf(sheet, { start: clause.start, end }).replace(/\w+$/, ''));
      const spans = found.some((cue) => ['from', 'start', 'period', subject].includes(cue.meaning));
      const isFree = meaning === 'until' && found.every((cue) => cue.meaning !== 'other');
      if (opensClause || spans || isFree || meaning === 'from') return SHORT_ROLES[meaning];
    }
    if (!NAMED_ROLES.includes(meaning)) continue;
    // Digits in between are the label's own date, which could not be read.
    const isSpent = /\d/.test(rest.replace(TIME, '').replace(PLATE, ''));
    if (isSpent || rest.length > LABEL_REACH * (/:\s?$/.test(rest) ? 2 : 1)) return null;
    // "Mwisho wa kulipa" and "Payment expires" name a payment's last day.
    const before = found[found.findIndex((cue) => cue.end === end) - 1];
    const isOfPayment =
      before?.meaning === 'other' && /^ \w+$/.test(sheet.text.slice(before.end, end));
    return isOfPayment ? 'other' : meaning;
  }
  return null;
}

function clauseBefore(sheet, date, earliest) {
  const start = Math.max(earliest, date.start - CLAUSE_LENGTH);
  const stops = [...sheet.text.slice(start, date.start).matchAll(SENTENCE_END)];
  const stop = stops[stops.length - 1];
  return { start: stop ? start + stop.index + stop[0].length : start, end: date.start };
}

/** The label in "03/09/2027 (expiry)". */
function bracketAfter(sheet, { end }) {
  const label = /^ \((?:start|end|expiry|issue)(?: date)?\)/i.exec(sheet.text.slice(end, end + 15));
  return label && { start: end, end: end + label[0].length };
}

function clauseBeside(sheet, date, previous) {
  const cell = cellAt(sheet, date.start);
  const opensCell = isBlank(sheet.text.slice(Math.max(cell.start, date.start - 30), date.start));
  const left = opensCell && cell.start > cell.line.start ? cellAt(sheet, cell.start - 2) : cell;
  return clauseBefore(sheet, date, Math.max(left.start, previous?.end ?? 0));
}

/** The headings of a line: its cells, and parts of one where dates' labels stand too close to tell apart. */
function headingsOf({ sheet, cues }, line) {
  return line.cells.flatMap((cell) => {
    const named = within(cues, cell).filter(
      ({ meaning }) => NAMED_ROLES.includes(meaning) || meaning in SHORT_ROLES,
    );
    const turns = named.filter((cue, at) => at && cue.meaning !== named[at - 1].meaning);
    const isProse = cell.end - cell.start > 24 * (turns.length + 1);
    const starts = [cell.start, ...(isProse ? [] : turns.map((cue) => cue.start))];
    return starts.map((start, at) => {
      const range = { start, end: starts[at + 1] ?? cell.end };
      return { ...range, ...sidesOf(sheet, range) };
    });
  });
}

/** True for the second line of a heading such as "Previous policy expiry". */
function isQualified(context, line, heading) {
  const top = context.sheet.lines[line.index - 1];
  if (!top || top.cells.length < 2 || line.cells.length < 2) return false;
  const cell = top.cells.find((each) => overlapOf(each, heading) > 0);
  return (
    Boolean(cell) && !/\d/.test(textOf(context.sheet, top)) && roleIn(context, cell) === 'other'
  );
}

function roleAbove(context, date, previous) {
  const { sheet, dates } = context;
  const cell = cellAt(sheet, date.start);
  const { line } = cell;
  const lead = sheet.text.slice(Math.max(cell.start, previous?.end ?? 0), date.start);
  const above = sheet.lines[line.index - 1];
  if (!above || above.page !== line.page || above.end - above.start > LONGEST_LINE) return null;
  const isProse = above.cells.length === 1 && line.cells.length === 1;
  const row = within(dates, line);
  const wrapped = () =>
    row[0] === date && !lead.includes(':')
      ? roleIn(context, clauseBefore(sheet, date, Math.max(above.start, previous?.end ?? 0)))
      : null;
  if (lead.length > 30 || !isBlank(lead.replace(PLATE, ''))) return isProse ? wrapped() : null;

  // A heading may take several lines, or be given in both languages.
  for (const over of sheet.lines.slice(Math.max(0, line.index - 3), line.index).reverse()) {
    if (over.page !== line.page || over.end - over.start > LONGEST_LINE) break;
    const headings = headingsOf(context, over);
    const roles = headings.map((heading) => roleIn(context, heading));
    const given = roles.filter(Boolean);
    const isBare = !within(dates, over).length;
    if (isProse && isBare && given.length === row.length && row.length > 1)
      return given[row.indexOf(date)];
    if (isProse && over === above && (!isBare || given.length < 2) && wrapped()) return wrapped();
    const sides = sidesOf(sheet, date);
    const overlaps = headings.map((heading) => overlapOf(heading, sides));
    const byOrder = !sheet.hasPages && headings.length === line.cells.length;
    const column = byOrder ? line.cells.indexOf(cell) : overlaps.indexOf(Math.max(...overlaps));
    if (!byOrder && overlaps[column] <= 0) continue;

    // The next row of a table is of the same kind as the row before it.
    const upper = within(dates, cellAt(sheet, headings[column].start))[0];
    if (upper) return upper.isInColumn ? upper.role : null;
    if (roles[column])
      return isQualified(context, over, headings[column]) ? 'other' : roles[column];
    if (/\d/.test(textOf(sheet, headings[column]))) break;
  }
  return null;
}

/** Gives each date a `role`: start, end, issued, other, or null where nothing says. */
export function withRoles(sheet, found, { type, preset }) {
  const dates = found.map((date) => ({ ...date }));
  const cues = findPhrases(sheet, CUES);
  const context = { sheet, dates, cues, subject: SUBJECT_OF[preset] ?? type };
  dates.forEach((date, index) => {
    const previous = dates[index - 1];
    if (previous && joinsARange(sheet.text.slice(previous.end, date.start))) {
      if (previous.role !== 'other') previous.role = 'start';
      date.role = previous.role === 'other' ? 'other' : 'end';
      date.labelConfidence = 1;
      return;
    }
    const clause = bracketAfter(sheet, date) ?? clauseBeside(sheet, date, previous);
    const beside = roleIn(context, clause);
    date.labelConfidence = beside ? confidenceOf(sheet, clause) : 1;
    date.role = beside ?? roleAbove(context, date, previous);
    date.isInColumn = !beside && date.role !== null;
  });
  return dates;
}
