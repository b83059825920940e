// Runs in a worker thread.
import { readFile } from 'node:fs/promises';
import { getDocumentProxy } from 'unpdf';
import { boxAround, quarterTurn } from './geometry.js';
import { readPages } from './reading.js';

const MAX_WORDS_ON_A_PAGE = 3000;
// Fewer are a scanner's own mark, or a heading over a picture.
const FEWEST_WORDS = 30;
// How far letters reach above and below their line, in font sizes.
const [ABOVE, BELOW] = [0.8, 0.2];

/** The words of a run of text, with their corners on the page as it is drawn. */
function wordsOfRun({ str, width, transform: [a, b, c, d, left, base] }, viewport) {
  const along = width / str.length / Math.hypot(a, b);
  const corner = (letters, up) => {
    const point = [left + letters * along * a + up * c, base + letters * along * b + up * d];
    const [x, y] = viewport.convertToViewportPoint(...point);
    return [x / viewport.width, y / viewport.height];
  };
  const [[x0, y0], [x1, y1]] = [corner(0, 0), corner(1, 0)];
  const turn = (4 - Math.round(Math.atan2(y1 - y0, x1 - x0) / (Math.PI / 2))) % 4;
  return [...str.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    turn: turn * 90,
    corners: [corner(index, ABOVE), corner(index + text.length, -BELOW)],
  }));
}

/** Words that run another way than most, as in a margin or a watermark, would split the lines. */
async function uprightPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const all = items
    .filter(({ str, width }) => str && width > 0)
    .flatMap((run) => wordsOfRun(run, viewport))
    .slice(0, MAX_WORDS_ON_A_PAGE);
  const [most] = [0, 90, 180, 270]
    .map((turn) => ({ turn, words: all.filter((word) => word.turn === turn) }))
    .sort((a, b) => b.words.length - a.words.length);
  const words = most.words.map(({ text, corners }) => ({
    text,
    ...boxAround(corners.map(quarterTurn(most.turn))),
  }));
  return { words, turn: most.turn, toShown: quarterTurn((360 - most.turn) % 360) };
}

async function pagesOf(bytes, pageCount) {
  // Its warnings would go to the console, and may quote the file.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    const pages = [];
    for (let page = 1; page <= pageCount; page += 1) {
      pages.push(await uprightPage(await pdf.getPage(page)));
    }
    return pages;
  } finally {
    await pdf.loadingTask.destroy();
  }
}

/** The reading of a PDF's text layer, or null if its pages have to be read as pictures. */
export async function readPdfText({ path, pageCount, today }) {
  // What pdf.js cannot parse has still been drawn, so OCR can read it.
  const pages = await pagesOf(await readFile(path), pageCount).catch(() => []);
  const reading = readPages(pages, today);
  // Some fonts give nonsense for a text layer, though their pages look right.
  const isScan = reading.problem || pages[0].words.length < FEWEST_WORDS;
  return isScan && !reading.expiryDate ? null : reading;
}
