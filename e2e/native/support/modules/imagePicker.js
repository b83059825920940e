import { askPermission, device, writeToCache } from '../device';

async function resultOf({ name, type, bytes }) {
  const { width, height } = (await globalThis.outside.sharp(bytes).metadata()).autoOrient;
  const uri = writeToCache(name, bytes, 'ImagePicker');
  const file = { uri, fileName: name, mimeType: type, fileSize: bytes.length };
  return { canceled: false, assets: [{ ...file, type: 'image', width, height }] };
}

const pick = async () =>
  device.picks.length > 0 ? resultOf(device.picks.shift()) : { canceled: true, assets: null };

export async function launchCameraAsync() {
  if (!device.permissions.camera) throw new Error('Missing camera permission');
  return pick();
}

export async function getPendingResultAsync() {
  const photo = device.interruptedPick;
  device.interruptedPick = null;
  return photo && resultOf(photo);
}

export const launchImageLibraryAsync = pick;
export const getCameraPermissionsAsync = askPermission('camera');
export const requestCameraPermissionsAsync = askPermission('camera');
export const requestMediaLibraryPermissionsAsync = askPermission('photos');
export const UIImagePickerPreferredAssetRepresentationMode = {
  Automatic: 'automatic',
  Compatible: 'compatible',
  Current: 'current',
};
