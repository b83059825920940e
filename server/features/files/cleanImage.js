import { MAX_IMAGE_PIXELS, sizeWithin } from '../../../domain/fileContent.js';
import { MAX_FILE_BYTES } from '../../../domain/files.js';
import { Refusal } from '../../../domain/refusal.js';

// Turning a picture holds all of it in memory.
const MAX_REDRAWN_PIXELS = 16_000_000;
// Cameras write small faults that every viewer accepts; a cut or garbled file is an error.
const READING = { failOn: 'error', limitInputPixels: false };

/** The tag that points to EXIF's location block, in either byte order, and its name in XMP. */
const hasLocation = ({ exif, xmp }) =>
  exif?.includes('88250004', 0, 'hex') ||
  exif?.includes('25880400', 0, 'hex') ||
  xmp?.includes('GPS');

async function clean(bytes) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(bytes, READING);
  const facts = await image.metadata();
  if (facts.width * facts.height > MAX_IMAGE_PIXELS) throw new Refusal(413, 'image_too_large');
  if (!hasLocation(facts) && (facts.orientation ?? 1) === 1) {
    // Only reading every row finds a file that was cut short.
    await image.resize(64, 64, { fit: 'fill', fastShrinkOnLoad: false }).raw().toBuffer();
    return bytes;
  }
  const upright = image.autoOrient().resize(sizeWithin(facts.autoOrient, MAX_REDRAWN_PIXELS));
  return upright.toFormat(facts.format, facts.format === 'jpeg' ? { quality: 85 } : {}).toBuffer();
}

/** A JPEG or PNG as it came, or drawn anew if it lay on its side or told where it was taken. */
export async function cleanImage(bytes) {
  const cleaned = await clean(bytes).catch((error) => {
    throw error instanceof Refusal ? error : new Refusal(415, 'image_damaged');
  });
  if (cleaned.length > MAX_FILE_BYTES) throw new Refusal(413, 'file_too_large');
  return cleaned;
}
