import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { readConfig } from '../../server/config.js';
import { freePort } from '../../server/testing/messages.js';
import { inRoot } from '../lib/project.js';
import { until } from './scratch.js';

/** `node server/main.js` with these settings and no others. It keeps its port when started again. */
export async function startServer({ folder, onEnd }, settings) {
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: path.join(folder, 'data'),
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...settings,
  };
  let child;
  const server = {
    url: `http://127.0.0.1:${env.PORT}`,
    config: readConfig(env),
    async start() {
      server.output = '';
      child = spawn(process.execPath, [inRoot('server/main.js')], { env });
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (text) => (server.output += text));
      }
      await until('the server to start', () => {
        if (child.exitCode !== null) throw new Error(`The server ended:\n${server.output}`);
        return server.output.includes(server.url);
      });
    },
    async kill() {
      if (!child.kill('SIGKILL')) throw new Error(`The server had ended:\n${server.output}`);
      await once(child, 'exit');
    },
  };
  onEnd(() => child?.kill('SIGKILL'));
  await server.start();
  return server;
}

/** `send` gives `{ status, body }`, and `must` the body of a step that has to succeed. */
export function httpClient(server, accessToken) {
  async function send(method, url, payload) {
    const isJson = payload && !(payload instanceof FormData);
    const response = await fetch(server.url + url, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const givesJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: givesJson ? JSON.parse(bytes) : bytes };
  }

  async function must(method, url, payload) {
    const { status, body } = await send(method, url, payload);
    if (status < 400) return body;
    const refusal = `${status} ${body.reason}`;
    throw Object.assign(new Error(`${method} ${url} gave ${refusal}`), { refusal });
  }
  return { accessToken, send, must, create: (url, payload) => must('POST', url, payload) };
}

/** By default with an e-mail, whose code a server with no sender prints. */
export async function signIn(server, contact = { email: 'sample@example.com' }, readCode) {
  const anonymous = httpClient(server);
  await anonymous.create('/auth/code', contact);
  const printed = () => /code for \S+: (\d{6})/.exec(server.output)?.[1];
  const code = await until('the code', readCode ?? printed);
  const { accessToken } = await anonymous.create('/auth/verify', { ...contact, code });
  return httpClient(server, accessToken);
}
