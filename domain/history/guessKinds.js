import { WORK_KINDS } from '../workKinds.js';

const OIL = '(?:oil|oili|fluid|mafuta)';
const OF = '(?: (?:ya|za|la|wa|of|for|the))* ';
const SERVICE = '(?:servic(?:e|es|ed|ing)|sevisi|savisi)';
const GEARBOX = '(?:gear ?box|gear|giaboksi|gia|transmission|atf|cvt|clutch|klachi|diff\\w*)';
const BRAKES = '(?:brakes?|breki)';
const AIR = '(?:ac|aircon|air ?condition\\w*|kiyoyozi|regas\\w*)';
const TYRES = '(?:t[yi]res?|(?:ma)?tairi)';
const ENGINE = '(?:engine|injini)';

/** A part, with the oil or service that is its own: gearbox oil is no oil change. */
const withItsCare = (part) =>
  `(?:(?:kubadilisha |kumwaga )?(?:${OIL}|${SERVICE})${OF})?${part}(?: (?:${OIL}|${SERVICE}))?(?: change)?`;

// In order: the words that a rule matches are used up, so "engine wash" is only a wash.
const RULES = [
  [
    'car_wash',
    `(?:${ENGINE} )?(?:car ?)?wash(?:ed|ing)?(?: ${SERVICE})?|(?:ku)?osha(?: ${ENGINE})?`,
  ],
  ['car_wash', 'usafi|cleaning|valet\\w*|polish\\w*'],
  ['puncture', `(?:${TYRES} )?(?:punctures?|pancha)(?:${OF}${TYRES})?|flat ${TYRES}`],
  ['engine', `${OIL} (?:leak\\w*|pump|seals?|pressure|sump|inavuja)`],
  ['repairs', `(?:power )?steering(?: ${OIL})?`],
  ['gearbox', withItsCare(GEARBOX)],
  ['brakes', `${withItsCare(BRAKES)}|pads|calipers?|handbrake`],
  ['air_conditioning', withItsCare(AIR)],
  ['tyres', `${withItsCare(TYRES)}|alignment|balancing|wheels?`],
  ['battery', withItsCare('(?:batter(?:y|ies)|betri|betrii)')],
  ['shock_absorbers', 'shocks?|shokapu|absorbers?|struts?|suspension|springi'],
  ['diagnosis', `(?:${ENGINE} )?(?:diagnos\\w*|scan)|kompyuta|computer|obd`],
  ['oil_change', `(?:${ENGINE} )?(?:oil|oili)(?:${OF}${ENGINE})?`],
  ['service', `${SERVICE}|tune ?up|matengenezo ya kawaida`],
  ['engine', `${ENGINE}|timing|gasket|radiator|rejeta|plugs?|plagi|injectors?|overhaul`],
  ['electrics', 'electric\\w*|umeme|wiring|alternator|starter|bulbs?|(?:head)?lights?|taa|fuses?'],
  ['bodywork', 'paint\\w*|panel|body(?:work)?|bodi|bumper|dents?|rangi|kunyoosha|respray'],
].map(([kind, words]) => [kind, new RegExp(`\\b(?:${words})\\b`, 'g')]);

/** The kinds of work that a description names, in English or Swahili. */
export function guessKinds(description) {
  let rest = description
    .toLowerCase()
    .replace(/\ba\/c\b/g, 'ac')
    .replace(/[\t -]+/g, ' ');
  const found = new Set();
  for (const [kind, words] of RULES) {
    const without = rest.replace(words, '|');
    if (without !== rest) found.add(kind);
    rest = without;
  }
  return WORK_KINDS.filter((kind) => found.has(kind));
}
