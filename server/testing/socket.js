import { on, once } from 'node:events';
import WebSocket from 'ws';

/** An account's socket on a listening server. `next(type)` gives the data of the next such message. */
export async function openSocket(server, account) {
  const socket = new WebSocket(
    `${server.url.replace('http', 'ws')}/ws?token=${account.accessToken}`,
  );
  const received = [];
  const incoming = on(socket, 'message');
  socket.on('message', (bytes) => received.push(JSON.parse(bytes)));
  await once(socket, 'open');
  return {
    socket,
    received,
    send: (type, data) => socket.send(JSON.stringify({ type, data })),
    async next(type) {
      for (;;) {
        const message = JSON.parse((await incoming.next()).value[0]);
        if (message.type === type) return message.data;
      }
    },
  };
}
