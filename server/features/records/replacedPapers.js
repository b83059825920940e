import { isPersonal } from '../../../domain/records/paperPresets.js';
import { editsBeforeDeleting, editsHidingReplaced } from '../../../domain/records/replacements.js';
import { invalid } from '../../../domain/refusal.js';
import { seenBy, sightOf } from './access.js';
import { livingRecords } from './queries.js';
import { BODY, recordIn } from './rows.js';

/** The papers that the editor sees; none unless `paper` or one of them replaces another. */
async function loadPapers(tx, { id, access }, paper) {
  const seen = livingRecords(tx)
    .where((eb) => eb.and({ vehicleId: id, resource: 'documents' }))
    .where(seenBy(sightOf(access)));
  const replacing = seen.select('id').where('body', 'like', '%"replacesId":"%').limit(1);
  if (!paper.replacesId && !(await replacing.executeTakeFirst())) return [];
  return (await seen.select(BODY).execute()).map(recordIn);
}

/** The further edits that a paper's change needs, whichever program sent it. `after` is null if deleted. */
export async function editsFollowingPaper(tx, vehicle, before, after) {
  const papers = before || after ? await loadPapers(tx, vehicle, after ?? before) : [];
  if (papers.length === 0) return [];
  if (!after) return editsBeforeDeleting(papers, before.id);
  const edits = editsHidingReplaced([...papers.filter(({ id }) => id !== after.id), after]);
  if (before && isPersonal(before) && edits.some(({ recordId }) => recordId === after.id)) {
    throw invalid({ personal: 'replacement_is_personal' });
  }
  return edits;
}
