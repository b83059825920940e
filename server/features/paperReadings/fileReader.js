import { setTimeout as sleep } from 'node:timers/promises';
import { LruMap } from 'toad-cache';
import { PDF } from '../../../domain/fileContent.js';
import { Refusal } from '../../../domain/refusal.js';
import { HOUR, SECOND } from '../../../domain/time.js';
import { TooHeavy } from '../../runJob.js';
import { filePath } from '../files/fileStore.js';
import { PREPARING } from '../files/previews.js';
import { unreadable } from './reading.js';

const READINGS_AN_HOUR = 200;
const READINGS_REMEMBERED = 2000;
const TEXT_PAGES = 4;
const SCANNED_PAGES = 2;
const WAIT_FOR_PAGES = 45 * SECOND;
const OCR_JOB = { lane: 'heavy', expectedMs: 5 * SECOND, needsOwnThread: true };
const PDF_READER = new URL('./readPdfText.js', import.meta.url);
const PICTURE_READER = new URL('./readPictures.js', import.meta.url);

const queueFull = () => new Refusal(503, 'reading_queue_full');

/** Gives `readFile(file, today, request, reply)`, which does the work once however often it is asked. */
export function fileReader(app) {
  const readings = new LruMap(READINGS_REMEMBERED, HOUR);
  const countReading = app.createRateLimit({ max: READINGS_AN_HOUR, timeWindow: HOUR });

  const closing = new AbortController();
  const inHand = new Set();
  // A reading outlives a request whose sender has left, and must end before the threads and database do.
  app.addHook('preClose', async () => {
    closing.abort();
    await Promise.allSettled(inHand);
  });
  const inWorker = (moduleUrl, name, input, job) =>
    app.inTurn(job, (run) => run(moduleUrl, name, input, closing.signal));

  const pathOf = ({ id }, page) => filePath(app.config.dataDir, id, page);

  const readPictures = (paths, { today, accountId }) =>
    inWorker(PICTURE_READER, 'readPictures', { paths, today }, { accountId, ...OCR_JOB });

  async function withPages(file, count, { accountId }) {
    const deadline = performance.now() + WAIT_FOR_PAGES;
    while (file.previewProblem === PREPARING && file.previewCount < count) {
      if (performance.now() > deadline) throw queueFull();
      await sleep(SECOND / 4, null, { signal: closing.signal });
      file = await app.files.findReadable(accountId, file.id);
    }
    return file;
  }

  /** Only pages that were drawn are read: drawing has shown that they fit in memory. */
  function readTextLayer(file, { today, accountId }) {
    const input = { path: pathOf(file), pageCount: Math.min(file.previewCount, TEXT_PAGES), today };
    const readIn = (lane) => inWorker(PDF_READER, 'readPdfText', input, { accountId, lane });
    return readIn('quick').catch((error) => {
      if (error instanceof TooHeavy) return readIn('heavy');
      throw error;
    });
  }

  async function readPdf(stored, asked) {
    const begun = await withPages(stored, 1, asked);
    if (begun.previewCount === 0) {
      if (begun.previewProblem === 'pdf_too_heavy') throw new TooHeavy();
      return unreadable(begun.previewProblem ?? 'pdf_damaged', asked.today);
    }
    const early = await readTextLayer(begun, asked);
    // Later pages may be waiting behind photos, and the first usually says all.
    if (early?.expiryDate) return early;

    const file = await withPages(begun, early ? TEXT_PAGES : SCANNED_PAGES, asked);
    const fromText = file === begun ? early : await readTextLayer(file, asked);
    const length = Math.min(file.previewCount, SCANNED_PAGES);
    const scans = Array.from({ length }, (_, at) => pathOf(file, at + 1));
    return fromText ?? readPictures(scans, asked);
  }

  async function readWithinLimit(file, today, request, reply) {
    const { isExceeded, ttlInSeconds } = await countReading(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new Refusal(429, 'too_many_readings', { params: { max: READINGS_AN_HOUR } });
    }
    try {
      const asked = { today, accountId: request.userId };
      return await (file.type === PDF ? readPdf(file, asked) : readPictures([pathOf(file)], asked));
    } catch (error) {
      if (closing.signal.aborted) throw Object.assign(queueFull(), { isPlanned: true });
      if (error.status !== 503) throw error;
      await countReading(request, { refund: true });
      throw queueFull();
    }
  }

  return async function readFile(file, today, request, reply) {
    const key = `${file.id} ${today}`;
    const reading = readings.get(key) ?? readWithinLimit(file, today, request, reply);
    readings.set(key, reading);
    inHand.add(reading);
    try {
      return await reading;
    } catch (error) {
      // A busy moment may be the cause, so the next asking tries again.
      readings.delete(key);
      if (error instanceof TooHeavy) return unreadable('too_heavy', today);
      throw error;
    } finally {
      inHand.delete(reading);
    }
  };
}
