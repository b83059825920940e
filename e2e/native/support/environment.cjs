const { once } = require('node:events');
const net = require('node:net');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The phone's connection: one address for the whole test file, which can be cut. */
function createLine() {
  const sockets = new Set();
  let serverPort = null;
  const relay = net.createServer((phone) => {
    if (!serverPort) return phone.destroy();
    const server = net.connect(serverPort, '127.0.0.1');
    for (const [from, to] of [
      [phone, server],
      [server, phone],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
      from.setNoDelay().pipe(to);
    }
  });
  return {
    relay,
    connect(serverUrl) {
      serverPort = new URL(serverUrl).port;
    },
    cut() {
      serverPort = null;
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** Runs outside Jest's sandbox, so the server is the real ES modules with real native addons. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer } = await import('../../../server/testing/server.js');
    const { prepareTour } = await import('../../tour/prepareTour.js');
    this.line = createLine();
    await once(this.line.relay.listen(0, '127.0.0.1'), 'listening');

    Object.assign(this.global.process.env, {
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${this.line.relay.address().port}`,
      no_proxy: '127.0.0.1',
    });
    this.global.outside = {
      serverConsole: console,
      startTestServer,
      prepareTour,
      importServer: (file) => import(`../../../server/${file}`),
      line: this.line,
      sharp: require('sharp'),
      WebSocket: require('ws'),
      FormData,
    };
  }

  async teardown() {
    this.line?.cut();
    this.line?.relay.close();
    await super.teardown();
  }
};
