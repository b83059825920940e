// Finds how the lines of print lie in a picture from evenLight.js, without reading them.
import { free } from '../../free.js';
import { INK } from './evenLight.js';

// A blot is a letter, or a few that run together, if its size in pixels is within these.
const [SMALLEST, THICKEST, LONGEST] = [7, 110, 300];
// What is thinner, whichever way it lies, is a piece of a rule or of a pattern.
const THINNEST = 1.5;
const MAX_BLOTS = 8000;
const FEWEST_BLOTS = 8;
const MAX_POINTS = 30_000;
const DEGREE = Math.PI / 180;

/** The standard deviation of the points across their longest direction. */
function thicknessOf(points) {
  const mean = (of) => points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const middle = [0, 1].map((axis) => mean((point) => point[axis]));
  const moment = (a, b) => mean((point) => (point[a] - middle[a]) * (point[b] - middle[b]));
  const [xx, yy, xy] = [moment(0, 0), moment(1, 1), moment(0, 1)];
  return Math.sqrt((xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy));
}

/** Each run of touching ink that may be print, as a few of its points. */
function findBlots({ pixels, width, height }) {
  const seen = new Uint8Array(pixels.length);
  const spread = new Int32Array(pixels.length);
  const steps = [1, -1, width, -width];
  const blots = [];
  for (let start = 0; start < pixels.length && blots.length < MAX_BLOTS; start += 1) {
    if (pixels[start] >= INK || seen[start]) continue;
    let [count, left, right, top, bottom] = [1, width, 0, height, 0];
    [spread[0], seen[start]] = [start, 1];
    for (let next = 0; next < count; next += 1) {
      const at = spread[next];
      left = Math.min(left, at % width);
      right = Math.max(right, at % width);
      top = Math.min(top, Math.floor(at / width));
      bottom = Math.max(bottom, Math.floor(at / width));
      for (const step of steps) {
        if (!(pixels[at + step] < INK) || seen[at + step]) continue;
        seen[at + step] = 1;
        spread[count++] = at + step;
      }
    }
    const [short, long] = [right - left, bottom - top].sort((a, b) => a - b);
    if (long < SMALLEST || long > LONGEST || short > THICKEST || short < long / 10) continue;
    const every = Math.ceil(count / 40);
    const points = [];
    for (let next = 0; next < count; next += every) {
      points.push([
        (spread[next] % width) - width / 2,
        Math.floor(spread[next] / width) - height / 2,
      ]);
    }
    if (thicknessOf(points) > THINNEST) blots.push(points);
  }
  free(seen);
  free(spread);
  return blots;
}

/**
 * A slant is `{ angle, fan }`: the lines' direction, and how they spread towards the side of the page
 * that was nearer to the camera. These go between the picture and the straight page, from the middle.
 */
export function straightening({ angle, fan }) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    along: (x, y) => x * cos + y * sin,
    across: (x, y) => (y * cos - x * sin) / (1 + fan * (x * cos + y * sin)),
    pictureX: (u, v) => u * cos - v * (1 + fan * u) * sin,
    pictureY: (u, v) => u * sin + v * (1 + fan * u) * cos,
  };
}

/** Seen along the lines, ink heaps up in rows with clear gaps between them. */
function sharpness(points, slant) {
  const { across } = straightening(slant);
  const rows = new Int32Array(2000);
  for (const point of points) rows[Math.floor(across(point[0], point[1]) / 3) + 1000] += 1;
  let sum = 0;
  for (let row = 2; row < rows.length; row += 1) sum += (rows[row] - rows[row - 2]) ** 2;
  return sum;
}

const around = (middle, step, count) =>
  Array.from({ length: 2 * count + 1 }, (_, at) => middle + (at - count) * step);

function findSlant(points) {
  const best = (angles, fans) =>
    angles
      .flatMap((angle) => fans.map((fan) => ({ angle, fan })))
      .map((slant) => ({ ...slant, score: sharpness(points, slant) }))
      .reduce((a, b) => (b.score > a.score ? b : a));
  const rough = best(around(45 * DEGREE, DEGREE, 90), [0]);
  const near = best(around(rough.angle, DEGREE / 2, 5), around(0, 2e-5, 6));
  return best(around(near.angle, DEGREE / 10, 3), around(near.fan, 5e-6, 3));
}

const sorted = (numbers) => Float32Array.from(numbers).sort();

/** `{ slant, letterHeight, rows, left, right, top, bottom }` on the straight page, or null with no print. */
export function findLines(page) {
  const blots = findBlots(page);
  if (blots.length < FEWEST_BLOTS) return null;
  const all = blots.flat();
  const every = Math.ceil(all.length / MAX_POINTS);
  const slant = findSlant(all.filter((_, at) => at % every === 0));
  const { along, across } = straightening(slant);
  const spans = blots.map((points) => sorted(points.map(([x, y]) => across(x, y))));
  const heights = sorted(spans.map((span) => span.at(-1) - span[0]));
  const columns = sorted(all.map(([x, y]) => along(x, y)));
  const rows = sorted(spans.map((span) => (span[0] + span.at(-1)) / 2));
  const letterHeight = Math.max(SMALLEST, heights[Math.floor(heights.length * 0.7)]);
  const margin = 2 * letterHeight;
  return {
    slant,
    letterHeight,
    rows,
    left: columns[0] - margin,
    right: columns.at(-1) + margin,
    top: rows[0] - margin,
    bottom: rows.at(-1) + margin,
  };
}
