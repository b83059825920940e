import { isRoutineKind, WORK_KINDS } from '../workKinds.js';
import { routineKindsIn } from './routineWords.js';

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

const asRule = ([kind, words]) => [kind, new RegExp(`\\b(?:${words})\\b`, 'g')];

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
  // Engine oil is no work on the engine. Whether it was changed is for routineWords.js to say.
  [null, `${ENGINE} (?:${OIL}|${SERVICE})|(?:${OIL}|${SERVICE})${OF}${ENGINE}`],
  ['engine', `${ENGINE}|timing|gasket|radiator|rejeta|plugs?|plagi|injectors?|overhaul`],
  ['electrics', 'electric\\w*|umeme|wiring|alternator|starter|bulbs?|(?:head)?lights?|taa|fuses?'],
  ['bodywork', 'paint\\w*|panel|body(?:work)?|bodi|bumper|dents?|rangi|kunyoosha|respray'],
].map(asRule);

// Release 0.1.0 took any "oil" or "service" for routine, where the rule with no kind now stands.
const EAGER_RULES = RULES.flatMap((rule) =>
  rule[0] === null
    ? [
        ['oil_change', `(?:${ENGINE} )?(?:oil|oili)(?:${OF}${ENGINE})?`],
        ['service', `${SERVICE}|tune ?up|matengenezo ya kawaida`],
      ].map(asRule)
    : [rule],
);

function kindsByRules(rules, description, known = []) {
  let rest = description
    .toLowerCase()
    .replace(/\ba\/c\b/g, 'ac')
    .replace(/[\t -]+/g, ' ');
  const found = new Set(known);
  for (const [kind, words] of rules) {
    const without = rest.replace(words, '|');
    if (without !== rest) found.add(kind);
    rest = without;
  }
  return WORK_KINDS.filter((kind) => found.has(kind));
}

/** The kinds of work that a description names, in English or Swahili. */
export const guessKinds = (description) =>
  kindsByRules(RULES, description, routineKindsIn(description.toLowerCase()));

/**
 * The kinds of a record that release 0.1.0 stored. Exactly what it would have guessed is taken for its
 * guess, and is guessed again if that wrongly made the work routine. A garage ticked its own.
 */
export function rejudgedKinds({ kinds, description, bookingId }) {
  if (bookingId || !kinds.some(isRoutineKind)) return kinds;
  if (kindsByRules(EAGER_RULES, description).join() !== kinds.join()) return kinds;
  const guessed = guessKinds(description);
  return guessed.some(isRoutineKind) ? kinds : guessed;
}

/** The kinds of a garage's service, whose name is a kind or the garage's own words. */
export const kindsBooked = (serviceName) =>
  WORK_KINDS.includes(serviceName) ? [serviceName] : guessKinds(serviceName);

/** A service record's kinds: those that were chosen, or else those that its words name. */
export const kindsOf = ({ kinds, description }) =>
  kinds.length > 0 ? kinds : guessKinds(description ?? '');

/** Whether this record restarts the wait for the next service. */
export const isRoutine = (record) => kindsOf(record).some(isRoutineKind);

/** A record's kinds once someone has said whether it is routine. Never none, or its words would decide. */
export function kindsIfRoutine(record, routine) {
  const kinds = kindsOf(record);
  if (routine) return kinds.some(isRoutineKind) ? kinds : ['service', ...kinds];
  const others = kinds.filter((kind) => !isRoutineKind(kind));
  return others.length > 0 ? others : ['repairs'];
}
