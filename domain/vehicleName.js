import { formatPlate } from './plate.js';

/** "Toyota Vitz", or as much of it as is known: a vehicle needs only its plate. */
export const makeAndModel = ({ make, model }) => [make, model].filter(Boolean).join(' ');

/** What to call a vehicle, or the copy of one that a job holds. With no make or model, its plate. */
export const vehicleName = (vehicle) => makeAndModel(vehicle) || formatPlate(vehicle.plate ?? '');

/** "T 123 ABC · Toyota Vitz" */
export const vehicleLine = (vehicle) =>
  [formatPlate(vehicle.plate), makeAndModel(vehicle)].filter(Boolean).join(' · ');
