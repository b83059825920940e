import { once } from 'node:events';
import { createServer } from 'node:http';

/** A stand-in for Kannel that keeps what it takes, as `{ to, text }`, and takes nothing while `isDown`. */
export async function smsGatewayFor(t) {
  const gateway = { taken: [], isDown: false };
  const listener = createServer((request, response) => {
    if (gateway.isDown) return response.writeHead(503).end();
    const { to, text } = Object.fromEntries(new URL(request.url, gateway.url).searchParams);
    gateway.taken.push({ to, text });
    return response.writeHead(202).end();
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close());
  gateway.url = `http://127.0.0.1:${listener.address().port}/cgi-bin/sendsms`;
  /** The texts taken since last asked. */
  gateway.news = () => gateway.taken.splice(0).map(({ text }) => text);
  return gateway;
}
