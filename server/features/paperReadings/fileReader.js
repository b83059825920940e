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
const WAIT_FOR_PAGES = 20 * SECOND;
const OCR_JOB = { lane: 'heavy', expectedMs: 5 * SECOND, needsOwnThread: true };
const PDF_READER = new URL('./readPdfText.js', import.meta.url);
const PICTURE_READER = new URL('./readPictures.js', import.meta.url);

const queueFull = () => new Refusal(503, 'reading_queue_full');

/** Gives `readFile(file, today, request, reply)`, which does the work once however often it is asked. */
export function fileReader(app) {
  const readings = new LruMap(READINGS_REMEMBERED, HOUR);
  const countReading = app.createRateLimit({ max: READINGS_AN_HOUR, timeWindow: HOUR });

  async function withFirstPages(file, viewerId) {
    const deadline = performance.now() + WAIT_FOR_PAGES;
    while (file.previewProblem === PREPARING && file.previewCount < SCANNED_PAGES) {
      if (performance.now() > deadline) throw queueFull();
      await sleep(SECOND / 4);
      file = await app.files.findReadable(viewerId, file.id);
    }
    return file;
  }

  async function read(stored, today, accountId) {
    const pathOf = (page) => filePath(app.config.dataDir, stored.id, page);
    const readPictures = (paths) =>
      app.inWorker(PICTURE_READER, 'readPictures', { paths, today }, { accountId, ...OCR_JOB });
    if (stored.type !== PDF) return readPictures([pathOf()]);

    // Only pages that were drawn are read: drawing has shown that they fit in memory.
    const { previewCount, previewProblem } = await withFirstPages(stored, accountId);
    if (previewProblem === 'pdf_too_heavy' && previewCount === 0) throw new TooHeavy();
    if (previewCount === 0) return unreadable(previewProblem ?? 'pdf_damaged', today);

    const input = { path: pathOf(), pageCount: Math.min(previewCount, TEXT_PAGES), today };
    const readLayer = (lane) => app.inWorker(PDF_READER, 'readPdfText', input, { accountId, lane });
    const fromText = await readLayer('quick').catch((error) => {
      if (error instanceof TooHeavy) return readLayer('heavy');
      throw error;
    });
    const scanned = Math.min(previewCount, SCANNED_PAGES);
    return fromText ?? readPictures(Array.from({ length: scanned }, (_, at) => pathOf(at + 1)));
  }

  async function readWithinLimit(file, today, request, reply) {
    const { isExceeded, ttlInSeconds } = await countReading(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new Refusal(429, 'too_many_readings', { params: { max: READINGS_AN_HOUR } });
    }
    try {
      return await read(file, today, request.userId);
    } catch (error) {
      if (error.status !== 503) throw error;
      await countReading(request, { refund: true });
      throw queueFull();
    }
  }

  return async function readFile(file, today, request, reply) {
    const key = `${file.id} ${today}`;
    const reading = readings.get(key) ?? readWithinLimit(file, today, request, reply);
    readings.set(key, reading);
    try {
      return await reading;
    } catch (error) {
      // A busy moment may be the cause, so the next asking tries again.
      readings.delete(key);
      if (error instanceof TooHeavy) return unreadable('too_heavy', today);
      throw error;
    }
  };
}
