import { AsyncLocalStorage } from 'node:async_hooks';
import { inspect } from 'node:util';
import { conflict, parseOrRefuse, Refusal } from '../../../domain/refusal.js';
import { serverFor } from '../server.js';

const UNDONE = 'undone';
const PARTS = ['params', 'querystring', 'body'];

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
// As bytes, so that a lone surrogate arrives as the invalid UTF-8 that a client could send.
const inUrl = (value) =>
  asText(value).isWellFormed() ? encodeURIComponent(asText(value)) : '%ED%A0%80';

function urlOf(route, { params = {}, querystring = {} }) {
  const path = route.url.replace(/:(\w+)|\*/g, (_, name = '*') => inUrl(params[name] ?? 'a'));
  const query = Object.entries(querystring)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((each) => `${name}=${inUrl(each)}`));
  return `${path}?${query.join('&')}`;
}

const briefly = (value) =>
  inspect(value, { depth: 5, maxStringLength: 80, maxArrayLength: 3, breakLength: Infinity });

/**
 * A listening server that knows its routes and keeps its logged errors in `faults`. Inside
 * `undoing(work)` each transaction runs to its end and is then rolled back, so that every variant
 * of a request meets the state for which the good one was made.
 */
export async function startRig(t) {
  const routes = [];
  const faults = [];
  const onRoute = ({ method, url, schema = {}, config = {} }) => {
    const schemas = PARTS.filter((part) => schema[part]).map((part) => [part, schema[part]]);
    const pattern = new RegExp(`^${url.replace(/:\w+/g, '[^/]+').replace('*', '.*')}$`);
    const route = { method, url, config, pattern, schemas: Object.fromEntries(schemas) };
    if (method !== 'HEAD') routes.push({ ...route, name: `${method} ${url}` });
  };
  const server = await serverFor(t, {
    prepare: (app) => app.addHook('onRoute', onRoute),
    logStream: { write: (line) => faults.push(JSON.parse(line).err?.stack ?? line) },
  });
  const { app } = server;
  const trial = new AsyncLocalStorage();
  const { transaction } = app;
  const undo = (work) => async (tx) => {
    await work(tx);
    throw conflict(UNDONE);
  };
  app.transaction = (work) => transaction(trial.getStore() ? undo(work) : work);
  const inject = app.inject.bind(app);
  // No onListen hook runs, so timed work waits for the clock to be moved.
  await new Promise((done) => app.server.listen(0, '127.0.0.1', done));
  server.url = `http://127.0.0.1:${app.server.address().port}`;
  t.after(() => app.server.close());

  const tokenOf = (userId) => app.tokens.accessTokenFor(userId, crypto.randomUUID());

  /** Gives whether the request got through to its end. `raw` is a body that is not the input's. */
  async function send({ route, userId, input }, raw) {
    const { type, payload } = raw ?? { type: 'application/json', payload: asText(input.body) };
    const headers = {
      ...(userId && { authorization: `Bearer ${tokenOf(userId)}` }),
      ...((raw || payload) && { 'content-type': type }),
    };
    const reply = await inject({
      method: route.method,
      url: urlOf(route, input),
      headers,
      payload,
    });
    if (reply.statusCode >= 500) faults.push(`${route.name} ${briefly(raw ?? input)}`);
    return reply.statusCode < 400 || reply.body.includes(`"reason":"${UNDONE}"`);
  }

  /** The same for a socket message, without the socket's limit on their rate. */
  async function deliver(type, data, userId) {
    const { schema, handle } = app.sockets.handlers.get(type);
    try {
      await handle(parseOrRefuse(schema, data ?? {}), { userId });
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) faults.push(`${type} ${briefly(data)} ${error.stack}`);
      return error.reason === UNDONE;
    }
  }

  /** A request as `{ route, input }`. */
  function read(method, address, body) {
    const { pathname, searchParams } = new URL(address, server.url);
    const matching = routes.filter((each) => each.method === method && each.pattern.test(pathname));
    const route = matching.find(({ url }) => url === pathname) ?? matching[0];
    const params = { ...app.findRoute({ method, url: pathname }).params };
    const querystring = Object.fromEntries(searchParams);
    return { route, input: { params, querystring, body: route.config.upload ? undefined : body } };
  }

  /** Calls `before(request)` ahead of each request that `work` makes. */
  async function intercepting(before, work) {
    app.inject = async (options) => {
      const { method, url, payload, headers } = options;
      const userId = headers.authorization && app.jwt.decode(headers.authorization.slice(7)).sub;
      await before({ ...read(method, url, payload), userId });
      return inject(options);
    };
    return work().finally(() => (app.inject = inject));
  }

  const undoing = (work) => trial.run(true, work);
  return { server, routes, faults, send, deliver, read, intercepting, undoing };
}
