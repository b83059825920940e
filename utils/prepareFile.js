import { MAX_IMAGE_PIXELS, PDF, sizeWithin, typeOfContent } from '../domain/fileContent.js';
import { MAX_FILE_BYTES } from '../domain/files.js';
import { ApiError } from './ApiError.js';

const TARGET_BYTES = 500_000;
// The first is an A4 sheet at 210 dots an inch. A grainy photo takes the later ones.
const JPEG_STEPS = [
  { pixels: 4_300_000, quality: 0.7 },
  { pixels: 4_300_000, quality: 0.5 },
  { pixels: 3_000_000, quality: 0.5 },
  { pixels: 2_000_000, quality: 0.45 },
  { pixels: 1_200_000, quality: 0.35 },
].map((step) => ({ ...step, type: 'image/jpeg', extension: 'jpg' }));
// A screenshot is sharper, and often smaller, as a PNG.
const PNG_STEP = { pixels: 4_300_000, quality: 1, type: 'image/png', extension: 'png' };
const UNREADABLE = {
  'image/heic': 'file_heic',
  'image/jpeg': 'image_damaged',
  'image/png': 'image_damaged',
};

const refusal = (reason) => new ApiError({ reason });

export function assertSaneDimensions({ width, height }) {
  if (width * height > MAX_IMAGE_PIXELS) throw refusal('image_too_large');
}

async function shrink(picture, name, type) {
  let photo;
  for (const step of type === 'image/png' ? [PNG_STEP, ...JPEG_STEPS] : JPEG_STEPS) {
    photo?.discard();
    const saved = await picture.save({ ...step, ...sizeWithin(picture, step.pixels) });
    photo = { ...saved, type: step.type, name: `${name.replace(/\.\w+$/, '')}.${step.extension}` };
    if (photo.size <= TARGET_BYTES) break;
  }
  const { discard, ...file } = photo;
  return file;
}

/**
 * A picked file as it will be kept: `{ uri, name, type, size }`. A photo is drawn anew, which turns
 * it upright and drops its location. `openPicture` gives `{ width, height, save, close }`.
 */
export async function prepareFile({ uri, name, size, head }, openPicture, { pdf = true } = {}) {
  const type = typeOfContent(head);
  if (type === PDF) {
    if (!pdf) throw refusal('photo_required');
    if (size > MAX_FILE_BYTES) throw refusal('file_too_large');
    return { uri, name, type, size };
  }
  const picture = await openPicture().catch((error) => {
    throw error instanceof ApiError ? error : refusal(UNREADABLE[type] ?? 'file_type');
  });
  try {
    return await shrink(picture, name, type);
  } finally {
    picture.close();
  }
}
