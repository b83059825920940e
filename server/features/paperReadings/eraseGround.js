import { INK } from './evenLight.js';

const CELL = 40;
// A cell is busy with this share of ink, and a picture has a patterned ground with this share of busy edge.
const [BUSY_INK, BUSY_EDGE] = [0.04, 0.6];
const FEWEST_CELLS_OF_PRINT = 20;

/**
 * Whitens a patterned cloth or floor around the paper, which would pass for print. It is whatever is
 * busy all the way from the picture's edge: the paper's blank margin ends it.
 */
export function eraseGround({ pixels, width, height }) {
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const cellAt = (at) => Math.floor(at / width / CELL) * columns + Math.floor((at % width) / CELL);
  const ink = new Int32Array(columns * rows);
  for (let at = 0; at < pixels.length; at += 1) if (pixels[at] < INK) ink[cellAt(at)] += 1;
  const isBusy = (cell) => ink[cell] > BUSY_INK * CELL ** 2;

  const cells = [...ink.keys()];
  const edge = cells.filter(
    (cell) => cell < columns || cell >= ink.length - columns || (cell + 1) % columns < 2,
  );
  if (edge.filter(isBusy).length < BUSY_EDGE * edge.length) return;
  const ground = new Set(edge);
  for (const cell of ground) {
    if (isBusy(cell)) for (const step of [1, -1, columns, -columns]) ground.add(cell + step);
  }
  // A close-up of dense print is busy to its edges too.
  const print = cells.filter((cell) => isBusy(cell) && !ground.has(cell));
  if (print.length < FEWEST_CELLS_OF_PRINT) return;
  for (let at = 0; at < pixels.length; at += 1) if (ground.has(cellAt(at))) pixels[at] = 255;
}
