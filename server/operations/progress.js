export const silently = () => () => {};

/**
 * `progress(label, total)` begins a step, and gives `advance(amount)`. A terminal gets one line that
 * is rewritten; a log gets a line every few seconds.
 */
export const progressOn = (stream) => (label, total) => {
  const everyMs = stream.isTTY ? 200 : 5000;
  let done = 0;
  let shownAt;

  function show() {
    shownAt = performance.now();
    const line = total ? `${label}: ${Math.floor((100 * done) / total)}%` : `${label}…`;
    stream.write(stream.isTTY && done > 0 ? `\x1b[A\x1b[2K${line}\n` : `${line}\n`);
  }

  show();
  return (amount = 1) => {
    if (done === total || amount === 0) return;
    done = Math.min(total, done + amount);
    if (done === total || performance.now() - shownAt > everyMs) show();
  };
};
