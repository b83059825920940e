import { readLitres } from '../../litres.js';
import * as field from '../../fields.js';
import { defineResource, notInFuture } from './defineResource.js';

const { choice, flag, optional } = field;

export const EXPENSE_KINDS = [
  'fuel',
  'fine',
  'insurance',
  'licence',
  'parking',
  'toll',
  'wash',
  'other',
];
export const FUEL_UNITS = ['litre', 'kg'];

const amount = field.money.refine((shillings) => shillings > 0, 'too_small');
const shared = {
  date: field.date,
  amountTzs: amount,
  note: optional(field.text(500)),
  fileUrl: optional(field.fileUrl),
};

export const expenses = defineResource({
  list: 'expenses',
  audience: 'managers',
  tier: 'history',
  amount: 'amountTzs',
  fields: {
    ...shared,
    kind: choice(EXPENSE_KINDS),
    odometerKm: optional(field.kilometres),
    // These two count in `fuelUnit`; without one, in kilograms for a CNG vehicle.
    litres: optional(field.typed(readLitres, 'Litres, or kilograms of CNG')),
    pricePerLitreTzs: optional(amount),
    fuelUnit: optional(choice(FUEL_UNITS)),
    fullTank: flag.optional(),
    // A fill before this one was not written down.
    missedFill: flag.optional(),
    // The paper whose premium or fee it is.
    documentId: optional(field.id),
  },
  defaults: { fullTank: false, missedFill: false },
  check: notInFuture,
  driverMayEnter: ({ documentId }) => !documentId,
});

export const handIns = defineResource({
  list: 'handIns',
  audience: 'managers',
  tier: 'history',
  amount: 'amountTzs',
  fields: {
    ...shared,
    received: flag.optional(),
    // Whose it is, when not the driver's of that date: arrears paid after a handover.
    assignmentId: optional(field.id),
    // On a driver's entry: the owner's entry that is the same payment, or is alike but another
    // payment.
    sameAsId: optional(field.id),
    apartFromId: optional(field.id),
  },
  // `driverUserId` is the account that sees it: the driver who entered it, or else whose it is.
  defaults: { byDriver: false, driverUserId: null },
  check: notInFuture,
  asSavedBy: ({ received }, { role, userId }) =>
    role === 'driver'
      ? { received: received ?? false, byDriver: true, driverUserId: userId }
      : { received: received ?? true },
  driverMayEnter: ({ received, assignmentId, sameAsId, apartFromId }) =>
    !(received || assignmentId || sameAsId || apartFromId),
  driverOf: ({ driverUserId }) => driverUserId,
});
