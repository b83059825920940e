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

const ONE_PER_VEHICLE = ['insurance', 'inspection', 'registration'];
const PRESETS_ONE_AT_A_TIME = ['latra_licence', 'zanzibar_road_licence', 'comesa_card'];

/** The types that are one kind of paper, whatever their preset or title. */
export const isOnePerVehicle = ({ type }) => ONE_PER_VEHICLE.includes(type);

/** Of the other kinds a vehicle can need several at once: two drivers' licences, two extinguishers. */
export const isOneAtATime = (paper) =>
  isOnePerVehicle(paper) || PRESETS_ONE_AT_A_TIME.includes(paper.preset);

/** Papers of one kind can renew each other: third party cover can follow comprehensive. */
export const kindOf = ({ type, preset, title }) =>
  isOnePerVehicle({ type }) ? type : (preset ?? `${type}/${title?.trim().toLowerCase() ?? ''}`);

export const neverExpires = ({ type }) => type === 'registration';

/** One of no known kind, such as a sale agreement, may have no date to give. */
export const shouldExpire = (paper) =>
  !neverExpires(paper) && (paper.type !== 'other' || Boolean(paper.preset));
