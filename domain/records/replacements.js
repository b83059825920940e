// What keeps a cancelled policy cancelled when the papers around it change.
import { coverOf, papersBySeries } from './cover.js';
import { isPersonal } from './paperPresets.js';

const change = ({ id }, fields) => ({
  resource: 'documents',
  action: 'update',
  recordId: id,
  fields,
});

/** The papers of a series that are ended early by those for which `counts` holds. */
function endedBy(papers, counts) {
  const kept = papers.map((paper) => (counts(paper) ? paper : { ...paper, replacesId: null }));
  return [...coverOf(kept).replaced.keys()];
}

/**
 * Before a paper is deleted: the edits that move its `replacesId` links to another paper of the
 * same policy, such as its sticker, so that a cancelled policy stays cancelled.
 */
export function editsBeforeDeleting(documents, id) {
  const series = [...papersBySeries(documents).values()];
  const papers = series.find((one) => one.some((paper) => paper.id === id));
  const gone = papers.find((paper) => paper.id === id);
  const isFellow = (paper) =>
    paper.id !== id && Boolean(gone.expiryDate) && paper.expiryDate === gone.expiryDate;

  const replacements = papers.filter((paper) => paper.replacesId === id && paper !== gone);
  const edits = replacements.flatMap((replacement) => {
    const heir = endedBy(papers, (paper) => paper === replacement).find(isFellow);
    const replacesId = heir?.id ?? gone.replacesId;
    return replacesId && replacesId !== replacement.id ? [change(replacement, { replacesId })] : [];
  });
  const isFree = (paper) => isFellow(paper) && !paper.replacesId && paper.id !== gone.replacesId;
  const successor = gone.replacesId && papers.find(isFree);
  return successor ? [...edits, change(successor, { replacesId: gone.replacesId })] : edits;
}

/** A driver must not be left with a cancelled paper that looks valid, its replacement being hidden. */
export const editsHidingReplaced = (documents) =>
  [...papersBySeries(documents).values()]
    .flatMap((papers) => endedBy(papers, isPersonal))
    .filter((paper) => !isPersonal(paper))
    .map((paper) => change(paper, { personal: true }));
