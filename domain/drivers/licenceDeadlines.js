import { isOver, turnsOf } from './assignments.js';

/** A deadline for the licence of each present or coming driver. It ends when the licence is renewed. */
export const licenceDeadlines = (vehicleRecord, today) =>
  turnsOf(vehicleRecord)
    .filter((turn) => turn.licenceExpiryDate && !turn.remindedElsewhere && !isOver(turn, today))
    .map(({ id, name, licenceExpiryDate: dueDate }) => ({
      id,
      source: 'licence',
      kind: 'custom',
      title: name,
      dueDate,
      cycle: dueDate,
    }));
