// GSM 03.38. One character outside it makes the whole message UCS-2, which holds only 70.
const BASIC =
  '@£$¥èéùìòÇ\nØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
const ESCAPED = '^{}\\[~]|€';
const MAX_SEPTETS = 160;
const CUT_MARK = '...';
const LOOKALIKES = [
  [/[‘’ʼ`´]/g, "'"],
  [/[“”«»]/g, '"'],
  [/[\u2010-\u2015·•−]/g, '-'],
  [/×/g, 'x'],
];

const isGsm = (character) => BASIC.includes(character) || ESCAPED.includes(character);

export const septetsIn = (text) =>
  [...text].reduce((sum, character) => sum + (ESCAPED.includes(character) ? 2 : 1), 0);

function inGsm(character) {
  if (isGsm(character)) return character;
  if (/\s/.test(character)) return ' ';
  const plain = [...character.normalize('NFKD')].filter(isGsm).join('');
  return plain || (/[\p{L}\p{N}]/u.test(character) ? '?' : '');
}

function gsmText(text) {
  const plain = LOOKALIKES.reduce((all, pair) => all.replace(...pair), text.normalize('NFC'));
  return [...plain].map(inGsm).join('').replace(/ +/g, ' ').trim();
}

export const fitsOneSms = (text) => septetsIn(gsmText(text)) <= MAX_SEPTETS;

/** The text in the GSM alphabet, cut to one SMS if it is longer. */
export function fitOneSms(text) {
  const whole = gsmText(text);
  if (septetsIn(whole) <= MAX_SEPTETS) return whole;
  let cut = whole.slice(0, MAX_SEPTETS - CUT_MARK.length);
  while (septetsIn(cut + CUT_MARK) > MAX_SEPTETS) cut = cut.slice(0, -1);
  return cut.trimEnd() + CUT_MARK;
}
