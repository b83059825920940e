import { z } from 'zod';
import * as field from '../../fields.js';
import { DOCUMENT_TYPES, isPersonal, PAPER_PRESETS } from '../paperPresets.js';
import { defineFilesOf, defineResource } from './defineResource.js';

const { choice, optional, text } = field;

/** Only the inspection's dates go with a sale: its photo, number and note may name the seller. */
function forBuyer(paper, { sold, held }) {
  const { id, type, preset, issueDate, expiryDate } = paper;
  if (type !== 'inspection' || !expiryDate || isPersonal(paper)) return null;
  const inspections = ({ documents: all }) => all.filter((one) => one.type === type);
  const isOver = expiryDate < sold.vehicle.soldOn;
  const isOutdated = inspections(sold).some(
    (other) => other.replacesId === id || (isOver && other.expiryDate > expiryDate),
  );
  const isHeld = inspections(held).some((other) => other.expiryDate === expiryDate);
  return !isOutdated && !isHeld && { type, preset, issueDate, expiryDate };
}

export const documents = defineResource({
  list: 'documents',
  audience: (paper) => {
    if (!isPersonal(paper)) return 'drivers';
    return paper.seenByManagers ? 'managers' : 'owner';
  },
  // A paper that a manager marks personal is hidden from drivers, but managers still see it.
  asSavedBy(paper, { role }) {
    if (!isPersonal(paper)) return paper.seenByManagers && { seenByManagers: false };
    return role === 'manager' && { seenByManagers: true };
  },
  tier: 'papers',
  forBuyer,
  fields: {
    type: choice(DOCUMENT_TYPES),
    preset: optional(choice(Object.keys(PAPER_PRESETS))),
    title: optional(text(80)),
    fileUrl: optional(field.fileUrl),
    issueDate: optional(field.date),
    expiryDate: optional(field.date),
    number: optional(text(60)),
    issuer: optional(text(80)),
    note: optional(text(1000)),
    personal: optional(z.boolean()),
    // A driving licence that is now kept with its driver, where its date counts.
    handedOn: optional(z.boolean()),
    // A renewal names the first paper of its line, so deleting one year never splits the line.
    seriesId: optional(field.id),
    // The paper that ends early, on the day before this one starts.
    replacesId: optional(field.id),
    // That paper's expiry, by which its sticker is found if another phone has deleted it meanwhile.
    replacedExpiryDate: optional(field.date),
  },
  check({ type, preset, fileUrl, issueDate, expiryDate }) {
    if (preset && PAPER_PRESETS[preset].type !== type) return { preset: 'not_valid' };
    if (!fileUrl && !expiryDate) return { fileUrl: 'file_or_expiry_required' };
    const endsTooEarly = issueDate && expiryDate && expiryDate < issueDate;
    return endsTooEarly ? { expiryDate: 'expiry_before_issue' } : null;
  },
});

export const documentPages = defineFilesOf(
  { resource: 'documents', field: 'documentId' },
  { list: 'documentPages', tier: 'papers' },
);
