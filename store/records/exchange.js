// One run of the sync: upload, send and pull until nothing is left to do, or a request fails.
import { MAX_EDITS_PER_SYNC } from '../../domain/records/applyEdit.js';
import { inGroups } from '../../domain/records/groups.js';
import { isUnanswered } from '../../utils/ApiError.js';
import { fileNameOf } from './fileNames.js';
import { withoutNeedlessOffers } from './offers.js';
import { findBlockers, takeResults } from './queueRules.js';
import { markCompared } from './uncompared.js';

// A file that the server says it lacks is uploaded again, but not without end.
const MAX_UPLOADS_PER_RUN = 2;

const needsUpload = ({ file }) => Boolean(file) && !file.uploaded;
const isDelete = ({ action }) => action === 'delete';
/** Whether the server refused the content itself, so that sending it again would not help. */
const isVerdict = ({ status, reason }) =>
  [400, 403, 409, 413, 415, 422].includes(status) && reason !== 'server_unavailable';

function toWire({ id, group, resource, action, recordId, fields, file }) {
  const sent = file ? { ...fields, fileUrl: file.uploaded.url } : fields;
  return { id, group, resource, action, recordId, fields: sent };
}

/** The first groups whose files are uploaded, whole: as many as fit in `size` edits, and at least one. */
function firstBatch(groups, size) {
  const batch = [];
  for (const group of groups) {
    const fits = batch.length === 0 || batch.length + group.length <= size;
    if (!fits || group.some(needsUpload)) break;
    batch.push(...group);
  }
  return batch;
}

export async function exchange(device) {
  const { cache, queue, files, transport, applied, newId } = device;
  const { locked, writeQueue, writeCache, recover, onPapers, earlyUploads } = device;
  const isApplied = ({ id }) => applied.has(id);
  // Edits whose upload failed for a passing reason: the others go on without them.
  const postponed = new Map();
  // Keys of edits whose file found the account full, while a delete that may make room was queued.
  const waitingForRoom = new Set();
  let mayWaitForRoom = true;
  let hasRecovered = false;
  let hasPapers = false;
  const uploadedKeys = [];
  let batchSize = MAX_EDITS_PER_SYNC;
  let mustPull = true;

  function plan() {
    const isStopped = (edit) =>
      edit.refusal || postponed.has(edit.key) || waitingForRoom.has(edit.key);
    const blockers = findBlockers(queue.edits(), isStopped);
    const ready = queue
      .edits()
      .filter((edit) => !isApplied(edit) && !isStopped(edit) && !blockers.has(edit.key));
    return { ready: inGroups(ready), request: cache.request() };
  }

  const refuse = ({ id }, { reason, fields, params }) =>
    locked(() => {
      const results = [{ id, status: 'refused', reason, fields, params }];
      return writeQueue(takeResults(queue.edits(), results, { isApplied, newId }));
    });

  async function upload(edit) {
    const { name, type } = edit.file;
    const uploads = uploadedKeys.filter((key) => key === edit.key).length;
    if (uploads === MAX_UPLOADS_PER_RUN) return refuse(edit, { reason: 'file_missing' });
    if (!(await files.has(name))) return refuse(edit, { reason: 'file_lost' });
    let uploaded = await earlyUploads.take(name);
    try {
      uploaded ??= await transport.upload(await files.formPart(name, type));
    } catch (error) {
      if (error.reason === 'file_quota' && mayWaitForRoom && queue.edits().some(isDelete)) {
        return waitingForRoom.add(edit.key);
      }
      if (isVerdict(error)) return refuse(edit, error);
      if (error.status === 401) throw error;
      // Without a network, the next request ends the run.
      if (isUnanswered(error) && postponed.size > 0) throw error;
      return postponed.set(edit.key, error);
    }
    uploadedKeys.push(edit.key);
    return locked(async () => {
      const withUrl = (one) =>
        one.file?.name === name ? { ...one, file: { ...one.file, uploaded } } : one;
      await writeQueue(queue.edits().map(withUrl));
      // With no room for the copy, the file is simply downloaded like any other.
      await files.copy(name, fileNameOf(uploaded.url)).catch(() => {});
    });
  }

  async function takeAnswer(answer, cursor) {
    answer.results.forEach(({ id, status }) => status === 'applied' && applied.add(id));
    // Without Web Locks another tab may have pulled meanwhile, and this page would be a step back.
    const isCurrent = cache.request().cursor === cursor;
    if (isCurrent) {
      cache.takePage(answer);
      await writeCache();
    }
    mustPull = !isCurrent || Boolean(answer.more) || !cache.request().cursor;
    const next = takeResults(queue.edits(), answer.results, { isApplied, newId });
    const unsent = next.filter((edit) => !isApplied(edit));
    await writeQueue(mustPull ? next : withoutNeedlessOffers(unsent, cache.byVehicle, newId));
    if (!mustPull) applied.clear();
  }

  /** A cursor that is merely too old means that the device has missed deletions, and has lost nothing. */
  async function startOver(error) {
    if (error.params?.cause === 'too_old') return locked(cache.restartPull);
    if (hasRecovered) throw error;
    hasRecovered = true;
    mustPull = true;
    return recover();
  }

  async function send(batch, request) {
    const { cursor } = request;
    let answer;
    try {
      answer = await transport.sync({ ...request, edits: batch.map(toWire) });
    } catch (error) {
      if (error.reason === 'bad_cursor' && cursor) return startOver(error);
      if (!isVerdict(error) || batch.length === 0) throw error;
      // One edit that spoils the whole request must not hold up the rest for ever.
      batchSize = Math.ceil(batch.length / 2);
      return inGroups(batch).length === 1 && refuse(batch[0], error);
    }
    await locked(() => takeAnswer(answer, cursor));
    if (answer.more && !answer.morePapers && !hasPapers) {
      hasPapers = true;
      onPapers();
    }
  }

  const position = await locked(cache.position);
  if (!position.cursor && position.lastCursor) {
    await transport.sync({ cursor: position.lastCursor, edits: [] }).catch((error) => {
      if (error.reason !== 'bad_cursor') throw error;
      return startOver(error);
    });
  }
  for (;;) {
    const { ready, request } = await locked(plan);
    if (ready.length === 0 && !mustPull) {
      if (waitingForRoom.size === 0) break;
      waitingForRoom.clear();
      mayWaitForRoom = false;
      continue;
    }
    const toUpload = ready[0]?.find(needsUpload);
    await (toUpload ? upload(toUpload) : send(firstBatch(ready, batchSize), request));
  }
  await markCompared(device.storage, device.accountId);
  if (postponed.size > 0) throw [...postponed.values()][0];
}
