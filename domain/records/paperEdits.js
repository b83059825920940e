// What the document form starts from, and the edits that saving it makes.
import { addDays } from '../dates.js';
import { isOnePerVehicle, kindOf, PAPER_PRESETS } from './paperPresets.js';

export const presetsOf = (type) =>
  Object.keys(PAPER_PRESETS).filter((preset) => PAPER_PRESETS[preset].type === type);

/** The preset of a type that has only one. */
export function onlyPresetOf(type) {
  const presets = presetsOf(type);
  return presets.length === 1 ? presets[0] : null;
}

/** A renewal keeps the details, and starts when the old paper ends, or today if it has ended. */
export function renewalOf(
  { type, preset, title, number, issuer, note, personal, expiryDate },
  today,
) {
  const issueDate = expiryDate >= today ? addDays(expiryDate, 1) : today;
  return { type, preset, title, number, issuer, note, personal, issueDate };
}

/** The series that a new paper of this kind would renew: of several, the one that ends first. */
export function renewalCandidate(allSeries, paper) {
  const end = ({ latest }) => latest.expiryDate ?? '9999';
  return allSeries
    .filter(({ latest }) => kindOf(latest) === kindOf(paper))
    .reduce((first, series) => (first && end(first) <= end(series) ? first : series), null);
}

/** A vehicle can carry two drivers' licences or two extinguishers; a renewal would silence one. */
export const usuallyRenews = (paper) =>
  isOnePerVehicle(paper) ||
  ['latra_licence', 'zanzibar_road_licence', 'comesa_card'].includes(paper.preset);

/**
 * The edits that store a paper with exactly these `files`, each picked (it has a `uri`) or stored.
 * `before` and `filesBefore` are the paper and its files as the form first showed them.
 */
export function paperEdits({ documentId, vehicleId, fields, files, before, filesBefore = [] }) {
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
  return [document, ...added, ...removed];
}
