import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { HEAD_BYTES, PDF } from '../domain/fileContent.js';
import { ApiError } from './ApiError.js';
import { isStuck, openPicker } from './openPicker.js';
import { assertSaneDimensions, prepareFile } from './prepareFile.js';

const PHOTOS = { mediaTypes: ['images'], quality: 1 };

const PICKERS = {
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new ApiError({ reason: 'camera_denied' });
    return launchCameraAsync(PHOTOS).catch((error) => {
      if (isStuck(error)) throw error;
      // Up to Android 9 the camera asks for storage as well.
      const isRefused = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
      throw new ApiError({ reason: isRefused ? 'camera_denied' : 'camera_unavailable' });
    });
  },
  // The system's photo picker needs no permission.
  gallery: (multiple) => launchImageLibraryAsync({ ...PHOTOS, allowsMultipleSelection: multiple }),
  pdf: (multiple) => getDocumentAsync({ type: PDF, multiple, copyToCacheDirectory: true }),
};

function readHead(file) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(HEAD_BYTES, file.size));
  } finally {
    handle.close();
  }
}

async function render(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function openPicture(asset) {
  assertSaneDimensions(asset);
  const upright = await render(ImageManipulator.manipulate(asset.uri));
  return {
    width: upright.width,
    height: upright.height,
    async save({ width, height, type, quality }) {
      const image = await render(ImageManipulator.manipulate(upright).resize({ width, height }));
      const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const { uri } = await image.saveAsync({ format, compress: quality });
      image.release();
      const file = new File(uri);
      return { uri, size: file.size, discard: () => file.delete() };
    },
    close: () => upright.release(),
  };
}

/** A file that was picked or shared, ready to keep. */
export async function readyFile(asset, options) {
  const file = new File(asset.uri);
  const name = asset.name ?? asset.fileName ?? 'photo';
  const picked = { uri: asset.uri, name, size: file.size, head: readHead(file) };
  const prepared = await prepareFile(picked, () => openPicture(asset), options);
  // The picker's full-size copy takes megabytes, and still says where the photo was taken.
  if (prepared.uri !== asset.uri) file.delete();
  return prepared;
}

/** What the user chooses from a source, for `readyFile`. The camera gives one file at most. */
export async function chooseFiles(source, { multiple = false } = {}) {
  const { canceled, assets } = await openPicker(() => PICKERS[source](multiple));
  return canceled ? [] : assets;
}

/** A file from the `camera`, the `gallery` or a `pdf` picker, ready to keep; null if cancelled. */
export async function pickFile(source, options) {
  const [asset] = await chooseFiles(source);
  return asset ? readyFile(asset, options) : null;
}

/** The photo that came back after Android had ended the app behind the camera. Often null. */
export async function takeInterruptedPhoto() {
  const asset = (await getPendingResultAsync())?.assets?.[0];
  return asset ? readyFile(asset) : null;
}
