/** Upper case with no spaces or punctuation. Also what a search by plate compares. */
export const normalisePlate = (text) =>
  String(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

/** Accepts forms that it does not know: public bodies and personalised plates have many. */
export function readPlate(typed) {
  const value = normalisePlate(typed);
  if (value.length < 2) return { problem: 'plate_required' };
  return value.length > 12 ? { problem: 'plate_too_long' } : { value };
}

/** `T123ABC` as it is painted: `T 123 ABC`. */
export const formatPlate = (plate) => plate.match(/[A-Z]+|\d+/g)?.join(' ') ?? plate;
