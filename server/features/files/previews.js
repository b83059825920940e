// A PDF's pages are drawn a step at a time, and each step is committed. `files.previewDueAt` is set
// for as long as steps remain, so the work outlives a restart; a process claims a step by moving it on.
import { setMaxListeners } from 'node:events';
import { later, MINUTE } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { TooHeavy } from '../../runJob.js';
import { filePath, removeStoredFile, writeStoredFile } from './fileStore.js';
import { markUnsettled } from './unsettled.js';

export const PREPARING = 'pdf_preparing';

const RENDERER = new URL('./renderPdf.js', import.meta.url);
// Most PDFs are done in their one quick step. The rest go on a page a turn, so that all move ahead.
const STEPS = {
  quick: { budgetMs: 700, memoryMb: 80 },
  heavy: { budgetMs: 0, memoryMb: 192 },
};
// Longer than any step, after which a process that died is no longer waited for.
const CLAIMED_FOR = 2 * MINUTE;
const BYTES_DRAWN_IN_A_MS = 1000;
const ACCOUNTS_AT_ONCE = 50;

/** Changes a file's row, unless it is gone or another process has moved it on since it was read. */
const updateIfUnchanged = (db, { id, previewCount, previewDueAt }, changes) =>
  db
    .updateTable('files')
    .set(changes)
    .where((eb) => eb.and({ id, previewCount, previewDueAt }))
    .returningAll()
    .executeTakeFirst();

async function storePages(app, file, { pages, problem }) {
  const { dataDir } = app.config;
  const markSettled = await markUnsettled(app, file);
  await writeStoredFile(dataDir, file.id, pages, file.previewCount + 1);
  const stored = await app.transaction(async (tx) => {
    // The owner before the file, as an edit takes them.
    await lockRow(tx, 'users', file.ownerId);
    const row = await updateIfUnchanged(tx, file, {
      bytes: pages.reduce((sum, { length }) => sum + length, file.bytes),
      previewCount: file.previewCount + pages.length,
      previewProblem: problem,
      previewDueAt: problem === PREPARING ? app.clock.now() : null,
    });
    for (const { onPreviews } of row ? app.files.holders : []) await onPreviews?.(tx, row);
    return row;
  });
  const isGone = !stored && !(await lockRow(app.db, 'files', file.id));
  if (isGone) await removeStoredFile(dataDir, file);
  await markSettled();
  return stored;
}

export function previewMaker(app) {
  const inHand = new Map();
  const closing = new AbortController();
  const { signal } = closing;
  setMaxListeners(0, signal);

  /** Gives the row as the step left it, or nothing if it is no longer this process's to do. */
  async function takeStep(due, lane, run) {
    const claim = { previewDueAt: later(app.clock.now(), CLAIMED_FOR) };
    const file = !signal.aborted && (await updateIfUnchanged(app.db, due, claim));
    if (!file) return undefined;
    const input = { path: filePath(app.config.dataDir, file.id), skip: file.previewCount };
    const handBack = () => updateIfUnchanged(app.db, file, { previewDueAt: app.clock.now() });
    let drawn;
    try {
      drawn = await run(RENDERER, 'renderPdf', { ...input, ...STEPS[lane] }, signal);
    } catch (error) {
      if (signal.aborted) return handBack();
      if (!(error instanceof TooHeavy)) throw error;
      if (lane === 'quick') return handBack();
      app.log.warn({ id: file.id }, 'A page of a PDF ran out of time or memory');
      drawn = { pages: [], problem: 'pdf_too_heavy' };
    }
    return storePages(app, file, drawn);
  }

  async function takeSteps(due, firstLane) {
    const expectedMs = due.bytes / BYTES_DRAWN_IN_A_MS;
    for (let [file, lane] = [due, firstLane]; file?.previewDueAt; lane = 'heavy') {
      const job = { accountId: file.ownerId, lane, expectedMs, isBackground: true };
      file = await app.inTurn(job, (run) => takeStep(file, lane, run));
    }
  }

  /** Gives false if a step failed, as on a full disk. It is tried again when its claim runs out. */
  function prepare(file, firstLane) {
    if (inHand.has(file.id)) return inHand.get(file.id);
    const outcome = takeSteps(file, firstLane)
      .then(() => true)
      .catch((error) => {
        app.log.error({ err: error, id: file.id }, 'drawing the pages of a PDF failed');
        return false;
      })
      .finally(() => inHand.delete(file.id));
    inHand.set(file.id, outcome);
    return outcome;
  }

  /** Timed work for what no upload has in hand: a file of each account, the longest waiting first. */
  async function prepareDue(now) {
    const ids = app.db
      .selectFrom('files')
      .select((eb) => eb.fn.min('id').as('id'))
      .where('previewDueAt', '<=', now)
      .groupBy('ownerId')
      .orderBy((eb) => eb.fn.min('previewDueAt'))
      .limit(ACCOUNTS_AT_ONCE);
    const files = await app.db.selectFrom('files').selectAll().where('id', 'in', ids).execute();
    const outcomes = await Promise.all(files.map((file) => prepare(file, 'heavy')));
    return outcomes.includes(true) && !signal.aborted;
  }

  app.addHook('preClose', async () => {
    closing.abort();
    await Promise.all(inHand.values());
  });

  return { prepareNew: (file) => prepare(file, 'quick'), prepareDue };
}
