import { readPaper } from '../../../domain/paperReading/readPaper.js';
import { boxAround, cornersOf } from './geometry.js';

const FEWEST_WORDS = 3;
// Any message or paper in English or Swahili has some of these.
const COMMON_WORDS = new Set(
  `the of and to for your you is this that from with by has have will not are be it at or name
  number vehicle insurance cover licence license certificate policy sample receipt
  ya wa kwa za cha vya ni yako wako hii tarehe namba jina gari bima leseni asante habari katika`.split(
    /\s+/,
  ),
);

function problemOf({ places, ...fields }, text) {
  if (Object.values(fields).some((value) => value !== null)) return null;
  const words = text.toLowerCase().match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  if (words.length < FEWEST_WORDS) return 'no_text';
  return words.some((word) => COMMON_WORDS.has(word)) ? null : 'other_language';
}

const explained = (facts, text) => ({ ...facts, turn: 0, problem: problemOf(facts, text) });

export const readText = (text, today) => explained(readPaper({ text }, { today }), text);

export const unreadable = (problem, today) => ({ ...readText('', today), problem });

/** Each page is `{ words, turn, toShown }`: `toShown` takes an upright point to the picture that users see. */
export function readPages(pages, today) {
  // Specks and patterns come out of OCR as words too, but unsure ones.
  const sure = pages.flatMap(({ words }) => words).filter(({ confidence = 1 }) => confidence > 0.7);
  const reading = explained(
    readPaper({ pages }, { today }),
    sure.map(({ text }) => text).join(' '),
  );
  const places = Object.entries(reading.places).map(([field, { page, ...box }]) => [
    field,
    { page, ...boxAround(cornersOf(box).map(pages[page - 1].toShown)) },
  ]);
  return { ...reading, places: Object.fromEntries(places), turn: pages[0]?.turn ?? 0 };
}
