// A fleet sheet's columns, for the import and the export alike.
import { PAPER_PRESETS } from '../../../../../domain/records/paperPresets.js';
import { FUELS, VEHICLE_USES } from '../../../../../domain/records/resources/vehicles.js';
import { BODIES } from '../../../../../domain/vehicleBody.js';

export const DETAILS = ['make', 'model', 'year', 'fuel', 'use', 'body', 'chassisNumber'];

/** The details that are one of a few `values`, whose labels are the texts under `labels`. */
export const CHOICES = {
  fuel: { values: FUELS, labels: 'fuel' },
  use: { values: VEHICLE_USES, labels: 'vehicles.uses' },
  body: { values: BODIES, labels: 'vehicles.bodies' },
};

const paper = (preset) => ({ type: PAPER_PRESETS[preset].type, preset });

/** Each of these columns holds an expiry date, and is named as `kindOf` names its paper. */
export const PAPERS = {
  insurance: { type: 'insurance', preset: null },
  inspection: paper('inspection_sticker'),
  latra_licence: paper('latra_licence'),
  zanzibar_road_licence: paper('zanzibar_road_licence'),
  fire_extinguisher: paper('fire_extinguisher'),
  comesa_card: paper('comesa_card'),
};

/** The field of an assignment that each column holds. */
export const DRIVER = {
  driverName: 'name',
  driverPhone: 'phone',
  licenceExpiryDate: 'licenceExpiryDate',
  driverSince: 'since',
};

export const DATES = [...Object.keys(PAPERS), 'licenceExpiryDate', 'driverSince'];
