// "Service" and "oil" are in much that is no routine service: a radiator service, an oil top-up. Parts
// cannot all be listed, so these words count only among words known to leave their meaning alone.
// A miss costs an early reminder; a wrong match would silence one.
const anyOf = (words) => new RegExp(`^(?:${words.trim().split(/\s+/).join('|')})$`);

const SERVICE = anyOf('servic(?:e|es|ed|ing) s[ae]r?visi? maintenance matengenezo huduma tuneup');
const OIL = anyOf('oils? oili oel[i]? oyili');
// Alone, these are any repair.
const UPKEEP = anyOf('maintenance matengenezo huduma');

const LINK = anyOf('the an? my its of for to ya za la wa');
const REGULAR = `routine regular normal general full major minor basic standard interim annual yearly
  monthly periodic scheduled prevent\\w+ kawaida kubwa ndogo kamili jumla \\d\\w* kms? kilomita`;
const VEHICLE = 'car vehicle gari engine in[jg]ini motor pikipiki bajaji lori';
const DONE = 'did done took taken had got made completed today leo jana only tu \\w*fany\\w+';
const CHANGED = `chang\\w+ replac\\w+ renew\\w* drain\\w* new fresh mpya \\w*badili\\w* \\w*mwag\\w+
  \\w*chenji`;
const FILTER = 'filters? filta (?:ki|vi)?chujio';

const IS_REGULAR = anyOf(REGULAR);
const IS_CHANGED = anyOf(CHANGED);
const PLAIN = `${REGULAR} ${VEHICLE} ${DONE} ${CHANGED} ${FILTER} i we it was has been just also
  service sevisi oil oili toyota nissan`;
const BESIDE_SERVICE = anyOf(`${PLAIN} first second third big small complete quick dealer lube
  months? years? miezi mwaka kwanza pili [abc] \\w*pelek\\w+`);
const BESIDE_OIL = anyOf(`${PLAIN} synthetic mineral semi sae lit(?:re|er)s? lita castrol gtx
  magnatec total quartz rubia shell helix mobil puma oryx`);

// What follows these says where, when or why, unless it is a part: "oil change on the gearbox".
const ASIDE = anyOf('- at by in on from before after as because kwa katika kwenye kabla baada');
const PART = /^(?:gear|gia|dif|brake|breki|steer|usukani|trans|atf|cvt|radiator|rejeta|ac$|axle)/;

// Work that is planned, was left out, or was only paid or shopped for.
const NOT_DONE =
  anyOf(`next due overdue needs? needed requir\\w+ recommend\\w* advis\\w+ should will
  soon later book(?:ed|ing)? quot\\w+ estimate deposit remind\\w* no not never without skip\\w*
  postponed declined cancell?ed bought buy purchased? spare reset lights? warning 2t
  ijayo [iy]\\w*fuata \\w*hitaji\\w* \\w*takiwa bila bado si[oy]* ha(?:i|ku|tu|wa|ja)\\w+
  si(?:ja|ku)\\w+ (?:ni|tu|i)ta(?:fany|badili|mwag)\\w+ \\w*nunu\\w+`);
const ONLY_LOOKED_AT =
  anyOf(`top topup topped topping add(?:ed|ing)? refill\\w* check\\w* inspect\\w*
  levels? low leak\\w* \\w*ongez\\w+ \\w*angali\\w+ \\w*kagu\\w+ \\w*cheki \\w*pima \\w*vuj\\w+`);

const clausesOf = (text) =>
  text
    .replace(/(\d)[,.](?=\d)/g, '$1')
    .replace(/\ba\/c\b/g, 'ac')
    .replace(/\b-\b/g, ' ')
    .replace(/\btune +up\b/g, 'tuneup')
    .replace(/\bmafuta ya (?=in[jg]ini)/g, 'oili ya ')
    .replace(/\boilchange\b/g, 'oil change')
    .split(/[,;.:+&/()\n]|\b(?:and|with|plus|but|then|incl\w*|na|pamoja|lakini|kisha)\b/)
    .map((clause) => (clause.match(/[a-z\d]+|-/g) ?? []).filter((word) => !LINK.test(word)));

const has = (words, pattern) => words.some((word) => pattern.test(word));

/** The words that say what was done: those before an aside, or up to "oil change". */
function gistOf(words) {
  const endsGist = (word, at) =>
    at > 0 &&
    (ASIDE.test(word) || (OIL.test(words[at - 2] ?? '') && IS_CHANGED.test(words[at - 1])));
  const end = words.findIndex(endsGist);
  if (end < 0) return words.filter((word) => word !== '-');
  const rest = words.slice(end);
  // "Oil change due" is not cut short, while "as it was due" is only the reason.
  const next = rest.filter((word) => !ASIDE.test(word))[0] ?? '';
  return PART.test(next) || NOT_DONE.test(next) ? words : words.slice(0, end);
}

const saysOnly = (words, pattern, allowed) =>
  has(words, pattern) && words.every((word) => pattern.test(word) || allowed.test(word));

/** Which of `service` and `oil_change` a lower-case description says were done. */
export function routineKindsIn(text) {
  const clauses = clausesOf(text);
  const done = clauses.map(gistOf).filter((words) => !has(words, NOT_DONE));
  // In "checked tyres, oil and water" the verb is clauses away from the oil.
  const isCheckUp = has(clauses.flat(), ONLY_LOOKED_AT);
  const isService = (words) =>
    saysOnly(words, SERVICE, BESIDE_SERVICE) && (!has(words, UPKEEP) || has(words, IS_REGULAR));
  const isOilChange = (words) =>
    saysOnly(words, OIL, BESIDE_OIL) && (!isCheckUp || has(words, IS_CHANGED));
  return [done.some(isService) && 'service', done.some(isOilChange) && 'oil_change'].filter(
    Boolean,
  );
}
