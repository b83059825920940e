import { ApiError } from './ApiError.js';

/** Waits for the answer to the browser's question, if it has one to ask. */
export async function askForLocation({ quiet }) {
  const permission = await navigator.permissions?.query({ name: 'geolocation' });
  if (quiet || permission?.state !== 'prompt') return true;
  // Only a reading brings up the question, and its `timeout` starts with the answer.
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 0, maximumAge: Infinity },
    ),
  );
}

export const readDevicePosition = ({ precise }) =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords),
      (error) =>
        reject(
          error.code === error.PERMISSION_DENIED
            ? new ApiError({ reason: 'location_denied' })
            : error,
        ),
      { enableHighAccuracy: precise, maximumAge: 0 },
    ),
  );
