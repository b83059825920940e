import { once } from 'node:events';
import { createServer } from 'node:net';
import { wordNotices } from '../features/notices/messages.js';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((done) => probe.close(done));
  return port;
}

/** Queues sample notices, each with these fields, and runs the work that is then due. */
export async function sendNotices(server, ...notices) {
  const sample = {
    key: 'sample',
    userId: 'sample',
    channel: 'sms',
    to: '+255754123456',
    text: 'Sample',
  };
  const { app } = server;
  await app.transaction((tx) =>
    app.messages.queue(
      tx,
      notices.map((notice) => ({ ...sample, ...notice })),
    ),
  );
  await server.clock.advance(0);
}

/** Stands in for `app.messages.queue`: words notices' messages at once, and adds them to `list`. */
export const wordingInto = (list) => async (tx, messages) => {
  const words = await wordNotices(tx, messages);
  list.push(...messages.map((message, index) => ({ ...message, ...words[index] })));
};

export const messageStatuses = async ({ app }) =>
  (await app.db.selectFrom('messages').select('status').orderBy('id').execute()).map(
    ({ status }) => status,
  );
