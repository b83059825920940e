// The server and Expo's bundler, both reachable from a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { installLibraries } from './lib/install.js';
import { root } from './lib/project.js';
import { toolScript } from './lib/run.js';

const virtualInterface = /^(docker|br-|veth|virbr|vmnet|vbox|utun|tun|tailscale|vEthernet)/;

const findLanAddress = () =>
  Object.entries(networkInterfaces())
    .filter(([name]) => !virtualInterface.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const address = process.env.LAN_ADDRESS ?? findLanAddress();
if (!address) {
  console.error("No network found. Join the phone's Wi-Fi, or give your address in LAN_ADDRESS.");
  process.exit(1);
}

installLibraries();

const port = process.env.PORT ?? '3000';
const apiUrl = `http://${address}:${port}`;
console.log(`The phone will use the server at ${apiUrl}, which is open to this network.`);
console.log('If that is the wrong network, set LAN_ADDRESS.\n');

const startNode = (args, stdin, env) =>
  spawn(process.execPath, args, {
    cwd: root,
    stdio: [stdin, 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });

const children = [
  startNode(['server/main.js', ...process.argv.slice(2)], 'ignore', { HOST: address, PORT: port }),
  startNode([toolScript('expo'), 'start', '--go'], 'inherit', {
    // Else each screen is fetched from the bundler when first opened, which fails in flight mode.
    EXPO_NO_METRO_LAZY: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  }),
];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
