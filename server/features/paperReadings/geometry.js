// Points are [x, y], and boxes { x, y, width, height }, in fractions of a page from its top left.

const QUARTER_TURNS = {
  0: ([x, y]) => [x, y],
  90: ([x, y]) => [1 - y, x],
  180: ([x, y]) => [1 - x, 1 - y],
  270: ([x, y]) => [y, 1 - x],
};

/** Where a point goes when its page is turned clockwise by so many degrees. */
export const quarterTurn = (degrees) => QUARTER_TURNS[degrees];

const onPage = (fraction) => Math.min(1, Math.max(0, fraction));
const rounded = (fraction) => Math.round(fraction * 1e4) / 1e4;

export function boxAround(points) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => onPage(point[axis])));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - x, Math.max(...ys) - y].map(rounded);
  return { x: rounded(x), y: rounded(y), width, height };
}

export const cornersOf = ({ x, y, width, height }) => [
  [x, y],
  [x + width, y],
  [x, y + height],
  [x + width, y + height],
];
