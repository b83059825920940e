import { onClockMove } from '../../support/onClockMove';

const { startTestServer, line } = globalThis.outside;

const realTimers = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** The running test's own server, as `startTestServer` returns it. */
export let server;

export async function startServer(options) {
  server = await startTestServer({ listen: true, ...options });
  line.connect(server.url);
  // Only the date is faked: it starts at the server's and runs on.
  const serverTime = () => new Date(server.clock.now()).getTime();
  jest.useFakeTimers({ doNotFake: realTimers, advanceTimers: true, now: serverTime() });
  onClockMove(server.clock, () => jest.setSystemTime(serverTime()));
}

export async function stopServer() {
  jest.useRealTimers();
  line.cut();
  await server.close();
}
