import { isAmount } from '../../read/cells.js';
import { unreadable } from '../../read/limits.js';
import { holdsPlates, PLATE_HEADING, VEHICLE_HEADING } from '../plateColumn.js';
import { readRows } from './readRows.js';

const holdsAmounts = (values) => values.filter(isAmount).length * 2 > values.length;
// Several names are several vehicles too, whose rows must not all go into one.
const tellsVehiclesApart = (values) => holdsPlates(values) || new Set(values).size > 1;
const TOTAL_RANK = 0;

export default {
  fromSections(sections) {
    if (!sections.get('service')?.length) throw unreadable('import_no_services');
    return sections.get('service');
  },
  otherHeadings:
    /\b(?:next|due|ijayo|inayofuata|interval|expiry|trip|safari|per km|(?<!garage )id)\b/,
  columns: {
    garageId: { isHidden: true, headings: [/^(?:garage id|kitambulisho cha gereji)$/] },
    kinds: { isHidden: true, headings: [/^(?:kinds of work|aina za kazi)$/] },
    date: {
      required: true,
      isDate: true,
      isFact: true,
      headings: [/^(?:date|tarehe)$/, /\b(?:date|tarehe)\b/, /^(?:day|siku|when)$/],
    },
    plate: {
      isFact: true,
      headings: [PLATE_HEADING, [VEHICLE_HEADING, tellsVehiclesApart], [/^namba$/, holdsPlates]],
    },
    currency: { isHidden: true, headings: [/^(?:currency|sarafu)$/] },
    unit: { isHidden: true, headings: [/^(?:(?:distance |odometer )?units?)$/] },
    quantity: { headings: [/^(?:qty|qnty|quantity|idadi|pcs|pieces)$/] },
    unitPriceTzs: {
      isFact: true,
      headings: [
        /^(?:unit (?:price|cost)|(?:price|cost) (?:each|per (?:unit|item|piece))|rate|bei (?:ya )?(?:ki)?moja)$/,
        /^(?:price|bei)$/,
      ],
    },
    partsTzs: {
      many: true,
      headings: [[/\b(?:parts?|spares?|vipuri|spea|vifaa|materials?)\b(?! n)/, holdsAmounts]],
    },
    labourTzs: {
      many: true,
      headings: [
        [/\b(?:labou?r|ufundi|fundi|mechanic|workmanship)\b(?! (?:hours|phone))/, holdsAmounts],
      ],
    },
    costTzs: {
      isFact: true,
      headings: [
        /^(?:(?:grand )?total(?: cost| amount| price| paid)?|jumla(?: kuu| ya gharama)?)$/,
        /^(?:costs?|gharama)$/,
        /^(?:amount(?: paid)?|kiasi|malipo)$/,
        /^(?!.*\bper\b).*\b(?:costs?|gharama|amount|kiasi|price|bei)\b/,
        /^(?:paid|spent|charge|t?shs?|tzs|usd)$/,
        [/^(?:matumizi|expenses?|expenditure|pesa|fedha)$/, holdsAmounts],
      ],
    },
    odometerKm: {
      isFact: true,
      headings: [
        /\b(?:odometer|odometa|odo|mileage|milage|maileji)\b/,
        /^(?!.*\bper\b).*\b(?:kms?|kilomita|kilomet(?:er|re)s?|miles|maili|reading|umbali)\b/,
      ],
    },
    garageName: {
      headings: [
        /^(?:garage|gereji|workshop|karakana)(?: name)?$|^jina la gereji$/,
        /^(?:service (?:location|provider|cent(?:re|er))|mechanic|fundi|shop|vendor|location|place|mahali)$/,
      ],
    },
    notes: {
      many: true,
      headings: [/^(?:notes?|remarks?|comments?|maoni|maelezo (?:ya ziada|zaidi))$/],
    },
    description: {
      required: true,
      or: ['notes', 'kinds'],
      headings: [
        /\b(?:description|maelezo)\b/,
        /^(?:details?|particulars|work(?: done)?|kazi(?: iliyofanyika| iliyofanywa)?)$/,
        /^(?:type of service|service(?: type| done)?|huduma|sevisi|matengenezo)$/,
        /\b(?:details|work|kazi|job|repairs?|items?|task|maintenance|desc)\b/,
        /^(?:services?|huduma|sevisi|matengenezo) (?!no$|number$|by$)/,
        /^(?:matumizi|expenses?|parts?|spares?|vipuri|spea|vifaa)$/,
      ],
    },
  },

  /** Beside labour alone, a cost that is not called a total is that of the parts. */
  settle(columns) {
    const find = (name) => columns.find(({ field }) => field === name);
    const cost = find('costTzs');
    const isParts = find('labourTzs') && !find('partsTzs') && !find('unitPriceTzs');
    if (isParts && cost?.rank > TOTAL_RANK) cost.field = 'partsTzs';
  },

  readRows,
};
