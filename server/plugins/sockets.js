import websocket from '@fastify/websocket';
import fp from 'fastify-plugin';
import { z } from 'zod';
import { parseOrRefuse, Refusal } from '../../domain/refusal.js';
import { MINUTE } from '../../domain/time.js';

const MAX_MESSAGE_BYTES = 4096;
const MAX_MESSAGES_PER_MINUTE = 120;
const MAX_SOCKETS_PER_ACCOUNT = 20;
const CLOSE = { sessionEnded: 4401, tooMany: 1008, reconnect: 1012 };

const envelope = z.object({ type: z.string(), data: z.unknown() }).passthrough();

function readMessage(bytes) {
  try {
    return envelope.parse(JSON.parse(bytes));
  } catch {
    throw new Refusal(400, 'bad_request');
  }
}

/**
 * `/ws?token=`: events go out, and messages that a feature has registered come in, as `{ type, data }`.
 * An incoming message may have its fields beside `type` instead.
 */
export default fp(async (app) => {
  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  // An upgrade that the token check refuses would otherwise keep its connection open for ever.
  app.addHook('onResponse', ({ raw }, reply, done) => {
    if (raw.upgrade) raw.socket.destroy();
    done();
  });
  const socketsByUser = new Map();
  const handlers = new Map();
  const allSockets = () => app.websocketServer.clients;

  app.decorate('sockets', {
    handlers,
    /** `handle(data, { userId, sessionId })`. A Refusal goes back as an `error` message. */
    onMessage: (type, schema, handle) => handlers.set(type, { schema, handle }),
  });

  app.events.onEvent(({ userIds, type, data }) => {
    for (const socket of userIds.flatMap((userId) => [...(socketsByUser.get(userId) ?? [])])) {
      if (type !== 'session.ended') socket.send(JSON.stringify({ type, data }));
      else if (socket.sessionId === data.id) socket.close(CLOSE.sessionEnded);
    }
  });
  // The app refetches after each reconnect.
  app.events.onGap(() => allSockets().forEach((socket) => socket.close(CLOSE.reconnect)));

  async function receive(socket, userId, bytes) {
    socket.received += 1;
    if (socket.received > MAX_MESSAGES_PER_MINUTE) return socket.close(CLOSE.tooMany);
    if (socket.readyState !== socket.OPEN) return;
    let type;
    try {
      const message = readMessage(bytes);
      const handler = handlers.get(message.type);
      if (!handler) throw new Refusal(400, 'bad_request');
      type = message.type;
      const sender = { userId, sessionId: socket.sessionId };
      await handler.handle(parseOrRefuse(handler.schema, message.data ?? message), sender);
    } catch (error) {
      if (!(error instanceof Refusal)) app.log.error({ err: error }, `${type} failed`);
      const data = { about: type, reason: error.reason ?? 'server_error' };
      socket.send(JSON.stringify({ type: 'error', data }));
    }
  }

  const options = { websocket: true, config: { tokenInQuery: true }, schema: { hide: true } };
  app.get('/ws', options, (socket, { userId, sessionId }) => {
    // It may have ended between the token check and the upgrade.
    if (app.tokens.hasEnded(sessionId)) return socket.close(CLOSE.sessionEnded);
    const sockets = socketsByUser.get(userId) ?? new Set();
    if (sockets.size >= MAX_SOCKETS_PER_ACCOUNT) [...sockets][0].terminate();
    socketsByUser.set(userId, sockets.add(socket));
    Object.assign(socket, { sessionId, received: 0, answered: true });
    socket.on('pong', () => (socket.answered = true));
    socket.on('message', (bytes) => receive(socket, userId, bytes));
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByUser.delete(userId);
    });
  });

  // A phone that loses signal never says goodbye.
  const heartbeat = setInterval(() => {
    for (const socket of allSockets()) {
      if (socket.answered) socket.ping();
      else socket.terminate();
      Object.assign(socket, { received: 0, answered: false });
    }
  }, MINUTE).unref();
  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    allSockets().forEach((socket) => socket.terminate());
  });
});
