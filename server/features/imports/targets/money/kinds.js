import { HAND_IN, SERVICE } from '../../../../../domain/money/ledger.js';
import { tidy } from '../../../../../domain/numbers.js';
import en from '../../../../../locales/en/money.js';
import sw from '../../../../../locales/sw/money.js';

/** The words for each kind. A text takes the first that fits, so "insurance fine" is a fine. */
export const WORDS = {
  fine: /\b(?:fines?|faini|penalty|tickets? ?\/ ?fines|trafiki)\b/,
  [SERVICE]:
    /\b(?:servic(?:e|ing)|sevisi|maintenance|repairs?|matengenezo|spea|spares?|vipuri|fundi|oil|oili|t[iy]res?|(?:ma)?tairi|pump|filter|mafuta ya (?:injini|breki))\b/,
  fuel: /\b(?:fuel|refuell?ing|mafuta|diesel|dizeli|petroli?|gas(?:oline)?|cng|gesi)\b/,
  insurance: /\b(?:insurance|bima)\b/,
  parking: /\b(?:parking|maegesho|egesho|kulaza)\b/,
  licence: /\b(?:licen[cs](?:e|ing)|leseni|latra|registration|inspection|ukaguzi)\b/,
  toll: /\b(?:tolls?|tozo|ushuru|ferry|kivuko)\b/,
  wash: /\b(?:(?:car)?wash(?:ing)?|kuosha|usafi)\b/,
  other:
    /\b(?:others?|mengine(?:yo)?|posho|allowance|mshahara|salary|wages?|chakula|food|tax|kodi)\b/,
  [HAND_IN]: /\b(?:hesabu|hand ?-?ins?|(?:ma)?rejesho|income|mapato|revenue|makusanyo)\b/,
};
export const SPENDING = /\b(?:matumizi|expenses?|expenditure|costs?|gharama|spent)\b/;

const BY_LABEL = new Map(
  [en, sw].flatMap(({ money }) =>
    Object.entries(money.kind).map(([kind, label]) => [tidy(label), kind]),
  ),
);

export const isKindLabel = (text) => BY_LABEL.has(tidy(text));

/** The kind that a text names, or undefined. */
export function kindIn(text) {
  const words = tidy(text.slice(0, 200));
  return BY_LABEL.get(words) ?? Object.keys(WORDS).find((kind) => WORDS[kind].test(words));
}

/** 'in' or 'out' where a title says one and not the other. */
export function sideIn(text) {
  const [isIn, isOut] = [WORDS[HAND_IN], SPENDING].map((words) => words.test(tidy(text)));
  if (isIn !== isOut) return isIn ? 'in' : 'out';
}
