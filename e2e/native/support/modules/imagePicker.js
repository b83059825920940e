import { askPermission, device, writeToCache } from '../device';

async function resultOf({ name, type, bytes }) {
  const { width, height } = (await globalThis.outside.sharp(bytes).metadata()).autoOrient;
  const uri = writeToCache(name, bytes, 'ImagePicker');
  const file = { uri, fileName: name, mimeType: type, fileSize: bytes.length };
  return { canceled: false, assets: [{ ...file, type: 'image', width, height }] };
}

// As launchContract in ImagePickerModule.kt.
async function pick() {
  const canceled = { canceled: true, assets: null };
  if (device.picker.isOpen) return canceled;
  if (!device.picker.isRegistered) {
    throw new Error(
      'Call to function has been rejected.\n→ Caused by: java.lang.IllegalStateException: Attempting to launch an unregistered ActivityResultLauncher',
    );
  }
  if (device.staysInPicker) {
    device.staysInPicker = false;
    device.picker.isOpen = true;
    return new Promise(() => {});
  }
  return device.picks.length > 0 ? resultOf(device.picks.shift()) : canceled;
}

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
