import { queuePrefix } from '../accountKeys.js';
import { isSameValue } from './createReplica.js';
import { readEntries } from './readEntries.js';

const inOrder = (a, b) => a.order - b.order || (a.key < b.key ? -1 : 1);

/**
 * The unsent edits, one stored entry each. Every later version must be able to read these:
 * `{ key, order, id, resource, action, recordId, vehicleId, fields, madeAt, about, group?, file?, refusal?, lost? }`.
 * `key` names the entry for good; `id` is what the server remembers, and is new after a correction.
 */
export function createQueue({ accountId, storage }) {
  const prefix = queuePrefix(accountId);
  const keyOf = ({ key }) => prefix + key;
  let edits = [];
  let isWhole = false;

  async function refresh() {
    const found = await readEntries(storage, await storage.keys(prefix));
    const known = new Map(edits.map((edit) => [edit.key, edit]));
    isWhole = found.every(Boolean);
    edits = found
      .filter(Boolean)
      .map((edit) => (isSameValue(edit, known.get(edit.key)) ? known.get(edit.key) : edit))
      .sort(inOrder);
  }

  /** Makes `next` the queue, writing only what differs. Returns the edits that left. */
  async function replace(next) {
    const unchanged = new Set(edits);
    const oldKeys = new Set(edits.map(({ key }) => key));
    const nextKeys = new Set(next.map(({ key }) => key));
    const written = next.filter((edit) => !unchanged.has(edit));
    const removed = edits.filter(({ key }) => !nextKeys.has(key));
    try {
      await storage.setMany(written.map((edit) => [keyOf(edit), edit]));
    } catch (error) {
      // iOS keeps the entries that fitted, and half of a step must not be sent.
      await storage.removeMany(written.filter(({ key }) => !oldKeys.has(key)).map(keyOf));
      throw error;
    }
    await storage.removeMany(removed.map(keyOf));
    edits = next;
    return removed;
  }

  return { edits: () => edits, isWhole: () => isWhole, refresh, replace };
}
