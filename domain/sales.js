// Selling a vehicle. What goes to the buyer is declared on each kind of entry, as `forBuyer`.
import { z } from 'zod';
import { date, optional } from './fields.js';
import { groupBy } from './groupBy.js';
import { isSincePurchase } from './money/ledger.js';
import { tidy } from './numbers.js';
import { EARLIER_OWNER } from './records/authors.js';
import { readingsOf } from './records/odometer.js';
import { RESOURCE_NAMES, RESOURCES, withDefaults } from './records/resources.js';
import { recordsOf } from './records/vehicleRecord.js';

export const newSale = z.object({ date: optional(date) });

const bareReading = ({ date: day, odometerKm }) => odometerKm !== null && { date: day, odometerKm };

const purchaseDateOf = (sold, own) => own?.purchaseDate ?? sold.vehicle.soldOn;

// A reading added to a garage's record would undo its confirmation.
const readingsAgree = (original, typed) =>
  typed.odometerKm === null ||
  typed.odometerKm === original.odometerKm ||
  (original.odometerKm === null && !original.attestation);
const sameWords = (original, typed) =>
  tidy(original.description).toLowerCase() === tidy(typed.description).toLowerCase();
const sameWork = (original, { odometerKm, kinds }) =>
  odometerKm !== null &&
  odometerKm === original.odometerKm &&
  kinds.length > 0 &&
  kinds.every((kind) => original.kinds.includes(kind));

/** By the id of each of the seller's services that the buyer has typed too: the buyer's record. */
export function typedTwins(sold, held) {
  const typed = held.serviceRecords.filter(({ bookingId }) => !bookingId);
  const byDate = groupBy(typed, (record) => record.date);
  const twins = new Map();
  for (const isSame of [sameWords, sameWork]) {
    for (const original of sold.serviceRecords.filter(({ id }) => !twins.has(id))) {
      const ofDay = byDate.get(original.date) ?? [];
      const at = ofDay.findIndex((one) => readingsAgree(original, one) && isSame(original, one));
      if (at >= 0) twins.set(original.id, ofDay.splice(at, 1)[0]);
    }
  }
  return twins;
}

/** The original's fields, with the buyer's cost and whatever else only the buyer knew. */
function withTyped(fields, typed, { sold, held }) {
  const purchaseDate = purchaseDateOf(sold, held.vehicle);
  const isBuyersCost = typed.costTzs !== null && isSincePurchase({ purchaseDate }, typed);
  return {
    ...fields,
    ...(!fields.garageName && { garageId: typed.garageId, garageName: typed.garageName }),
    odometerKm: fields.odometerKm ?? typed.odometerKm,
    costTzs: typed.costTzs ?? fields.costTzs,
    inherited: !isBuyersCost,
  };
}

/**
 * `{ resource, record }` for each entry that the buyer gets: its times, and no person.
 * `sale` is `{ sold, held, twins, vehicleId, costs, receipts, idFor }`. `sold` and `held` are the seller's and
 * the buyer's VehicleRecords, `twins` their `typedTwins`, and `idFor(id)` gives the id of an entry's copy.
 */
export const entriesForBuyer = (sale) =>
  RESOURCE_NAMES.flatMap((name) => {
    const { forBuyer, hasReading } = RESOURCES[name];
    return recordsOf(sale.sold, name).flatMap((entry) => {
      const typed = name === 'service-records' && sale.twins.get(entry.id);
      const own = typed ? withTyped(forBuyer(entry, sale), typed, sale) : forBuyer(entry, sale);
      // A reading is the vehicle's, whichever entry carries it.
      const fields = own || (hasReading && bareReading(entry));
      if (!fields) return [];
      const resource = own ? name : 'odometer-readings';
      const { id, createdAt, updatedAt } = entry;
      const createdBy = entry.createdBy && EARLIER_OWNER;
      const copy = { id: sale.idFor(id), vehicleId: sale.vehicleId, createdAt, updatedAt };
      return [{ resource, record: withDefaults(resource, { createdBy, ...fields, ...copy }) }];
    });
  });

const known = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source?.[name]]).filter(([, value]) => value));

const DETAILS = ['model', 'year', 'body', 'fuel', 'serviceEveryKm'];
// The history vouches for these, so the seller's stand over what the buyer has typed.
const IDENTITY = ['plate', 'make', 'chassisNumber'];

/** The fields of the buyer's vehicle. `own` is the one that they already have with its plate, if any. */
export function vehicleForBuyer(sold, own) {
  const { vehicle } = sold;
  const usualMonths = RESOURCES.vehicles.defaults.serviceEveryMonths;
  const hasOwnInterval = own && own.serviceEveryMonths !== usualMonths;
  const purchaseDate = purchaseDateOf(sold, own);
  // An older reading would count the seller's last kilometres as the buyer's.
  const atPurchase = readingsOf(sold).findLast((reading) => reading.date === purchaseDate);
  return {
    ...known(vehicle, [...DETAILS, 'use']),
    ...known(own, [...DETAILS, 'use']),
    ...known(vehicle, IDENTITY),
    serviceEveryMonths: (hasOwnInterval ? own : vehicle).serviceEveryMonths,
    ...(!vehicle.createdBy && { createdBy: null }),
    purchaseDate,
    purchaseOdometerKm: own?.purchaseOdometerKm ?? atPurchase?.odometerKm ?? null,
    createdAt: [vehicle.createdAt, own?.createdAt].filter(Boolean).sort()[0],
  };
}
