import { isDate } from '../../read/cells.js';
import { holdsPlates, PLATE_HEADING, VEHICLE_HEADING } from '../plateColumn.js';
import { readRows } from './readRows.js';

// "Bima" can also head insurers' names or policy numbers.
const holdsDates = (values) => values.length === 0 || values.some(isDate);
const ENDS = '(?=.*\\b(?:exp\\w*|ends?|until|due|renewal|\\w*isha|mwisho)\\b)';
const NOT_AN_END =
  '(?!.*\\b(?:start\\w*|issued?|from|since|paid|last|done|cost|amount|premium|\\w*anza|mwanzo|tangu|\\w*tolewa|\\w*lipwa|\\w*katwa|gharama|kiasi|ada|fee)\\b)';

const expiryOf = (words) => ({
  isDate: true,
  isFact: true,
  headings: [
    new RegExp(`^${ENDS}.*\\b(?:${words})\\b`),
    [new RegExp(`^${NOT_AN_END}.*\\b(?:${words})\\b`), holdsDates],
  ],
});

export default {
  otherHeadings: /\b(?:owner|mmiliki|conductor|kondakta|konda)\b/,
  columns: {
    plate: {
      required: true,
      isFact: true,
      headings: [
        PLATE_HEADING,
        [VEHICLE_HEADING, holdsPlates],
        [/^(?:namba|number)$/, holdsPlates],
      ],
    },
    make: {
      headings: [
        /^(?:make|brand|chapa|kampuni|mtengenezaji)(?: (?:and |na )?(?:model|modeli))?$/,
        /^(?:aina(?: ya gari)?|(?:vehicle )?type)$/,
        VEHICLE_HEADING,
      ],
    },
    model: { headings: [/^(?:model|modeli|muundo)$/] },
    year: { headings: [/^(?:year|mwaka|yom)(?: of manufacture| wa kutengenezwa)?$/] },
    fuel: { headings: [/^(?:fuel(?: type)?|(?:aina ya )?mafuta)$/] },
    use: { headings: [/^(?:use|usage|matumizi(?: ya gari)?)$/] },
    body: { headings: [/^(?:body(?: type)?|umbo|bodi)$/] },
    chassisNumber: { headings: [/\b(?:chassis|chasis|chesisi|chasisi|vin)\b/] },
    insurance: expiryOf('insurance|bima'),
    inspection: expiryOf('inspection|ukaguzi|usalama'),
    latra_licence: expiryOf('latra|sumatra'),
    zanzibar_road_licence: expiryOf('zanzibar'),
    fire_extinguisher: expiryOf('fire|extinguisher|kizima ?moto|zimamoto'),
    comesa_card: expiryOf('comesa|yellow card'),
    driverName: {
      headings: [/^(?:drivers?(?: s)?(?: name)?|(?:jina la )?dereva|name of driver)$/],
    },
    driverPhone: { headings: [/\b(?:phone|telephone|tel|mobile|simu|contact)\b/] },
    licenceExpiryDate: expiryOf('driv\\w+(?: s)? licen[cs]e|leseni ya (?:dereva|udereva)'),
    driverSince: { isDate: true, headings: [/^(?:driver since|dereva tangu)$/] },
  },
  readRows,
};
