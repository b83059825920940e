/**
 * Calls `follow` whenever a test moves the server's clock, before the work that comes due has
 * run: the app must read the new time when that work's events reach it.
 */
export function onClockMove(clock, follow) {
  const { set } = clock;
  clock.set = async (instant) => {
    const [result] = await Promise.all([set(instant), follow()]);
    return result;
  };
}
