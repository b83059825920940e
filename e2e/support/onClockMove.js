/**
 * Calls `follow` whenever a test moves the server's clock: at once, so that the app reads the new
 * time in the events that due work sends, and again when that work is done.
 */
export function onClockMove(clock, follow) {
  for (const method of ['set', 'advance']) {
    const move = clock[method].bind(clock);
    clock[method] = async (...args) => {
      const [result] = await Promise.all([move(...args), follow()]);
      await follow();
      return result;
    };
  }
}
