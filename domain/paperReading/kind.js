// What kind of paper a sheet is. Small print names other papers, so the first title counts.
import { PAPER_PRESETS } from '../records/paperPresets.js';
import { findStickerNumbers } from './particulars.js';
import { findPhrases, vocabulary } from './phrases.js';
import { cellAt } from './sheet.js';

const TITLES = vocabulary({
  insurance: `cover note, motor cover note, certificate of insurance, insurance certificate, certificate of motor insurance,
    motor insurance, vehicle insurance, car insurance, motor cover, motor policy, policy schedule,
    insurance policy, insurance cover, insurance sticker, your insurance, your cover, your policy, risk note,
    bima ya, bima yako, bima ndogo, bima kubwa, hati ya bima, cheti cha bima, stika ya bima`,
  registration_card: `registration card, registration certificate, certificate of registration,
    certificate of vehicle registration, kadi ya usajili, kadi ya gari, cheti cha usajili, hati ya usajili`,
  inspection_sticker: `vehicle inspection, inspection certificate, inspection report, inspection sticker,
    certificate of inspection, roadworthiness, road worthiness, certificate of fitness, road safety sticker,
    passed inspection, ukaguzi wa, cheti cha ukaguzi, stika ya ukaguzi, nenda kwa usalama, stika ya usalama`,
  driving_licence: `driving licence, driving license, drivers licence, drivers license, driver licence,
    driver license, leseni ya udereva, leseni yako ya udereva, leseni ya kuendesha`,
  latra_licence: `latra, land transport regulatory, road service licence, road service license,
    transport licence, transport license, carrying licence, carriers licence, leseni ya usafirishaji,
    leseni yako ya usafirishaji, usafiri ardhini`,
  zanzibar_road_licence: 'road licence, road license, leseni ya njia',
  fire_extinguisher: 'fire extinguisher, kizima moto',
  comesa_card: 'yellow card, comesa card, kadi ya njano',
});

const HINTS = vocabulary({
  insurance: `insurance, insurer, insured, assurance company, bima, tira, policy no, policy number,
    cover period, comprehensive, third party, cover for, policy for, is covered, now covered`,
  registration_card: 'date of registration, first registration, registered owner, title holder',
  inspection_sticker:
    'inspection, inspected, inspector, ukaguzi, mkaguzi, limekaguliwa, imekaguliwa',
  driving_licence: 'date of birth, tarehe ya kuzaliwa, categories of vehicles',
});

const STANDING = vocabulary({
  granted: `cover note, certificate, licence, license, registration card, policy schedule, yellow card,
    hati ya bima, cheti, leseni`,
  confirmed: `has been issued, has been renewed, is active, is now active, is valid,
    is covered, is insured, imesajiliwa, imetolewa, imehuishwa, imekamilika`,
  asked: `invoice, proforma, pro forma, quotation, quote, debit note, renewal notice, renewal invitation,
    renewal reminder, renewal advice, renewal offer, demand note, proposal form, claim form,
    application form, application for, government bill, ankara, nukuu, makadirio, fomu ya maombi,
    maombi ya, notisi ya, taarifa ya kuhuisha`,
  demanded: `due for renewal, to renew, please renew, kindly renew, renew now, renew today, please pay,
    kindly pay, pay now, amount due, to activate, once paid, lipa, lipia, ili kuhuisha, huisha`,
  offered: 'off, discount, promo, promotion, offer, buy now, punguzo, ofa, nunua',
  // Here so that their last words are not taken alone.
  harmless: 'please quote, always quote, must quote, how to renew',
  receipt: 'receipt, payment receipt, official receipt, premium receipt, risiti, stakabadhi',
  ended: `has been cancelled, was cancelled, is cancelled, has been suspended, has been revoked, is not valid,
    imefutwa, imesitishwa, imebatilishwa, haijalipwa`,
  denied: `notice of cancellation, cancellation notice, this is not a cover note, not proof of insurance,
    result fail, result failed, failed inspection, failed the inspection, matokeo imefeli, halijafaulu`,
});

const COVERS = vocabulary({
  insurance_comprehensive: 'comprehensive, bima kubwa',
  insurance_third_party: `third party only, third party policy, third party cover, third party insurance,
    third party fire, third party motor, tpo, tpft, bima ndogo`,
  mention: 'third party, mtu wa tatu',
  law: `third party risks, third party liability, third party property, third party bodily`,
});

// Longer than any SMS: a paper with small print.
const MESSAGE_LENGTH = 500;
const HEADING_LENGTH = 40;

function isHeading(sheet, phrase) {
  const { start, end, line } = cellAt(sheet, phrase.start);
  const isAlone = end - start < HEADING_LENGTH && end - phrase.end < 2;
  return isAlone && line.cells.length < 3 && line.index < 6 && line.end === end;
}

const OTHER_INSURANCE =
  /\b(?:health|medical|life|travel|home|house|funeral|nhif|afya|maisha|nyumba)\b/i;
const OF_A_VEHICLE =
  /\b(?:motor|vehicle|car|gari|chombo|pikipiki|bajaji|chassis|(?:T|MC) ?\d{3}\w*)s?\b/i;

/** True for a paper that asks for money or ends a cover: its dates are not ones to rely on. */
function grantsNothing(sheet) {
  const phrases = findPhrases(sheet, STANDING);
  const granted = phrases.find(({ meaning }) => meaning === 'granted' || meaning === 'confirmed');
  const isConfirmed = phrases.some(({ meaning }) => meaning === 'confirmed');
  const isTitled = phrases.some(
    (phrase) => phrase.meaning === 'granted' && isHeading(sheet, phrase),
  );
  const isMessage = sheet.text.length < MESSAGE_LENGTH && sheet.lines.length < 6;
  return phrases.some((phrase) => {
    const { meaning, start, end } = phrase;
    const leads = !granted || start < granted.start;
    const isReference =
      isTitled && /^ (?:no|number|date|ref)\b/i.test(sheet.text.slice(end, end + 8));
    if (meaning === 'asked') return (leads && !isReference) || isHeading(sheet, phrase);
    if (meaning === 'receipt') return leads && isHeading(sheet, phrase);
    if (meaning === 'demanded') return (isMessage && !isConfirmed) || leads;
    if (meaning === 'offered') return isMessage && !isConfirmed && !isTitled;
    if (meaning === 'ended') return isMessage || leads;
    return meaning === 'denied';
  });
}

function hintedKind(sheet) {
  const hints = findPhrases(sheet, HINTS);
  const counts = {};
  for (const { meaning } of hints) counts[meaning] = (counts[meaning] ?? 0) + 1;
  const [first, second] = Object.keys(counts).sort((a, b) => counts[b] - counts[a]);
  if (!first || counts[first] === counts[second]) return null;
  // Many papers that are no licence give a date of birth.
  if (first === 'driving_licence' && !/licen[cs]e|leseni/i.test(sheet.text)) return null;
  return hints.find(({ meaning }) => meaning === first);
}

function coverPreset(sheet) {
  const phrases = findPhrases(sheet, COVERS);
  const named = phrases.filter(({ meaning }) => meaning in PAPER_PRESETS);
  if (named.length) {
    return named.every(({ meaning }) => meaning === named[0].meaning) ? named[0].meaning : null;
  }
  return phrases.some(({ meaning }) => meaning === 'mention') ? 'insurance_third_party' : null;
}

/** `{ type, preset, start, end }`, or null for what is not a vehicle's paper. */
export function findKind(sheet) {
  const sticker = findStickerNumbers(sheet)[0];
  const title =
    findPhrases(sheet, TITLES)[0] ??
    hintedKind(sheet) ??
    (sticker && { ...sticker, meaning: 'insurance' });
  if (!title || grantsNothing(sheet)) return null;
  const { meaning, start, end } = title;
  if (meaning !== 'insurance')
    return { type: PAPER_PRESETS[meaning].type, preset: meaning, start, end };
  if (OTHER_INSURANCE.test(sheet.text) && !OF_A_VEHICLE.test(sheet.text)) return null;
  return { type: 'insurance', preset: coverPreset(sheet), start, end };
}
