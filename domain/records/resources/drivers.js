import { choice, date, fileUrl, id, optional, phone, text } from '../../fields.js';
import { defineResource, notInFuture } from './defineResource.js';

export const LICENCE_FIELDS = ['licenceExpiryDate', 'fileUrl'];

/** A person's time with a vehicle, `since` and `until` included. Its file is their licence. */
export const assignments = defineResource({
  list: 'assignments',
  audience: 'managers',
  tier: 'papers',
  fields: {
    name: text(80),
    phone: optional(phone),
    licenceExpiryDate: optional(date),
    fileUrl: optional(fileUrl),
    since: date,
    until: optional(date),
    // Their account. The server keeps it only for someone with whom the vehicle is shared.
    driverUserId: optional(id),
  },
  // `remindedElsewhere`: another assignment of the same person carries the licence's reminder.
  // `nextSince`: the next driver's first day if it ends this one's time, since they cannot see that.
  defaults: { licenceChangedAt: null, remindedElsewhere: false, nextSince: null },
  driverOf: ({ driverUserId }) => driverUserId,
  check: ({ since, until }) => (until && until < since ? { until: 'until_before_since' } : null),
  afterChange: ({ after, changed }) =>
    LICENCE_FIELDS.some((name) => changed.includes(name)) && { licenceChangedAt: after.updatedAt },
});

/** Open until it has a `closedOn`, which its booking's completion also gives it. */
export const faults = defineResource({
  list: 'faults',
  audience: 'managers',
  tier: 'history',
  fields: {
    date,
    description: optional(text(500)),
    fileUrl: optional(fileUrl),
    bookingId: optional(id),
    serviceRecordId: optional(id),
    closedOn: optional(date),
  },
  check: (fault, today) =>
    fault.description || fault.fileUrl ? notInFuture(fault, today) : { description: 'required' },
  driverMayEnter: (fault) => !fault.bookingId && !fault.serviceRecordId && !fault.closedOn,
});

/** A photo of a renewed paper. It is no cover: accepting it makes a document, or renews a licence. */
export const offeredPapers = defineResource({
  list: 'offeredPapers',
  audience: 'managers',
  tier: 'history',
  fields: {
    fileUrl,
    // The document that it renews, or the assignment whose licence it is.
    renewsId: optional(id),
    expiryDate: optional(date),
    status: choice(['waiting', 'accepted', 'declined']).optional(),
  },
  defaults: { status: 'waiting' },
  driverMayEnter: ({ status }) => status === 'waiting',
});
