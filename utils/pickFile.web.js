import { HEAD_BYTES, PDF } from '../domain/fileContent.js';
import { assertSaneDimensions, prepareFile } from './prepareFile.js';

// Asked for these types, Safari converts a HEIC photo by itself.
const PHOTOS = 'image/jpeg,image/png';
const INPUTS = {
  camera: { accept: PHOTOS, capture: 'environment' },
  gallery: { accept: PHOTOS },
  pdf: { accept: PDF },
};

/** What the user chooses from a source, for `readyFile`. The camera gives one file at most. */
export function chooseFiles(source, { multiple = false } = {}) {
  const input = document.createElement('input');
  Object.entries({ type: 'file', hidden: '', ...INPUTS[source] }).forEach(([name, value]) =>
    input.setAttribute(name, value),
  );
  input.multiple = multiple && source !== 'camera';
  // Safari loses the answer of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  }).finally(() => input.remove());
}

async function openPicture(uri) {
  const image = new Image();
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  assertSaneDimensions(image);
  return {
    width: image.width,
    height: image.height,
    async save({ width, height, type, quality }) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d', { alpha: false });
      Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
      context.fillRect(0, 0, width, height);
      context.drawImage(image, 0, 0, width, height);
      const blob = await new Promise((resolve) => canvas.toBlob(resolve, type, quality));
      const saved = URL.createObjectURL(blob);
      return { uri: saved, size: blob.size, discard: () => URL.revokeObjectURL(saved) };
    },
    close: () => URL.revokeObjectURL(uri),
  };
}

/** A file that was picked, shared, dropped or pasted, ready to keep. */
export async function readyFile(file, options) {
  const head = new Uint8Array(await file.slice(0, HEAD_BYTES).arrayBuffer());
  const uri = URL.createObjectURL(file);
  const picked = { uri, name: file.name, size: file.size, head };
  return prepareFile(picked, () => openPicture(uri), options);
}

/** A file from the `camera`, the `gallery` or a `pdf` picker, ready to keep; null if cancelled. */
export async function pickFile(source, options) {
  const [file] = await chooseFiles(source);
  return file ? readyFile(file, options) : null;
}

/** A browser hands a photo to the page that asked for it, or to nobody. */
export const takeInterruptedPhoto = async () => null;
