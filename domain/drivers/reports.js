// What drivers send: faults, and photos of renewed papers.
import { renewalOf } from '../records/paperEdits.js';

export const faultEdit = ({ id }, fields) => ({
  resource: 'faults',
  action: 'update',
  recordId: id,
  fields,
});

/** The edit that closes a fault with the service record of its repair. */
export const repairEdit = (fault, { id, date }) =>
  faultEdit(fault, { serviceRecordId: id, closedOn: date });

export const answerEdit = ({ id }, status) => ({
  resource: 'offered-papers',
  action: 'update',
  recordId: id,
  fields: { status },
});

/** `{ document }` or `{ assignment }`: what an offered paper renews. Neither, for a new kind of paper. */
export function renewedBy({ documents, assignments }, { renewsId }) {
  const isIt = ({ id }) => id === renewsId;
  return { document: documents.find(isIt), assignment: assignments.find(isIt) };
}

/** The edits that accept an offered paper, with the details that its keeper has checked. */
export function acceptEdits(vehicleRecord, offer, { type, issueDate, expiryDate }, today) {
  const { document, assignment } = renewedBy(vehicleRecord, offer);
  const { vehicleId, fileUrl } = offer;
  // Last year's number is not this paper's, and the driver who sent it may see it.
  const kind = document
    ? { ...renewalOf(document, today), number: null }
    : { type, personal: false };
  const edit = assignment
    ? {
        resource: 'assignments',
        action: 'update',
        recordId: assignment.id,
        fields: { fileUrl, licenceExpiryDate: expiryDate },
      }
    : {
        resource: 'documents',
        action: 'create',
        fields: { ...kind, vehicleId, fileUrl, issueDate, expiryDate },
      };
  return [edit, answerEdit(offer, 'accepted')];
}
