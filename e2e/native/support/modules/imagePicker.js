import { askPermission, device, writeToCache } from '../device';

async function pick() {
  if (device.picks.length === 0) return { canceled: true, assets: null };
  const { name, type, bytes } = device.picks.shift();
  const { width, height } = (await globalThis.outside.sharp(bytes).metadata()).autoOrient;
  const uri = writeToCache(name, bytes);
  const file = { uri, fileName: name, mimeType: type, fileSize: bytes.length };
  return { canceled: false, assets: [{ ...file, type: 'image', width, height }] };
}

export async function launchCameraAsync() {
  if (!device.permissions.camera) throw new Error('Missing camera permission');
  return pick();
}

export const launchImageLibraryAsync = pick;
export const getPendingResultAsync = async () => null;
export const getCameraPermissionsAsync = askPermission('camera');
export const requestCameraPermissionsAsync = askPermission('camera');
export const requestMediaLibraryPermissionsAsync = askPermission('photos');
export const UIImagePickerPreferredAssetRepresentationMode = {
  Automatic: 'automatic',
  Compatible: 'compatible',
  Current: 'current',
};
