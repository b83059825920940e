// What the document form starts from, and the edits that saving it makes.
import { addDays } from '../dates.js';
import { seriesIdOf } from './cover.js';
import { isPersonal, PAPER_PRESETS } from './paperPresets.js';

export const presetsOf = (type) =>
  Object.keys(PAPER_PRESETS).filter((preset) => PAPER_PRESETS[preset].type === type);

/** The preset of a type that has only one. */
export function onlyPresetOf(type) {
  const presets = presetsOf(type);
  return presets.length === 1 ? presets[0] : null;
}

/** A renewal keeps the details, and starts when the old paper ends, or today if it has ended. */
export function renewalOf(paper, today) {
  const { type, preset, title, number, issuer, note, personal, expiryDate } = paper;
  const issueDate = expiryDate >= today ? addDays(expiryDate, 1) : today;
  const seriesId = seriesIdOf(paper);
  return { type, preset, title, number, issuer, note, personal, issueDate, seriesId };
}

/** A driver must not be left with a cancelled paper that looks valid, its replacement being hidden. */
function hideReplaced(fields, replaced) {
  return (isPersonal(fields) ? replaced : [])
    .filter((paper) => !isPersonal(paper))
    .map(({ id }) => ({
      resource: 'documents',
      action: 'update',
      recordId: id,
      fields: { personal: true },
    }));
}

/**
 * The edits that store a paper with exactly these `files`, each picked (it has a `uri`) or stored.
 * `before` and `filesBefore` are the paper and its files as the form first showed them.
 * `replaced` are the papers that it ends early.
 */
export function paperEdits({
  documentId,
  vehicleId,
  fields = {},
  files,
  before,
  filesBefore = [],
  replaced = [],
}) {
  const [front, ...further] = files;
  const pagesBefore = filesBefore.filter(({ id }) => id !== documentId);
  const lastPosition = Math.max(0, ...pagesBefore.map(({ position }) => position));
  const kept = new Set(further.map(({ id }) => id));
  const document = {
    resource: 'documents',
    action: before ? 'update' : 'create',
    recordId: documentId,
    fields: { ...fields, ...(!before && { vehicleId }), fileUrl: front?.fileUrl ?? null },
    file: front?.uri ? front : undefined,
    before,
  };
  const added = further
    .filter(({ uri }) => uri)
    .map((file, index) => ({
      resource: 'document-pages',
      action: 'create',
      fields: { vehicleId, documentId, position: lastPosition + index + 1 },
      file,
    }));
  const removed = pagesBefore
    .filter(({ id }) => !kept.has(id))
    .map(({ id }) => ({ resource: 'document-pages', action: 'delete', recordId: id }));
  return [document, ...added, ...removed, ...hideReplaced(fields, replaced)];
}
