import { free } from '../../free.js';
import { straightening } from './findLines.js';

// OCR reads best at about this many pixels to a letter's height, and its time grows with the page.
const LETTER_HEIGHT = 22;
const MAX_PIXELS = 5_000_000;
// A rule is a long, thin ridge: darker than what lies this far to both of its sides, but for short gaps.
const [RULE_SIDE, RULE_DEPTH, RULE_GAP] = [5, 10, 2];
const SHORTEST_RULE = 4 * LETTER_HEIGHT;

/** Whitens the rules of tables, which OCR takes for letters or lets hide the words beside them. */
function eraseRules({ pixels, width, height }) {
  const before = pixels.slice();
  function eraseAlong(first, step, length, aside) {
    const isRidge = (at) =>
      Math.min(before[at - aside], before[at], before[at + aside]) + RULE_DEPTH <
      Math.min(before[at - RULE_SIDE * aside], before[at + RULE_SIDE * aside]);
    for (let next = 0, start = 0, last = -Infinity; next <= length + RULE_GAP; next += 1) {
      if (next < length && isRidge(first + next * step)) {
        if (next - last > RULE_GAP + 1) start = next;
        last = next;
      } else if (next - last === RULE_GAP + 1 && last - start >= SHORTEST_RULE) {
        for (let on = start; on <= last; on += 1) {
          for (let off = -2; off <= 2; off += 1) pixels[first + on * step + off * aside] = 255;
        }
      }
    }
  }
  for (let y = RULE_SIDE; y < height - RULE_SIDE; y += 1) eraseAlong(y * width, 1, width, width);
  for (let x = RULE_SIDE; x < width - RULE_SIDE; x += 1) eraseAlong(x, width, height, 1);
  free(before);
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
