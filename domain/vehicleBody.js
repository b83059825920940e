import { searchTextOf } from './searchWords.js';

export const BODIES = ['car', 'motorcycle', 'bajaji', 'bus', 'lorry'];

const anyOf = (words) => new RegExp(`\\b(${words.join('|')})\\b`);

// The first that fits counts: Bajaj and TVS make motorcycles too, and a Fuso Rosa is a bus.
const NAMES = [
  ['bajaji', anyOf(['bajaji', 'bajaj (re|maxima)', 'tvs king', 'piaggio', 'tuk ?tuk', 'guta'])],
  ['bus', anyOf(['bus', 'basi', 'daladala', 'coaster', 'hiace', 'civilian', 'rosa', 'yutong'])],
  ['lorry', anyOf(['lorry', 'lori', 'truck', 'fuso', 'canter', 'dyna', 'elf', 'howo', 'actros'])],
  ['motorcycle', anyOf(['pikipiki', 'boda ?boda', 'boxer', 'pulsar', 'hlx', 'haojue', 'sanlg'])],
];

/** The body that was chosen, or else the likeliest. It picks an icon, and no rule may depend on it. */
export function bodyOf({ body, plate, make, model }) {
  if (body) return body;
  const name = searchTextOf(make, model);
  const named = NAMES.find(([, pattern]) => pattern.test(name))?.[0];
  if (!/^MC\d/.test(plate)) return named ?? 'car';
  // Only two- and three-wheelers have MC plates.
  return named === 'bajaji' ? named : 'motorcycle';
}
