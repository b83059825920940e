/** The one catalogue of work, for service records and for garages' services. Texts: `work.<kind>`. */
export const WORK_KINDS = [
  'service',
  'oil_change',
  'brakes',
  'tyres',
  'puncture',
  'battery',
  'engine',
  'gearbox',
  'shock_absorbers',
  'electrics',
  'diagnosis',
  'air_conditioning',
  'bodywork',
  'car_wash',
  'repairs',
];

export const isRoutineKind = (kind) => kind === 'service' || kind === 'oil_change';
