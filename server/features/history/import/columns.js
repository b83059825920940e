import { tidy } from '../../../../domain/numbers.js';
import { unreadable } from './limits.js';

const UNITS = /\b(?:in|kwa|t?shs?|tzs|shilingi|usd|kes|ksh|eur|gbp|ugx|dd|mm|yyyy|yy)\b/g;
const NOT_THIS_SERVICE = /\b(?:next|due|ijayo|inayofuata|interval|expiry|per|id)\b/;

// Each field's headings, the best first: whole headings, then words within one.
const HEADINGS = {
  garageId: [/^(?:garage id|kitambulisho cha gereji)$/],
  kinds: [/^(?:kinds of work|aina za kazi)$/],
  plate: [/^(?:plate(?: number| no)?|number plate|registration|namba ya (?:gari|usajili))$/],
  currency: [/^(?:currency|sarafu)$/],
  unit: [/^(?:(?:distance |odometer )?units?)$/],
  date: [/^(?:date|tarehe)$/, /\b(?:date|tarehe)\b/, /^(?:day|siku|when)$/],
  costTzs: [
    /^(?:(?:grand )?total(?: cost| amount| price| paid)?|jumla(?: ya gharama)?)$/,
    /^(?:costs?|gharama)$/,
    /^(?:amount(?: paid)?|kiasi|malipo)$/,
    /^(?:price|bei)$/,
    /\b(?:costs?|gharama|amount|kiasi|price|bei)\b/,
    /^(?:paid|spent|charge|t?shs?|tzs|usd)$/,
  ],
  odometerKm: [
    /\b(?:odometer|odometa|odo|mileage|milage|maileji)\b/,
    /\b(?:kms?|kilomita|kilomet(?:er|re)s?|miles|maili|reading|umbali)\b/,
  ],
  garageName: [
    /^(?:garage|gereji|workshop|karakana)(?: name)?$|^jina la gereji$/,
    /^(?:service location|mechanic|fundi|shop|vendor|location|place|mahali)$/,
  ],
  notes: [/^(?:notes?|remarks?|comments?|maoni|maelezo (?:ya ziada|zaidi))$/],
  description: [
    /\b(?:description|maelezo)\b/,
    /^(?:details?|particulars|work(?: done)?|kazi(?: iliyofanyika| iliyofanywa)?)$/,
    /^(?:type of service|service(?: type| done)?|huduma|sevisi|matengenezo)$/,
    /\b(?:details|work|kazi|job|repairs?|item|task|maintenance|desc)\b/,
  ],
};

function wordsOf(heading) {
  const words = tidy(heading.replace(/([a-z])([A-Z][a-z])/g, '$1 $2').replace(/[^a-z]+/gi, ' '));
  return tidy(words.replace(UNITS, '')) || words;
}

function meaningOf(cell, index) {
  if (typeof cell !== 'string' || cell.length > 60) return [];
  const words = wordsOf(cell.replace(/\([^)]*\)/, '')) || wordsOf(cell);
  for (const [field, patterns] of Object.entries(HEADINGS)) {
    const rank = patterns.findIndex((pattern) => pattern.test(words));
    const fits = rank >= 0 && (field === 'garageId' || !NOT_THIS_SERVICE.test(words));
    if (fits) return [{ field, rank, index, heading: cell.trim() }];
  }
  return [];
}

export const countHeadings = (cells) => new Set(cells.flatMap(meaningOf).map((m) => m.field)).size;

export function isHeader(cells) {
  const fields = cells.flatMap(meaningOf).map(({ field }) => field);
  const says = ['description', 'notes', 'kinds'].some((field) => fields.includes(field));
  return says && fields.includes('date');
}

/** `{ field: { index, heading } }`. Two equally good columns for a fact are refused, not guessed at. */
export function columnsOf(cells) {
  const columns = {};
  for (const column of cells.flatMap(meaningOf).sort((a, b) => a.rank - b.rank)) {
    const best = (columns[column.field] ??= column);
    const isFact = ['date', 'costTzs', 'odometerKm'].includes(column.field);
    if (isFact && best !== column && best.rank === column.rank) {
      throw unreadable('import_rival_columns', { first: best.heading, second: column.heading });
    }
  }
  return columns;
}
