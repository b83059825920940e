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

const ROUTINE = ['service', 'oil_change'];

/** Whether this work restarts the wait for the next service. */
export const isRoutine = (kinds) =>
  kinds.length === 0 || kinds.some((kind) => ROUTINE.includes(kind));
