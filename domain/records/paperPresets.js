export const DOCUMENT_TYPES = ['insurance', 'inspection', 'registration', 'licence', 'other'];

/** Tanzania's usual papers. `months` only suggests an expiry date; null means that it has none. */
export const PAPER_PRESETS = {
  insurance_third_party: { type: 'insurance', months: 12 },
  insurance_comprehensive: { type: 'insurance', months: 12 },
  registration_card: { type: 'registration', months: null },
  inspection_sticker: { type: 'inspection', months: 12 },
  driving_licence: { type: 'licence', months: 60 },
  latra_licence: { type: 'licence', months: 12 },
  zanzibar_road_licence: { type: 'licence', months: 12 },
  fire_extinguisher: { type: 'other', months: 12 },
  comesa_card: { type: 'other', months: 12 },
};

/** Personal papers stay with the owner when the vehicle is shared. One of an unknown kind may be. */
export function isPersonal({ type, preset, personal }) {
  if (preset === 'driving_licence') return true;
  return personal ?? (!preset && (type === 'licence' || type === 'other'));
}
