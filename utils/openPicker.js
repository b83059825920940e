// Once Android has made the app's window anew, behind the camera or for a change of font size, the
// camera and the gallery stay shut until the app is loaded again (expo/expo#50386).
import { reloadAppAsync } from 'expo';
import { ApiError } from './ApiError.js';

const openPickers = new Set();

export const isStuck = (error) => /unregistered ActivityResultLauncher/.test(error.message);

/** The answer of the picker that `launch` opens. A picker that is stuck loads the app again. */
export async function openPicker(launch) {
  const picking = launch();
  openPickers.add(picking);
  try {
    return await picking;
  } catch (error) {
    if (!isStuck(error)) throw error;
    await reloadAppAsync();
    throw new ApiError({ reason: 'picker_stuck' });
  } finally {
    openPickers.delete(picking);
  }
}

/**
 * For a new window. A picker that the last one left open never answers, and makes all later ones
 * answer "cancelled". Resolves to whether the app is being loaded again to free them.
 */
export async function reloadIfPickerLeftOpen() {
  if (openPickers.size === 0) return false;
  openPickers.clear();
  await reloadAppAsync();
  return true;
}
