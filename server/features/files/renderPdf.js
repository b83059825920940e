// Runs in a worker thread.
import { createRequire } from 'node:module';
import path from 'node:path';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { MAX_IMAGE_PIXELS } from '../../../domain/fileContent.js';

const MAX_PAGES = 8;
// An A4 page at 170 dots an inch.
const PAGE_PIXELS = 2_800_000;
const LONGEST_SIDE = 4000;
const JPEG_QUALITY = 70;
// No further page is begun after this, so that a slow file keeps those that it has.
const TIME_BUDGET = 5000;

const library = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const folder = (name) => `${path.join(library, name)}/`;

// Fonts and decoders come from the library's own files: never the system's, never the network.
const OPTIONS = {
  standardFontDataUrl: folder('standard_fonts'),
  cMapUrl: folder('cmaps'),
  wasmUrl: folder('wasm'),
  useSystemFonts: false,
  isEvalSupported: false,
  maxImageSize: MAX_IMAGE_PIXELS,
  verbosity: VerbosityLevel.ERRORS,
};

async function renderPage(pdf, number) {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(
    Math.sqrt(PAGE_PIXELS / (width * height)),
    LONGEST_SIDE / Math.max(width, height),
  );
  const viewport = page.getViewport({ scale });
  const { canvas } = pdf.canvasFactory.create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas.encode('jpeg', JPEG_QUALITY);
}

/** The first pages as JPEGs, and why any are left out. */
export async function renderPdf(bytes) {
  const deadline = performance.now() + TIME_BUDGET;
  const task = getDocument({ ...OPTIONS, data: new Uint8Array(bytes) });
  const previews = [];
  try {
    const pdf = await task.promise;
    do previews.push(await renderPage(pdf, previews.length + 1));
    while (previews.length < Math.min(pdf.numPages, MAX_PAGES) && performance.now() < deadline);
    return { previews, previewProblem: previews.length < pdf.numPages ? 'pdf_more_pages' : null };
  } catch (error) {
    return {
      previews,
      previewProblem: error.name === 'PasswordException' ? 'pdf_locked' : 'pdf_damaged',
    };
  } finally {
    await task.destroy();
  }
}
