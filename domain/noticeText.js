import { formatPhone } from './contact.js';
import { formatKm } from './distance.js';
import { formatDate, formatInstant } from './formatDate.js';
import { formatMoney } from './money.js';
import { SEVERAL } from './noticeGroups.js';
import { formatPlate } from './plate.js';

// A param's name says how it is worded, so a stored notice reads well in either language.
const FORMATS = [
  [/^date$|Date$/, formatDate],
  [/^(?:at|start|end)$|(?:At|Start|End)$/, formatInstant],
  [/Tzs$/, formatMoney],
  [/Km$/, formatKm],
  [/^plate$/, formatPlate],
  [/^phone$|Phone$/, formatPhone],
  [/Key$/, (key, language, t) => t(key)],
];

/** A notice in words, the same in the app, a phone's notification, an SMS and an e-mail. */
export function noticeText({ type, params }, t, language) {
  if (type === SEVERAL) {
    const replace = { total: params.count, first: noticeText(params.items[0], t, language) };
    return t(`notices.${type}`, { replace });
  }
  const worded = Object.entries(params).map(([name, value]) => {
    const [, format] = FORMATS.find(([pattern]) => pattern.test(name)) ?? [];
    return [name, format && value !== null ? format(value, language, t) : (value ?? '')];
  });
  // `nameKey` also fills `{{name}}`, for what is sometimes the user's own word and sometimes ours.
  const withoutKey = worded.map(([name, text]) => [name.replace(/Key$/, ''), text]);
  const replace = Object.fromEntries([...withoutKey, ...worded]);
  return t(`notices.${type}`, { count: params.count, context: params.context, replace });
}
