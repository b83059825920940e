import { ApiError } from './ApiError.js';
import { askForLocation, readDevicePosition } from './devicePosition';

const TIMEOUT_MS = 12_000;
const PRECISE_WITHIN_M = 200;

/**
 * A fresh `{ lat, lng }`, asking for permission if need be. Rejects with the reason
 * `location_denied`, `location_timeout` or `location_unavailable`. `precise` turns on GPS, and
 * rejects a rough reading, which phones let their users choose, with `location_approximate`.
 * A reading that repeats by itself is `quiet`: it opens none of the phone's dialogs.
 */
export async function currentPosition({
  timeoutMs = TIMEOUT_MS,
  precise = true,
  quiet = false,
} = {}) {
  let timer;
  try {
    if (!(await askForLocation({ quiet }))) throw new ApiError({ reason: 'location_denied' });
    const tooLate = new Promise((_, reject) => {
      timer = setTimeout(() => reject(new ApiError({ reason: 'location_timeout' })), timeoutMs);
    });
    const { latitude, longitude, accuracy } = await Promise.race([
      readDevicePosition({ precise, quiet }),
      tooLate,
    ]);
    if (precise && accuracy > PRECISE_WITHIN_M)
      throw new ApiError({ reason: 'location_approximate' });
    return { lat: latitude, lng: longitude };
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError({ reason: 'location_unavailable' });
  } finally {
    clearTimeout(timer);
  }
}
