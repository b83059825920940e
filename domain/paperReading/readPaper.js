import { findKind } from './kind.js';
import { findLabels } from './labels.js';
import { findParticulars } from './particulars.js';
import { findPeriod } from './period.js';
import { confidenceOf, placeOf, toSheet } from './sheet.js';
import { findVehicle } from './vehicle.js';

const FIELDS = [
  'type',
  'preset',
  'issueDate',
  'expiryDate',
  'number',
  'issuer',
  'plate',
  'make',
  'model',
  'year',
  'chassisNumber',
  'premiumTzs',
  'holderName',
];

// Nothing else on a paper can show that these were misread, so OCR must trust them itself.
const UNCHECKED = ['number', 'chassisNumber', 'premiumTzs'];
const CLEAR = 0.65;

function findFields(sheet, today) {
  const kind = findKind(sheet);
  if (!kind) return {};
  const labels = findLabels(sheet);
  return {
    type: { ...kind, value: kind.type },
    preset: kind.preset && { ...kind, value: kind.preset },
    ...findPeriod(sheet, kind, today),
    ...findParticulars(sheet, labels, kind),
    ...(kind.preset !== 'driving_licence' && findVehicle(sheet, labels, today)),
  };
}

/**
 * Finds the facts of a vehicle's paper. Each is null when unsure.
 *
 * The source is `{ text }`, or `{ pages: [{ words: [{ text, x, y, width, height, confidence }] }] }`
 * in fractions of the upright page. A word may be a run of words. Only OCR gives `confidence`
 * (0 to 1), and dates that come with one are checked more strictly.
 *
 * `places` says where each fact stands: `{ page, x, y, width, height }`, or `{ start, end }` in a text.
 */
export function readPaper(source, { today }) {
  const sheet = toSheet(source);
  const found = findFields(sheet, today);
  const reading = {};
  const places = {};
  for (const field of FIELDS) {
    const isSmudged =
      found[field] && UNCHECKED.includes(field) && confidenceOf(sheet, found[field]) < CLEAR;
    reading[field] = isSmudged ? null : (found[field]?.value ?? null);
    if (reading[field] !== null) places[field] = placeOf(sheet, found[field]);
  }
  return { ...reading, places };
}
