export const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** A position on a sphere of radius 1, where a database can compare distances with no trigonometry. */
export function unitVector({ lat, lng }) {
  const [north, east] = [toRadians(lat), toRadians(lng)];
  const ring = Math.cos(north);
  return { x: ring * Math.cos(east), y: ring * Math.sin(east), z: Math.sin(north) };
}

export const kmOfChord = (chord) => 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
export const chordOfKm = (km) => 2 * Math.sin(Math.min(Math.PI, km / EARTH_RADIUS_KM) / 2);

/** The straight-line distance over the ground between two `{ lat, lng }`. */
export function distanceKm(from, to) {
  const [a, b] = [unitVector(from), unitVector(to)];
  return kmOfChord(Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z));
}

/** `350 m`, `4.2 km`, `128 km` */
export function formatDistance(km) {
  if (km < 0.975) return `${Math.max(50, Math.round(km * 20) * 50)} m`;
  return `${km < 9.95 ? km.toFixed(1) : Math.round(km)} km`;
}

export const roundPosition = ({ lat, lng }, decimals) => ({
  lat: Number(lat.toFixed(decimals)),
  lng: Number(lng.toFixed(decimals)),
});
