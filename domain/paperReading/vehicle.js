// The vehicle that a paper is about.
import { MAKES, modelsOf, usualSpelling } from '../makes.js';
import { normalisePlate } from '../plate.js';
import { agreed, isSetAsLabel, valuesOf } from './labels.js';
import { asDigits, DIGIT, findPhrases, vocabulary } from './phrases.js';
import { cellAt, confidenceOf, textOf, within } from './sheet.js';

// OCR reads a table's rule before a plate as a letter.
const USUAL_PLATE = new RegExp(
  `((?:^|[^A-Za-z\\d/-])[Il]?)(?:(T|MC)[ .\\n-]{0,2}(${DIGIT} ?${DIGIT} ?${DIGIT})[ .\\n-]{0,2}([A-Z0158][A-Z0158l]{2})` +
    `|(t|mc|T|Mc) ?(\\d{3})([a-z]{3})|(Z)[ .-]{0,2}(\\d{3})[ -]?([A-Z]{2}))(?![A-Za-z\\d])`,
  'g',
);
const OTHER_PLATE =
  /^(?:(?:T|MC|Z) ?\d{3} ?[A-Z]{2,3}|T ?\d{2,3} ?CD ?\d{1,3}|(?!MC)[A-Z]{2,4}[ -]?\d{3,5})\b/i;
const LEGIBLE = 0.6;
const LETTER_FOR = { 0: 'O', 1: 'I', l: 'I', 5: 'S', 8: 'B' };

const KNOWN_MAKES = vocabulary(Object.fromEntries(MAKES.map((make) => [make, make])));

function usualPlates(sheet) {
  return [...sheet.text.matchAll(USUAL_PLATE)].flatMap((match) => {
    const [prefix, digits, letters] = match.slice(2).filter(Boolean);
    const slips = digits.replace(/[\d ]/g, '').length + letters.replace(/\D/g, '').length;
    if (slips > 2 || /\d\d/.test(letters) || letters === 'TZS') return [];
    const mended = letters.replace(/[0158l]/g, (char) =>
      /[A-Z]/.test(letters) ? LETTER_FOR[char] : char,
    );
    const value = normalisePlate(prefix + asDigits(digits) + mended);
    return { value, start: match.index + match[1].length, end: match.index + match[0].length };
  });
}

const matching = (pattern, toValue) => (text) => {
  const match = pattern.exec(text);
  const value = match && toValue(match[0]);
  return value ? { value, at: match.index, length: match[0].length } : null;
};

function findPlates(sheet, labels) {
  const others = valuesOf(sheet, labels, 'otherPlate', matching(OTHER_PLATE, normalisePlate));
  const usual = usualPlates(sheet).filter(({ value }) =>
    others.every((other) => other.value !== value),
  );
  return usual.length
    ? usual
    : valuesOf(sheet, labels, 'plate', matching(OTHER_PLATE, normalisePlate));
}

const NAME = /^[A-Za-z][A-Za-z\d-]{0,19}(?: [A-Za-z\d][A-Za-z\d-]{0,11}){0,2}(?= ?(?:$|[,.;/(]))/;

/** The longest known model of a make that `text` starts with, however it is spaced. */
function knownModel(make, text) {
  const words = [...text.matchAll(/[A-Za-z\d]+/g)].slice(0, 3);
  for (const word of words.reverse()) {
    const length = word.index + word[0].length;
    const squashed = normalisePlate(text.slice(0, length));
    const value = modelsOf(make).find((model) => normalisePlate(model) === squashed);
    if (value) return { value, length };
  }
  return null;
}

function modelAfter(sheet, labels, make) {
  const cell = cellAt(sheet, make.start);
  const rest = sheet.text.slice(make.end, Math.min(cell.line.end, make.end + 40));
  const start = make.end + /^[\s/,-]*/.exec(rest)[0].length;
  const end = Math.min(
    cell.end,
    start + 40,
    within(labels, { start, end: start + 40 })[0]?.start ?? Infinity,
  );
  const known = knownModel(make.value, rest.slice(start - make.end));
  if (known) return { value: known.value, start, end: start + known.length };
  const isLabelled = labels.some(({ meaning }) => meaning === 'makeAndModel');
  const name = isLabelled && NAME.exec(textOf(sheet, { start, end }).trimEnd())?.[0];
  return name ? { value: name, start, end: start + name.length } : null;
}

function findMakeAndModel(sheet, labels) {
  const named = (text, label) => isSetAsLabel(sheet, label) && matching(NAME, usualSpelling)(text);
  const known = findPhrases(sheet, KNOWN_MAKES)
    .slice(0, 12)
    .map((phrase) => ({ ...phrase, value: phrase.meaning }));
  const labelled = valuesOf(sheet, labels, 'make', named)[0];
  const together = valuesOf(sheet, labels, 'makeAndModel', (text, label) =>
    isSetAsLabel(sheet, label) ? matching(/^[A-Z][A-Za-z-]{1,19}/, usualSpelling)(text) : null,
  )[0];
  // A make's name alone may be a dealer's or an owner's.
  const make =
    known.find((each) =>
      [labelled, together].some((range) => range && within([each], range).length),
    ) ??
    known.find((each) => modelsOf(each.value).includes(modelAfter(sheet, labels, each)?.value)) ??
    [labelled, together].find((each) => each && confidenceOf(sheet, each) >= LEGIBLE);
  if (!make) return {};
  const model = valuesOf(sheet, labels, 'model', (text, label) => {
    const name = named(text, label);
    return name && knownModel(make.value, text)?.length !== name.length
      ? name
      : knownModel(make.value, text);
  })[0];
  return { make, model: model ?? modelAfter(sheet, labels, make) };
}

function readChassis(text) {
  const value = text.replace(/ /g, '').toUpperCase();
  if (value.replace(/\D/g, '').length < 5 || !/[A-Z]/.test(value)) return null;
  // A 17-character VIN never holds I, O or Q, and a Japanese frame number ends in digits.
  if (/^\w{17}$/.test(value)) return value.replace(/[IOQ]/g, asDigits);
  return value.replace(/-[\dOIL]+$/, asDigits);
}

const CHASSIS = /^[A-Z\d]{2,9} ?- ?(?:[A-Z\d]{5,9}|\d{1,4} \d{3,6})\b|^[A-Z\d]{9,19}\b/i;

/** `{ plate, make, model, year, chassisNumber }`; nothing for a paper that lists several vehicles. */
export function findVehicle(sheet, labels, today) {
  const plates = findPlates(sheet, labels);
  const legible = plates.filter((plate) => confidenceOf(sheet, plate) >= LEGIBLE);
  const plate = agreed(legible.length ? legible : plates);
  if (plates.length && !plate) return {};
  const readYear = matching(/^(?:19[5-9]\d|20\d\d)(?![\d/-]|[,.]\d)/, (year) =>
    Number(year) <= Number(today.slice(0, 4)) + 1 ? Number(year) : null,
  );
  // "Mwaka 2027" in a sentence is part of a date.
  const isOfManufacture = (label) => label.end - label.start > 5 || isSetAsLabel(sheet, label);
  // From OCR, an I or an O in a plate is mostly a misread J, Q or D.
  const isMisread = plate && /[IO]/.test(plate.value) && confidenceOf(sheet, plate) < 0.9;
  return {
    plate: isMisread ? null : plate,
    ...findMakeAndModel(sheet, labels),
    year: agreed(
      valuesOf(sheet, labels, 'year', (text, label) => isOfManufacture(label) && readYear(text)),
    ),
    chassisNumber: agreed(valuesOf(sheet, labels, 'chassis', matching(CHASSIS, readChassis))),
  };
}
