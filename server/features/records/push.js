import { editSchema } from '../../../domain/records/applyEdit.js';
import { GROUP_REFUSED, inGroups } from '../../../domain/records/groups.js';
import { parseOrRefuse, Refusal } from '../../../domain/refusal.js';
import { recallResults, rememberResults } from './editResults.js';
import { storeEdit } from './storeEdit.js';

const refusedWithGroup = () => ({ reason: GROUP_REFUSED });

/** Stores all of `edits` or none. Gives each one's refusal, or null. */
async function storeGroup(writer, viewer, edits) {
  let current;
  async function storeAll() {
    for (current of edits) await storeEdit(writer, viewer, parseOrRefuse(editSchema, current));
  }
  try {
    await (edits.length > 1 ? writer.together(storeAll) : storeAll());
    return edits.map(() => null);
  } catch (error) {
    if (!(error instanceof Refusal) || error.status === 401) throw error;
    const { reason, fields, params } = error;
    return edits.map((edit) =>
      edit === current ? { reason, fields, params } : refusedWithGroup(),
    );
  }
}

/**
 * Applies a sync's edits, and gives the result of each. Refusals are remembered too: a batch sent
 * again must not apply an edit after those that followed it.
 */
export async function push(writer, viewer, edits) {
  const { tx } = writer;
  const { userId } = viewer;
  await writer.lockOwner(userId);
  const ids = edits.map(({ id }) => id);
  const refusals = await recallResults(tx, userId, ids);
  const fresh = [];
  for (const group of inGroups(edits.filter(({ id }, at) => ids.indexOf(id) === at))) {
    const unknown = group.filter(({ id }) => !refusals.has(id));
    const outcomes = group.some(({ id }) => refusals.get(id))
      ? unknown.map(refusedWithGroup)
      : await storeGroup(writer, viewer, unknown);
    unknown.forEach(({ id }, at) => {
      refusals.set(id, outcomes[at]);
      fresh.push({ id, refusal: outcomes[at] });
    });
  }
  await rememberResults(tx, userId, fresh);
  return ids.map((id) => {
    const refusal = refusals.get(id);
    return { id, status: refusal ? 'refused' : 'applied', ...refusal };
  });
}
