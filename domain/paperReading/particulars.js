// A paper's number, its issuer, what it cost and whom it names.
import { readMoney } from '../money.js';
import { agreed, continuation, isSetAsLabel, valuesOf } from './labels.js';
import { asDigits, DIGIT, findPhrases, vocabulary } from './phrases.js';
import { textOf } from './sheet.js';

// The best first: the sticker's number is the one that the insurance regulator's check asks for.
const NUMBER_LABELS = {
  insurance: ['sticker', 'coverNote', 'policy', 'certificate'],
  inspection: ['certificate', 'sticker'],
  registration: ['certificate'],
  licence: ['licence', 'certificate', 'sticker'],
  other: ['certificate', 'policy'],
};
const STICKER = new RegExp(`^${DIGIT}{5} ?- ?${DIGIT}{5} ?-\\s?${DIGIT}{5}(?!\\w)`);
const REFERENCE = /^[A-Z\d]{1,60}(?:[/.-][A-Z\d]{1,20}){0,8}(?![A-Z\d]|[/.-][A-Z\d])/i;
const DATE_LIKE = /^\d\d?[-/.]\w{1,3}[-/.]\d{4}$|^\d{4}-\d\d-\d\d$|^(?:T|MC)\d{3}[A-Z]{3}$/;

function readNumber(text) {
  const sticker = STICKER.exec(text)?.[0];
  if (sticker) return { value: asDigits(sticker.replace(/\s/g, '')), length: sticker.length };
  const value = REFERENCE.exec(text)?.[0] ?? '';
  const isCut = /^ ?[-/]/.test(text.slice(value.length));
  const isNumber = value.length > 4 && value.length <= 60 && /\d.*\d.*\d/.test(value);
  return isNumber && !isCut && !DATE_LIKE.test(value) ? { value, length: value.length } : null;
}

/** Three groups of five digits tell an insurance sticker or cover note, even with no label. */
export const findStickerNumbers = (sheet) =>
  [...sheet.text.matchAll(/\b\d{5}-\d{5}-\d{5}\b/g)].map(({ 0: value, index: start }) => ({
    value,
    start,
    end: start + value.length,
  }));

function findNumber(sheet, labels, { type }) {
  for (const meaning of NUMBER_LABELS[type]) {
    const found = valuesOf(sheet, labels, meaning, readNumber);
    if (found.length) return agreed(found);
  }
  return type === 'insurance' ? agreed(findStickerNumbers(sheet)) : null;
}

const AUTHORITIES = vocabulary({
  LATRA: 'latra, land transport regulatory authority, mamlaka ya udhibiti usafiri ardhini',
  TRA: 'tra, tanzania revenue authority, mamlaka ya mapato',
  ZRA: 'zra, zanzibar revenue authority, mamlaka ya mapato zanzibar',
  'Tanzania Police Force': 'police force, traffic police, jeshi la polisi',
  TBS: 'tbs, tanzania bureau of standards',
});
const COMPANY =
  /(?:\b[A-Z][A-Za-z&'-]{1,19} ){1,3}(?:Insurance|Assurance|INSURANCE|ASSURANCE)(?: \(?(?:Company|Co|Corporation|Group|of|Tanzania|T|Limited|Ltd|Plc|COMPANY|CO|CORPORATION|OF|TANZANIA|LIMITED|LTD|PLC)\b\.?\)?){0,5}/g;
const NOT_A_COMPANY =
  /\b(?:motor|vehicles?|your|of|the|this|car|party|comprehensive|tanzania|dear) \w+surance/i;
const NOT_AN_INSURER = /^ (?:broker|agen|regulatory|act|certificate|policy)/i;
const COMPANY_ENDING =
  /^(?:\(?(?:insurance|assurance|company|co|corporation|of|tanzania|t|limited|ltd|plc)\b\.?\)? ?){1,6}$/i;

const withoutStop = (name) => name.replace(/[ .,;:]{1,4}$/, '');

function labelledIssuer(sheet, labels, meaning) {
  const [found] = valuesOf(sheet, labels, meaning, (text, label) => {
    const name = withoutStop(text.split(/, |(?:\. )(?=[A-Z][a-z]+ [a-z\d])/)[0]);
    const isName = isSetAsLabel(sheet, label) && /^[A-Z][A-Za-z &().'-]{2,79}$/.test(name);
    return isName && !COMPANY_ENDING.test(name) ? { value: name, length: name.length } : null;
  });
  const rest = found && continuation(sheet, found);
  if (!rest || !COMPANY_ENDING.test(textOf(sheet, rest))) return found;
  return { ...found, value: withoutStop(`${found.value} ${textOf(sheet, rest)}`).slice(0, 80) };
}

function namedInsurer(sheet) {
  for (const { 0: name, index: start } of sheet.text.matchAll(COMPANY)) {
    const end = start + name.length;
    if (NOT_A_COMPANY.test(name) || NOT_AN_INSURER.test(sheet.text.slice(end, end + 14))) continue;
    return { value: withoutStop(name).slice(0, 80), start, end };
  }
  return null;
}

function findIssuer(sheet, labels, { type, preset }) {
  const labelled = labelledIssuer(sheet, labels, 'issuer');
  // A cover note is "issued by" a broker's clerk as often as by the insurer.
  if (type === 'insurance' || preset === 'comesa_card') return labelled ?? namedInsurer(sheet);
  const [authority] = findPhrases(sheet, AUTHORITIES);
  if (authority) return { ...authority, value: authority.meaning };
  return labelled ?? labelledIssuer(sheet, labels, 'issuedBy');
}

const AMOUNT =
  /^(?:(?:of|ya) )?((?:[A-Za-z]{2,4}\.? ?)?\d(?:[\d,.]{0,14}\d)?(?: ?\/[=-]| ?[A-Z]{3}\b)?)/;
const LEAST_PREMIUM = 5000;

function readPremium(text) {
  const match = AMOUNT.exec(text);
  const { value } = match ? readMoney(match[1]) : {};
  return value >= LEAST_PREMIUM ? { value, length: match[0].length } : null;
}

function findPremium(sheet, labels) {
  if (/\b(?:USD|EUR|KES)\b|\$/.test(sheet.text)) return null;
  const totals = valuesOf(sheet, labels, 'totalPremium', readPremium);
  return agreed(totals.length ? totals : valuesOf(sheet, labels, 'premium', readPremium));
}

function findHolder(sheet, labels) {
  const part = (meaning) =>
    valuesOf(sheet, labels, meaning, (text, label) => {
      const isName = /^[A-Z][A-Za-z'.-]{1,19}(?:,? [A-Z][A-Za-z'.-]{0,19}){0,3}$/.test(text);
      return isName && isSetAsLabel(sheet, label) ? { value: text } : null;
    })[0];
  const [given, surname] = [part('givenNames'), part('surname')];
  if (!given || !surname) return part('name');
  return { ...given, value: `${given.value} ${surname.value}` };
}

export const findParticulars = (sheet, labels, kind) => ({
  number: findNumber(sheet, labels, kind),
  issuer: findIssuer(sheet, labels, kind),
  premiumTzs: kind.type === 'insurance' ? findPremium(sheet, labels) : null,
  holderName: kind.preset === 'driving_licence' ? findHolder(sheet, labels) : null,
});
