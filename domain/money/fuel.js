// How far a vehicle goes on a litre. For CNG, read kilograms wherever this says litres.
import { groupBy } from '../groupBy.js';
import { distanceTravelled } from '../records/odometer.js';
import { inEntryOrder } from './ledger.js';

// Nobody knows how much was in the tank at either end, which matters less the longer the way.
const ESTIMATE_NEEDS = { km: 1000, fills: 5 };
// Traffic and load move a short stretch by a fifth; and "usual" needs some history.
const FAR_WORSE = { share: 0.75, km: 100, earlierStretches: 2 };

export const unitOf = (vehicle, fill) =>
  fill?.fuelUnit ?? (vehicle.fuel === 'cng' ? 'kg' : 'litre');

export const litresOf = ({ litres, amountTzs, pricePerLitreTzs }) =>
  litres ?? (pricePerLitreTzs ? amountTzs / pricePerLitreTzs : null);

const priceOf = ({ litres, amountTzs, pricePerLitreTzs }) =>
  litres ? Math.round(amountTzs / litres) : pricePerLitreTzs;

const fuelEntries = ({ expenses = [] }) =>
  expenses.filter(({ kind }) => kind === 'fuel').sort(inEntryOrder);

/** The unit of the latest fill of a vehicle that takes two fuels; else the vehicle's own. */
export const usualUnit = (vehicleRecord) =>
  unitOf(vehicleRecord.vehicle, fuelEntries(vehicleRecord).at(-1));

/** The price last paid for one `unit`, or null. */
export function lastPrice(vehicleRecord, unit) {
  const isPriced = (fill) => unitOf(vehicleRecord.vehicle, fill) === unit && priceOf(fill);
  const last = fuelEntries(vehicleRecord).findLast(isPriced);
  return last ? priceOf(last) : null;
}

/** Within one day the readings tell the order, whichever receipt was typed first. */
function byReading(fills) {
  const read = fills.filter(({ km }) => km !== null).sort((a, b) => a.km - b.km);
  let next = 0;
  return fills.map((fill) => (fill.km === null ? fill : read[next++]));
}

/** Oldest first, each with its `unit`, and with `km` as the distance travelled. */
function fillsOf(vehicleRecord) {
  const travelledAt = distanceTravelled(vehicleRecord.odometerReadings);
  const fills = fuelEntries(vehicleRecord).map((fill) => ({
    ...fill,
    unit: unitOf(vehicleRecord.vehicle, fill),
    km: fill.odometerKm === null ? null : travelledAt(fill),
  }));
  return [...groupBy(fills, ({ date }) => date).values()].flatMap(byReading);
}

/**
 * `{ from, to, km, litres, fills }` between each two neighbouring fills that `isEnd` accepts. `burnt`
 * picks the fills whose fuel was used on the way. A stretch that cannot be trusted is left out.
 */
function stretchesOf(fills, { unit, isEnd, burnt }) {
  const ends = fills.flatMap((fill, index) => (fill.km !== null && isEnd(fill) ? [index] : []));
  const spans = ends.slice(1).map((end, index) => fills.slice(ends[index], end + 1));
  const kmOf = (span) => span.at(-1).km - span[0].km;
  // Either reading of a backward step may be the mistyped one, which spoils its other stretch too.
  const isNearTypo = (index) =>
    spans.slice(Math.max(0, index - 1), index + 2).some((span) => kmOf(span) < 0);
  const isWhole = (span) =>
    span.every((fill, index) => fill.unit === unit && !(index > 0 && fill.missedFill)) &&
    burnt(span).every(litresOf);
  return spans
    .filter((span, index) => isWhole(span) && !isNearTypo(index))
    .map((span) => ({
      from: span[0].date,
      to: span.at(-1).date,
      km: kmOf(span),
      litres: burnt(span).reduce((sum, fill) => sum + litresOf(fill), 0),
      fills: span.length - 1,
    }));
}

const measuredStretches = (fills, unit) =>
  stretchesOf(fills, { unit, isEnd: ({ fullTank }) => fullTank, burnt: (span) => span.slice(1) });

/** People who buy by the shilling buy when the tank is low, so each fill is burnt after it is bought. */
function estimatedStretches(fills, unit, vehicleRecord) {
  const travelledAt = distanceTravelled(vehicleRecord.odometerReadings);
  const kmOn = new Map(vehicleRecord.odometerReadings.map((one) => [one.date, travelledAt(one)]));
  for (const { date, km } of fills) if (km !== null) kmOn.delete(date);
  const priceIn = (fill) => (fill?.unit === unit && priceOf(fill)) || null;
  let price = priceIn(fills.find(priceIn));
  const filledIn = fills.map((fill) => {
    price = priceIn(fill) ?? price;
    return { ...fill, pricePerLitreTzs: price, km: fill.km ?? kmOn.get(fill.date) ?? null };
  });
  return stretchesOf(filledIn, { unit, isEnd: () => true, burnt: (span) => span.slice(0, -1) });
}

const total = (stretches, name) => stretches.reduce((sum, one) => sum + one[name], 0);

/** Distance over litres, to two decimals; a mean of figures would let a short stretch weigh as a long one. */
const figureOf = (stretches) =>
  total(stretches, 'km') > 0
    ? Math.round((100 * total(stretches, 'km')) / total(stretches, 'litres')) / 100
    : null;

const reaches = ({ km, fills }) => km >= ESTIMATE_NEEDS.km && fills + 1 >= ESTIMATE_NEEDS.fills;
const isEnough = (stretches) =>
  reaches({ km: total(stretches, 'km'), fills: total(stretches, 'fills') });

/** Where the shortest last part that gives an estimate begins. */
function startOfLastEstimate(stretches) {
  const part = { km: 0, fills: 0 };
  return stretches.findLastIndex(({ km, fills }) => {
    part.km += km;
    part.fills += fills;
    return reaches(part);
  });
}

function farWorse(stretches, isEstimate) {
  const start = isEstimate ? startOfLastEstimate(stretches) : stretches.length - 1;
  const [earlier, last] = [stretches.slice(0, start), stretches.slice(start)];
  const hasUsual = isEstimate ? isEnough(earlier) : earlier.length >= FAR_WORSE.earlierStretches;
  if (!hasUsual || total(last, 'km') < FAR_WORSE.km) return null;
  const [kmPerLitre, usual] = [figureOf(last), figureOf(earlier)];
  if (kmPerLitre >= usual * FAR_WORSE.share) return null;
  return { from: last[0].from, to: last.at(-1).to, kmPerLitre, usual };
}

/**
 * `{ kmPerLitre, unit, isEstimate, worse }` over the stretches that end in a period, or null. It is
 * measured from full tank to full tank where it can be. `worse` is null, or the last stretch as
 * `{ from, to, kmPerLitre, usual }` when it is far below the earlier ones.
 */
export function economyOf(vehicleRecord, { from, to } = {}) {
  const fills = fillsOf(vehicleRecord);
  const unit = usualUnit(vehicleRecord);
  const isInPeriod = (stretch) => (!from || stretch.to >= from) && (!to || stretch.to <= to);
  const measured = measuredStretches(fills, unit).filter(isInPeriod);
  const isEstimate = figureOf(measured) === null;
  const stretches = isEstimate
    ? estimatedStretches(fills, unit, vehicleRecord).filter(isInPeriod)
    : measured;
  if (isEstimate && !isEnough(stretches)) return null;
  return {
    kmPerLitre: figureOf(stretches),
    unit,
    isEstimate,
    worse: farWorse(stretches, isEstimate),
  };
}
