import { choice, date, id, kilometres, optional, plate, text, wholeNumber } from '../../fields.js';
import { usualSpelling } from '../../makes.js';
import { BODIES } from '../../vehicleBody.js';
import { defineResource } from './defineResource.js';

export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric', 'cng', 'petrol_cng'];
export const VEHICLE_USES = ['private', 'commercial'];
export const RESTORE_DAYS = 30;

/** Neither deleted nor sold. Takes a vehicle's entry or its row. */
export const isInUse = ({ deletedAt, soldOn }) => !deletedAt && !soldOn;

function check({ year, purchaseDate, purchaseOdometerKm }, today) {
  if (year > +today.slice(0, 4) + 1) return { year: 'year_range' };
  if (purchaseDate > today) return { purchaseDate: 'date_in_future' };
  return purchaseOdometerKm !== null && !purchaseDate ? { purchaseDate: 'required' } : null;
}

export const vehicles = defineResource({
  audience: 'drivers',
  tier: 'papers',
  // A manager names the owner for whom they add it.
  createOnly: { managedFor: id.optional() },
  fields: {
    plate,
    make: optional(text(40).transform(usualSpelling)),
    model: optional(text(40).transform(usualSpelling)),
    year: optional(wholeNumber(1900, 2100, 'year_range')),
    body: optional(choice(BODIES)),
    fuel: optional(choice(FUELS)),
    chassisNumber: optional(text(40).transform((number) => number.toUpperCase())),
    use: choice(VEHICLE_USES).optional(),
    serviceEveryMonths: wholeNumber(1, 60, 'months_range').optional(),
    serviceEveryKm: optional(kilometres.refine((km) => km >= 100, 'too_small')),
    // Its costs, and its cost per km, start here.
    purchaseDate: optional(date),
    purchaseOdometerKm: optional(kilometres),
  },
  // `handedOver`: a buyer has taken over the record of this sold vehicle.
  defaults: {
    use: 'private',
    serviceEveryMonths: 6,
    deletedAt: null,
    soldOn: null,
    handedOver: false,
  },
  check,
});
