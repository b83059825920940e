import { EventEmitter } from 'node:events';
import fp from 'fastify-plugin';
import { sql } from 'kysely';
import { groupCommit } from '../database/groupCommit.js';
import { inChunks, isDeadlock } from '../database/portable.js';

const CHANNEL = 'events';
const MAX_NOTIFY_BYTES = 7900;
const MAX_USERS_IN_AN_EVENT = 100;
const MAX_ATTEMPTS = 3;

function inParts(event) {
  if (event.userIds.length <= MAX_USERS_IN_AN_EVENT) return event;
  return [...inChunks(event.userIds, MAX_USERS_IN_AN_EVENT)].map((userIds) => ({
    ...event,
    userIds,
  }));
}

function* notifyPayloads(events) {
  let batch = [];
  let bytes = 2;
  for (const event of events.flatMap(inParts)) {
    let json = JSON.stringify(event);
    // Too large for NOTIFY: the id is enough for the app to fetch the rest.
    if (Buffer.byteLength(json) > MAX_NOTIFY_BYTES - 3) {
      json = JSON.stringify({ ...event, data: { id: event.data.id } });
    }
    const size = Buffer.byteLength(json) + 1;
    if (bytes + size > MAX_NOTIFY_BYTES) {
      yield `[${batch}]`;
      [batch, bytes] = [[], 2];
    }
    batch.push(json);
    bytes += size;
  }
  if (batch.length > 0) yield `[${batch}]`;
}

/**
 * `app.transaction(async (tx) => …)`, and the events that it publishes once it has committed.
 * Inside one, query only through `tx`: SQLite has one connection, and `app.db` would wait for ever.
 */
export default fp(async (app) => {
  const { databaseUrl } = app.config;
  const emitter = new EventEmitter();
  const gapListeners = [];
  const unsentEvents = new WeakMap();
  const execute = databaseUrl ? (work) => app.db.transaction().execute(work) : groupCommit(app.db);
  const deliver = (events) => events.forEach((event) => emitter.emit('event', event));

  async function transaction(work, attempt = 1) {
    const events = [];
    try {
      const result = await execute(async (tx) => {
        unsentEvents.set(tx, events);
        const value = await work(tx);
        for (const payload of databaseUrl ? notifyPayloads(events) : []) {
          await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(tx);
        }
        return value;
      });
      if (!databaseUrl) deliver(events);
      return result;
    } catch (error) {
      if (isDeadlock(error) && attempt < MAX_ATTEMPTS) return transaction(work, attempt + 1);
      throw error;
    }
  }

  app.decorate('transaction', (work) => transaction(work));
  app.decorate('events', {
    /** Sends `{ type, data }` to these users' sockets, on any process, if `tx` commits. */
    publish(tx, userIds, type, data = {}) {
      unsentEvents.get(tx).push({ userIds: [...new Set(userIds)].filter(Boolean), type, data });
    },
    onEvent: (listener) => emitter.on('event', listener),
    /** Called in turn after a time in which events may have been missed, and again if one fails. */
    onGap: (listener) => gapListeners.push(listener),
  });

  if (databaseUrl) {
    const { listen } = await import('../database/postgres.js');
    const stop = await listen(databaseUrl, CHANNEL, {
      onPayload: (payload) => deliver(JSON.parse(payload)),
      async onResume() {
        for (const listener of gapListeners) await listener();
      },
      onError: (error) => app.log.warn({ err: error }, 'lost the connection that carries events'),
    });
    app.addHook('onClose', stop);
  }
});
