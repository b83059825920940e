import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { freePort } from '../../server/testing/messages.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programPath(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

// PostgreSQL refuses to run as root.
const isRoot = process.getuid() === 0;

function run(name, ...args) {
  const asItsUser = isRoot ? ['runuser', '-u', 'postgres', '--'] : [];
  const [command, ...rest] = [...asItsUser, programPath(name), ...args];
  execFileSync(command, rest, { cwd: '/', stdio: ['ignore', 'ignore', 'inherit'] });
}

function makeFolder(parent, name) {
  const folder = path.join(parent, name);
  execFileSync('install', ['-d', '-m', '700', ...(isRoot ? ['-o', 'postgres'] : []), folder]);
  return folder;
}

/** A new cluster with default durability. With `tablesIn`, the tables lie there and the log does not. */
export async function startPostgres({ folder, onEnd }, { tablesIn } = {}) {
  const data = makeFolder(folder, 'postgres');
  const port = await freePort();
  const control = (...args) => run('pg_ctl', '-D', data, '-w', '-l', `${data}/log`, ...args);
  const address = `postgres://postgres@127.0.0.1:${port}`;
  const execute = (statement) => run('psql', `${address}/postgres`, '-c', statement);
  const cluster = {
    url: `${address}/faults`,
    start: () => control('-o', `-h 127.0.0.1 -p ${port} -k ${data}`, 'start'),
    stop: (mode) => control('-m', mode, 'stop'),
  };

  run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '-N');
  onEnd(() => existsSync(`${data}/postmaster.pid`) && cluster.stop('immediate'));
  cluster.start();
  if (tablesIn) execute(`create tablespace small location '${makeFolder(tablesIn, 'tables')}'`);
  execute(`create database faults ${tablesIn ? 'tablespace small' : ''}`);
  return cluster;
}
