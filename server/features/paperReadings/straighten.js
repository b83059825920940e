import { INK, straightening } from './findLines.js';

// OCR reads best at about this many pixels to a letter's height, and its time grows with the page.
const LETTER_HEIGHT = 22;
const MAX_PIXELS = 5_000_000;
const SHORTEST_RULE = 4 * LETTER_HEIGHT;

/** Whitens the rules of tables, which OCR takes for letters or lets hide the words beside them. */
function eraseRules({ pixels, width, height }) {
  const before = pixels.slice();
  function erase(first, step, length) {
    for (let at = 0, run = 0; at <= length; at += 1) {
      if (at < length && before[first + at * step] < INK + 30) run += 1;
      else {
        for (let back = run >= SHORTEST_RULE ? run : 0; back > 0; back -= 1) {
          pixels[first + (at - back) * step] = 255;
        }
        run = 0;
      }
    }
  }
  for (let y = 0; y < height; y += 1) erase(y * width, 1, width);
  for (let x = 0; x < width; x += 1) erase(x, width, height);
}

function shadeAt({ pixels, width, height }, x, y) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return 255;
  const at = Math.floor(y) * width + Math.floor(x);
  const right = x - Math.floor(x);
  const upper = pixels[at] + (pixels[at + 1] - pixels[at]) * right;
  const lower = pixels[at + width] + (pixels[at + width + 1] - pixels[at + width]) * right;
  return upper + (lower - upper) * (y - Math.floor(y));
}

/**
 * The printed part of a picture with its `lines` level, though perhaps upside down. `toShown` takes a
 * point of it back to the picture, and `middleRow` has as many letters above it as below.
 */
export function straighten(picture, { slant, letterHeight, rows, left, right, top, bottom }) {
  const [across, down] = [right - left, bottom - top];
  const scale = Math.min(LETTER_HEIGHT / letterHeight, Math.sqrt(MAX_PIXELS / (across * down)));
  const [width, height] = [Math.ceil(across * scale), Math.ceil(down * scale)];
  const { pictureX, pictureY } = straightening(slant);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const u = left + x / scale;
      const v = top + y / scale;
      const sourceX = pictureX(u, v) + picture.width / 2;
      pixels[y * width + x] = shadeAt(picture, sourceX, pictureY(u, v) + picture.height / 2);
    }
  }
  eraseRules({ pixels, width, height });

  const size = { width: picture.width, height: picture.height };
  function toShown([x, y]) {
    const [u, v] = [left + x * across, top + y * down];
    return [pictureX(u, v) / size.width + 0.5, pictureY(u, v) / size.height + 0.5];
  }
  const middleRow = (rows[Math.floor(rows.length / 2)] - top) * scale;
  return { pixels, width, height, toShown, middleRow };
}
