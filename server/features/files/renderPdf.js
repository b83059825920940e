// Runs in a worker thread.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import { free } from '../../free.js';
import { TooHeavy } from '../../runJob.js';
import { MAX_PAGES } from './fileStore.js';

// An A4 page at 170 dots an inch.
const PAGE_PIXELS = 2_800_000;
const LONGEST_SIDE = 4000;
const JPEG_QUALITY = 70;
const WASM_FILE = createRequire(import.meta.url).resolve('@hyzyla/pdfium/pdfium.wasm');

const canvas = createCanvas(1, 1);
let library;
let memoryLimit;
let isOutOfMemory = false;

/** PDFium asks before it takes more memory. Told no, it would leave a picture out and say nothing. */
async function startLibrary() {
  const code = await WebAssembly.compile(await readFile(WASM_FILE));
  return PDFiumLibrary.init({
    instantiateWasm(imports, done) {
      const grow = imports.env.emscripten_resize_heap;
      const emscripten_resize_heap = (bytes) => {
        isOutOfMemory ||= bytes >>> 0 > memoryLimit;
        if (isOutOfMemory) throw new TooHeavy();
        return grow(bytes);
      };
      const env = { ...imports.env, emscripten_resize_heap };
      done(new WebAssembly.Instance(code, { ...imports, env }), code);
    },
  });
}

async function renderPage(page) {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (!(originalWidth > 0 && originalHeight > 0)) throw new Error('The page cannot be read');
  const scale = Math.min(
    Math.sqrt(PAGE_PIXELS / (originalWidth * originalHeight)),
    LONGEST_SIDE / Math.max(originalWidth, originalHeight),
  );
  const [width, height] = [originalWidth, originalHeight].map((side) => Math.ceil(side * scale));
  const { data } = await page.render({ width, height, scale: 1, render: 'bitmap' });
  Object.assign(canvas, { width, height });
  const pixels = new ImageData(new Uint8ClampedArray(data.buffer), width, height);
  canvas.getContext('2d').putImageData(pixels, 0, 0);
  free(data);
  return canvas.encodeSync('jpeg', JPEG_QUALITY);
}

/**
 * The pages that follow the first `skip`, as JPEGs, and why any are left out. It draws one, and more
 * until `budgetMs` have passed; `pdf_preparing` asks for another call.
 */
export async function renderPdf({ path, skip, budgetMs, memoryMb }) {
  memoryLimit = memoryMb * 2 ** 20;
  library ??= await startLibrary();
  const bytes = await readFile(path);
  const deadline = performance.now() + budgetMs;
  const pages = [];
  let pdf;
  try {
    pdf = await library.loadDocument(bytes);
    free(bytes);
    const count = pdf.getPageCount();
    const hasMore = () => skip + pages.length < Math.min(count, MAX_PAGES);
    do pages.push(await renderPage(pdf.getPage(skip + pages.length)));
    while (hasMore() && performance.now() < deadline);
    pdf.destroy();
    if (hasMore()) return { pages, problem: 'pdf_preparing' };
    return { pages, problem: count > MAX_PAGES ? 'pdf_more_pages' : null };
  } catch (error) {
    // The library's own clearing up may have thrown over ours.
    if (isOutOfMemory) throw new TooHeavy();
    // After a crash nothing in its memory can be trusted.
    if (error instanceof WebAssembly.RuntimeError) library = undefined;
    else pdf?.destroy();
    return { pages, problem: /password/i.test(error.message) ? 'pdf_locked' : 'pdf_damaged' };
  }
}
