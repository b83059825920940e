import { isOver, turnsOf } from '../drivers/assignments.js';

/** The hand-ins that count as income. Every sum and balance starts from these. */
export const countedHandIns = ({ handIns = [] }) => handIns.filter(({ received }) => received);

/** Those that a driver entered and nobody has marked received. */
export const waitingHandIns = ({ handIns = [] }) => handIns.filter(({ received }) => !received);

/** It repeats the sum and day that were on screen, so a driver's later change is not what is received. */
export const receiveEdit = ({ id, amountTzs, date }) => ({
  resource: 'hand-ins',
  action: 'update',
  recordId: id,
  fields: { received: true, amountTzs, date },
  before: {},
});

/**
 * Given a VehicleRecord, the function that says whose an entry is: a turn from `turnsOf`, or undefined.
 * It is the one that it names, or the latest of the driver who entered it, or that of its date.
 */
export function turnOfEntry(vehicleRecord) {
  const turns = turnsOf(vehicleRecord);
  return ({ date, assignmentId, byDriver, createdBy }) =>
    turns.find(({ id }) => id === assignmentId) ??
    turns.findLast((turn) => byDriver && turn.driverUserId === createdBy && turn.since <= date) ??
    turns.find((turn) => turn.since <= date && !isOver(turn, date));
}

/** Whether a vehicle's money has an income side. A private owner sees only costs. */
export const earns = ({ vehicle, handIns = [] }) =>
  vehicle.use === 'commercial' || handIns.length > 0;
