// Runs in a worker thread. Tesseract starts a thread of its own, which ends with this one.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { free } from '../../free.js';
import { eraseGround } from './eraseGround.js';
import { asImage, evenLight } from './evenLight.js';
import { findLines } from './findLines.js';
import { quarterTurn } from './geometry.js';
import { readPages } from './reading.js';
import { straighten } from './straighten.js';

// Swahili has no letters that English lacks, so one model reads both.
const MODEL = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
// What is left of a table's rules and a page's edges.
const RULE_MARKS = /^[|[\]{}_~‘“]+|[|[\]{}_~]+$/g;
const TRIAL_HEIGHT = 160;
const SURE = 0.8;
const CLEARLY_UPRIGHT = 15;

let engine;

async function startEngine() {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: dirname(createRequire(import.meta.url).resolve(MODEL)),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    debug_file: '/dev/null',
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

async function wordsIn(image, { width, height }) {
  const png = await image.toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  const { data } = await (await engine).recognize(png, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .map((word) => ({ ...word, text: word.text.replace(RULE_MARKS, '') }))
    .filter(({ text }) => text)
    .map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      confidence: confidence / 100,
      x: x0 / width,
      y: y0 / height,
      width: (x1 - x0) / width,
      height: (y1 - y0) / height,
    }));
}

/** Reads a strip of the page each way up, which costs far less than reading all of it twice. */
async function isUpsideDown(page) {
  const height = Math.min(TRIAL_HEIGHT, page.height);
  const top = Math.round(Math.min(Math.max(page.middleRow - height / 2, 0), page.height - height));
  const pixels = page.pixels.subarray(top * page.width, (top + height) * page.width);
  const strip = { pixels, width: page.width, height };
  async function sureLetters(degrees) {
    const words = await wordsIn(asImage(strip).rotate(degrees), strip);
    const sure = words.filter(({ text, confidence }) => confidence > SURE && text.length > 3);
    return sure.reduce((sum, { text }) => sum + text.length, 0);
  }
  const upright = await sureLetters(0);
  return upright < CLEARLY_UPRIGHT && (await sureLetters(180)) > upright;
}

export async function uprightPage(path) {
  const picture = await evenLight(path);
  eraseGround(picture);
  const lines = findLines(picture);
  if (!lines) return { words: [], turn: 0 };
  engine ??= startEngine();
  const page = straighten(picture, lines);
  const flip = (await isUpsideDown(page)) ? 180 : 0;
  const quarters = Math.round(lines.slant.angle / (Math.PI / 2));
  const words = await wordsIn(asImage(page).rotate(flip), page);
  free(page.pixels);
  return {
    words,
    turn: (360 + flip - quarters * 90) % 360,
    toShown: (point) => page.toShown(quarterTurn(flip)(point)),
  };
}

/** The reading of a photo, or of a scan's pages up to the one that gives the expiry date. */
export async function readPictures({ paths, today }) {
  const pages = [];
  let reading;
  for (const path of paths) {
    pages.push(await uprightPage(path));
    reading = readPages(pages, today);
    if (reading.expiryDate) break;
  }
  return reading;
}
