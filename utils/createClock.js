// The true time, as the device's clock plus an offset learnt from the server: see docs/device-data.md.
import { DAY, MINUTE, SECOND, SERVER_TIME_HEADER } from '../domain/time.js';

const KEY = 'clock';
/** A clock that is out by less than this is right, and a smaller step is no jump. */
const SLACK = 3 * MINUTE;
const SLOWEST_ANSWER = 30 * SECOND;
const SAVE_EVERY = 10 * MINUTE;

/** The offset after the device's clock has moved by `jump` more than the time seen to pass. */
function offsetAfter(jump, offset) {
  // Forward is sleep, or a closed app, unless it goes far enough to have mended a slow clock.
  if (jump > -SLACK) return offset > 0 && jump > Math.max(SLACK, offset - SLACK) ? 0 : offset;
  // Back is a mending, unless it leaves the clock far ahead: a right hour in the wrong year.
  return offset - jump < -30 * DAY ? offset - jump : 0;
}

/**
 * `deviceMillis` can be set by anyone. `steadyMillis` cannot, but it starts anew with each run and
 * stands still while a phone sleeps, so it gives only the least time that has passed.
 */
export function createClock({ deviceMillis, steadyMillis, storage, onChange }) {
  // `earliest` is the server's last time plus the time seen to pass; null until the server is heard.
  let state = { offset: 0, earliest: null, deviceAt: deviceMillis() };
  let steadyAt = steadyMillis();
  let saved = state;

  function keep(next) {
    // The time is read while drawing, when nothing may be told to draw again.
    if (next.offset !== state.offset) Promise.resolve().then(() => onChange(state.offset));
    state = next;
    if (next.offset === saved.offset && Math.abs(next.earliest - saved.earliest) < SAVE_EVERY)
      return;
    saved = next;
    storage.set(KEY, next).catch(() => {});
  }

  function now() {
    const deviceAt = deviceMillis();
    if (state.earliest === null) return deviceAt;
    const passed = steadyMillis() - steadyAt;
    steadyAt += passed;
    const earliest = state.earliest + passed;
    let offset = offsetAfter(deviceAt - state.deviceAt - passed, state.offset);
    // As after a flat battery, which sets a cheap phone back by years.
    if (deviceAt + offset < earliest - 2 * SLACK) offset = earliest - deviceAt;
    keep({ offset: Math.round(offset), earliest, deviceAt });
    return deviceAt + state.offset;
  }

  const startRequest = () => ({ deviceAt: deviceMillis(), steadyAt: steadyMillis() });

  function hear(serverMillis, sent) {
    const came = startRequest();
    const waits = [came.deviceAt - sent.deviceAt, came.steadyAt - sent.steadyAt];
    // An answer that waited on a slow line, or for a phone to wake, tells an old time.
    if (!serverMillis || waits.some((wait) => Math.abs(wait) > SLOWEST_ANSWER)) return;
    const measured = serverMillis - came.deviceAt;
    // Each new offset sets all of the phone's alarms again, so the line's jitter makes none.
    const steadied = Math.abs(measured - state.offset) < MINUTE ? state.offset : measured;
    const offset = Math.abs(measured) < SLACK ? 0 : steadied;
    steadyAt = came.steadyAt;
    keep({ offset, earliest: serverMillis, deviceAt: came.deviceAt });
  }

  return {
    now,

    /** Reads what an earlier run learnt. Never fails: the device's clock then serves. */
    async restore() {
      const stored = await storage.get(KEY).catch(() => null);
      if (!stored || state.earliest !== null) return;
      saved = stored;
      keep(stored);
      now();
    },

    /** Learns from the answers of an axios instance. */
    follow(api) {
      api.interceptors.request.use((config) => Object.assign(config, { sent: startRequest() }));
      api.interceptors.response.use((answer) => {
        hear(Number(answer.headers[SERVER_TIME_HEADER]), answer.config.sent);
        return answer;
      });
    },
  };
}
