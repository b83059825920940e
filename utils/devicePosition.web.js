import { ApiError } from './ApiError.js';

// A browser asks by itself, at the first reading.
export const askForLocation = async () => true;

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
