// A sheet is a paper in reading order, whatever its source. In its `text` a space parts words, a tab
// parts cells and a line break parts lines; its words, cells and lines know their `start` and `end` there.
import { withoutInvisible } from '../invisible.js';
import { lettersOf } from './phrases.js';

// In widths of a letter.
const CELL_GAP = 1.8;
const JOINED_GAP = 0.12;
const BANDS_PER_PAGE = 250;
const NOT_A_SPECK = /[a-z\d:/&()–—-]/i;

// A longer line is no row of a table, and is not searched as one.
export const LONGEST_LINE = 400;

const clean = (word) =>
  withoutInvisible(word)
    .replace(/[‐-―−]/g, '-')
    .replace(/^[*_]|[*_]$/g, '');
const middleOf = (box) => box.y + box.height / 2;
const letterWidth = (word) => word.width / word.text.length;

function splitWords(text) {
  const words = [];
  let afterBar = false;
  for (const { 0: piece, 1: gap, 2: word, index } of text.matchAll(/(\s*)(\S+|$)/g)) {
    if (clean(word) && word !== '|') {
      const opensCell = afterBar || gap.length > 1 || gap === '\t';
      const at = index + piece.length - word.length;
      words.push({ text: clean(word), at, length: word.length, opensCell });
    }
    afterBar = word === '|';
  }
  return words;
}

function linesOfText(text) {
  return [...text.matchAll(/[^\r\n]+/g)].map((line) =>
    splitWords(line[0]).map((word) => ({
      ...word,
      x: word.at,
      width: word.length,
      source: line.index + word.at,
    })),
  );
}

/** Goes from left to right, each run joining the line that ends level with it, so a tilt does no harm. */
function chainRuns(runs) {
  const usualHeight = runs.map((run) => run.height).sort((a, b) => a - b)[runs.length >> 1];
  const lines = [];
  const lineEndingIn = new Map();
  for (const run of runs.sort((a, b) => a.x - b.x)) {
    const band = Math.round(middleOf(run) * BANDS_PER_PAGE);
    let nearest = null;
    let least = Infinity;
    for (let step = -6; step <= 6; step++) {
      const line = lineEndingIn.get(band + step);
      if (!line) continue;
      const last = line[line.length - 1];
      const distance = Math.abs(middleOf(last) - middleOf(run));
      const reach = 0.6 * Math.min(Math.max(last.height, run.height), 1.5 * usualHeight);
      if (distance <= reach && distance < least) [nearest, least] = [line, distance];
    }
    if (!nearest) lines.push((nearest = []));
    nearest.push(run);
    lineEndingIn.set(band, nearest);
  }
  const levelOf = (line) => line.reduce((sum, run) => sum + middleOf(run), 0) / line.length;
  return lines
    .map((line) => ({ line, level: levelOf(line) }))
    .sort((a, b) => a.level - b.level)
    .map(({ line }) => line);
}

function wordsOfRun(run, before, page) {
  const letter = letterWidth(run);
  const gap = before
    ? (run.x - before.x - before.width) / Math.max(letter, letterWidth(before))
    : 0;
  // A PDF may store one word in pieces.
  const touches = before && run.confidence == null && Math.abs(gap) < JOINED_GAP;
  return splitWords(run.text).map((word, index) => ({
    text: word.text,
    opensCell: index ? word.opensCell : gap > CELL_GAP,
    joined: touches && word.at === 0 && /\S$/.test(before.text),
    page,
    x: run.x + word.at * letter,
    y: run.y,
    width: word.length * letter,
    height: run.height,
    confidence: run.confidence,
  }));
}

const linesOfPage = ({ words }, index) =>
  chainRuns(words.filter((run) => NOT_A_SPECK.test(run.text) || /^[.,]$/.test(run.text))).map(
    (runs) => runs.flatMap((run, at) => wordsOfRun(run, runs[at - 1], index + 1)),
  );

/** OCR makes lines of stray letters out of a table's rules. */
const isPrint = (row) =>
  row.some((word) => word.confidence == null || /[a-z]{3}|\d\w|^to$/i.test(word.text));

export function toSheet({ text: typed, pages }) {
  const rows = pages ? pages.flatMap(linesOfPage) : linesOfText(typed ?? '');
  const [words, cells, lines] = [[], [], []];
  let text = '';
  for (const row of rows.filter(isPrint)) {
    const line = { index: lines.length, start: text.length, page: row[0].page, cells: [] };
    let cell = null;
    for (const word of row) {
      // A colon belongs to its label, however far from it a form prints it.
      const opensCell = !cell || (word.opensCell && word.text !== ':');
      if (cell && !word.joined) text += opensCell ? '\t' : ' ';
      if (opensCell) {
        cell = { start: text.length, left: word.x, line, words: [] };
        line.cells.push(cell);
        cells.push(cell);
      }
      word.start = text.length;
      text += word.text;
      line.end = cell.end = word.end = text.length;
      cell.right = word.x + word.width;
      cell.words.push(word);
      words.push(word);
    }
    lines.push(line);
    text += '\n';
  }
  const isScanned = words.some((word) => word.confidence != null);
  return {
    text,
    letters: lettersOf(text),
    words,
    cells,
    lines,
    isScanned,
    hasPages: Boolean(pages),
  };
}

/** In ranges that are in order, the index of the first that ends after `offset`. */
function indexAt(ranges, offset) {
  let [low, high] = [0, ranges.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ranges[middle].end > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Of ranges that are in order, those that reach into `start` to `end`. */
export function within(ranges, { start, end }) {
  const found = [];
  for (let at = indexAt(ranges, start); ranges[at]?.start < end; at++) found.push(ranges[at]);
  return found;
}

export const cellAt = (sheet, offset) => sheet.cells[indexAt(sheet.cells, offset)];

export const textOf = (sheet, { start, end }) => sheet.text.slice(start, end);

export const confidenceOf = (sheet, range) =>
  Math.min(1, ...within(sheet.words, range).map((word) => word.confidence ?? 1));

export function sidesOf(sheet, range) {
  const words = within(sheet.words, range);
  return {
    left: Math.min(...words.map((word) => word.x)),
    right: Math.max(...words.map((word) => word.x + word.width)),
  };
}

/** Negative for things that stand apart. */
export const overlapOf = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** Where a range stands in the source: a box on a page, or offsets in a text. */
export function placeOf(sheet, range) {
  const words = within(sheet.words, range);
  const [first, last] = [words[0], words[words.length - 1]];
  if (!sheet.hasPages) {
    return {
      start: first.source + Math.max(0, range.start - first.start),
      end: last.source + last.length - Math.max(0, last.end - range.end),
    };
  }
  const { left, right } = sidesOf(sheet, range);
  const y = Math.min(...words.map((word) => word.y));
  const bottom = Math.max(...words.map((word) => word.y + word.height));
  return { page: first.page, x: left, y, width: right - left, height: bottom - y };
}
