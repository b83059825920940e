import { dayNumber } from '../dates.js';
import { isOver, turnsOf } from '../drivers/assignments.js';
import { groupBy } from '../groupBy.js';

// How many days the owner's entry may lie from the driver's and still be asked about, nearest first.
const NEAR = [1, -1, 2, -2];

const placeOf = ({ date, createdAt, id }) => `${date} ${createdAt} ${id}`;
export const inEntryOrder = (a, b) => (placeOf(a) < placeOf(b) ? -1 : 1);

/**
 * Twins among what the owner and managers entered. Only one day's are compared, since two people
 * who take turns to collect enter the same amount on neighbouring days all the time.
 */
function twinsAmongKeepers(kept, byId, whose) {
  const twins = new Map();
  for (const one of kept) {
    const twin = byId.get(one.sameAsId);
    if (twin && twin !== one && !twins.has(twin.id)) twins.set(one.id, { twin, isSure: true });
  }
  const haveTwoMakers = (a, b) => a.createdBy && b.createdBy && a.createdBy !== b.createdBy;
  const areApart = (a, b) => a.apartFromId === b.id || b.apartFromId === a.id;
  for (const ofDay of groupBy(kept, ({ date }) => date).values()) {
    if (!ofDay.some((one) => haveTwoMakers(one, ofDay[0]))) continue;
    for (const alike of groupBy(ofDay, whose).values()) {
      // Each payment is the entries that stand for it, at most one by each person.
      const payments = [];
      for (const one of alike) {
        const sure = twins.get(one.id)?.twin;
        const fits = (other) => haveTwoMakers(one, other) && !areApart(one, other);
        const payment = payments.find((all) => (sure ? all[0] === sure : all.every(fits)));
        if (payment && !sure) twins.set(one.id, { twin: payment[0], isSure: false });
        if (payment) payment.push(one);
        else if (!sure) payments.push([one]);
      }
    }
  }
  return twins;
}

/**
 * A Map from the id of a hand-in to `{ twin, isSure }`: the one that the owner or a manager entered
 * for what may be the same money. It `isSure` once they have said so. No twin serves one person twice.
 */
export function twinsOf(vehicleRecord) {
  const { handIns = [] } = vehicleRecord;
  const kept = handIns.filter(({ byDriver, received }) => !byDriver && received).sort(inEntryOrder);
  const sent = handIns
    .filter(({ byDriver }) => byDriver)
    .sort((a, b) => b.received - a.received || inEntryOrder(a, b));
  if (kept.length === 0) return new Map();

  const turnOf = turnOfEntry(vehicleRecord);
  const whose = (one) => `${turnOf(one)?.id} ${one.amountTzs}`;
  const byId = new Map(kept.map((one) => [one.id, one]));
  const twins = twinsAmongKeepers(kept, byId, whose);
  if (sent.length === 0) return twins;

  const counted = kept.filter(({ id }) => !twins.has(id));
  const alike = groupBy(counted, (one) => `${whose(one)} ${dayNumber(one.date)}`);
  const settled = new Set();
  const settle = (one, twin) => settled.add(one).add(twin);
  function pair(findTwin, isSure = false) {
    for (const one of sent) {
      const twin = !settled.has(one) && findTwin(one);
      if (!twin || settled.has(twin)) continue;
      settle(one, twin);
      twins.set(one.id, { twin, isSure });
    }
  }
  const daysAway = (days) => (one) =>
    alike.get(`${whose(one)} ${dayNumber(one.date) + days}`)?.find((twin) => !settled.has(twin));
  const apart = sent.map((one) => [one, byId.get(one.apartFromId)]).filter(([, other]) => other);

  pair(({ sameAsId }) => byId.get(sameAsId), true);
  for (const [one, other] of apart) if (one.date === other.date) settle(one, other);
  pair(daysAway(0));
  // Told apart from another day's, an entry could still have had a twin on its own day.
  for (const [one, other] of apart) settle(one, other);
  for (const days of NEAR) pair(daysAway(days));
  return twins;
}

/** Whether a hand-in gives way to its twin. On one day it does, until it is told apart. */
export function isCountedAsTwin(handIn, twins) {
  const { twin, isSure } = twins.get(handIn.id) ?? {};
  return Boolean(twin) && (isSure || twin.date === handIn.date);
}

/** The hand-ins that count as income. Every sum and balance starts from these. */
export function countedHandIns(vehicleRecord) {
  const twins = twinsOf(vehicleRecord);
  return (vehicleRecord.handIns ?? []).filter(
    (one) => one.received && !isCountedAsTwin(one, twins),
  );
}

/** Those that wait for the owner: not yet received, or with a `twin` that may be the same money. */
export function waitingHandIns(vehicleRecord) {
  const twins = twinsOf(vehicleRecord);
  const turnOf = turnOfEntry(vehicleRecord);
  return (vehicleRecord.handIns ?? []).flatMap((one) => {
    const { twin, isSure } = twins.get(one.id) ?? {};
    return isSure || (one.received && !twin) ? [] : [{ ...one, twin, turnId: turnOf(one)?.id }];
  });
}

/** It repeats the sum and day that were on screen, so a driver's later change is not what is received. */
export const receiveEdit = ({ id, amountTzs, date }, answer) => ({
  resource: 'hand-ins',
  action: 'update',
  recordId: id,
  fields: { received: true, amountTzs, date, ...answer },
  before: {},
});

/**
 * Given a VehicleRecord, the function that says whose an entry is: a turn from `turnsOf`, or undefined.
 * It is the one that it names, or the latest of the driver who entered it, or that of its date.
 * What a driver entered is never another account's unless the owner says so.
 */
export function turnOfEntry(vehicleRecord) {
  const turns = turnsOf(vehicleRecord);
  return ({ date, assignmentId, byDriver, createdBy }) =>
    turns.find(({ id }) => id === assignmentId) ??
    turns.findLast((turn) => byDriver && turn.driverUserId === createdBy && turn.since <= date) ??
    turns.find(
      (turn) => !(byDriver && turn.driverUserId) && turn.since <= date && !isOver(turn, date),
    );
}

/** Makes a hand-in one driver's, whoever is later said to have driven on its date. */
export const attributeEdit = ({ id }, assignmentId) => ({
  resource: 'hand-ins',
  action: 'update',
  recordId: id,
  fields: { assignmentId },
});

/** A turn's hand-ins that would pass, by their dates alone, to a new driver who starts on `since`. */
export function handInsPassingOn(vehicleRecord, turn, since) {
  const turnOf = turnOfEntry(vehicleRecord);
  return vehicleRecord.handIns.filter(
    (one) => !one.byDriver && !one.assignmentId && one.date >= since && turnOf(one)?.id === turn.id,
  );
}

/** Whether a vehicle's money has an income side. A private owner sees only costs. */
export const earns = ({ vehicle, handIns = [], rates = [] }) =>
  vehicle.use === 'commercial' || handIns.length > 0 || rates.length > 0;
