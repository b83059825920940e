// A view is `{ scale, x, y }`. Points count from the middle of the frame.
export const WHOLE = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

const within = (value, low, high) => Math.min(high, Math.max(low, value));

/** Scales `view` by `factor` and carries what lay under `from` to `to`, with the picture kept in its frame. */
export function moveView(view, { factor = 1, from = WHOLE, to = from }, frame, picture = frame) {
  const scale = within(view.scale * factor, 1, MAX_SCALE);
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height);
  const along = (axis, side) => {
    const slack = Math.max(0, (picture[side] * fit * scale - frame[side]) / 2);
    return within(to[axis] - ((from[axis] - view[axis]) * scale) / view.scale, -slack, slack);
  };
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}
