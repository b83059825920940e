import { randomUUID } from 'node:crypto';
import { paperEdits } from '../../domain/records/paperEdits.js';
import { placePaper } from '../../domain/records/paperPlace.js';
import { filesOf } from '../../domain/records/papers.js';
import { dateInTanzania } from '../../domain/time.js';
import { photo } from './household.js';

const BLANK = { preset: null, title: null, issueDate: null, expiryDate: null };

/**
 * Saves a paper on a device by the edits that the document form makes, and gives its id. `typed`
 * goes over the paper `before`, if any. One with no expiry date gets a photo.
 */
export async function saveThroughForm(device, { before, typed, renews, replaces, now }) {
  const [record] = device.records();
  const { id: documentId = randomUUID(), ...fields } = { ...BLANK, ...before, ...typed };
  const answers = { renews, replaces, today: dateInTanzania(now) };
  const { links, replaced } = placePaper(record.documents, { ...fields, id: documentId }, answers);
  const filesBefore = before ? filesOf(record, before) : [];
  const files =
    filesBefore.length === 0 && !fields.expiryDate ? [{ ...photo, uri: photo.name }] : filesBefore;
  const paper = { documentId, vehicleId: record.vehicle.id, fields: { ...fields, ...links } };
  await device.save(paperEdits({ ...paper, files, before, filesBefore, replaced }));
  return documentId;
}
