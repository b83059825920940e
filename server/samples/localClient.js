import { startSession } from '../features/sessions/sessions.js';

/**
 * Calls the API in this process, for the demo's sample data and for tests.
 * `send` gives `{ status, body, headers, bytes }`; `get`, `post`, `patch` and `delete` are the same.
 */
export function localClient(app, getToken = () => null) {
  async function send(method, url, payload) {
    const token = getToken();
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await app.inject({ method, url, payload, headers });
    const isJson = reply.headers['content-type']?.startsWith('application/json') && reply.body;
    const body = isJson ? reply.json() : reply.body;
    return { status: reply.statusCode, body, headers: reply.headers, bytes: reply.rawPayload };
  }

  /** The body, for a step that has to succeed. */
  async function must(method, url, payload) {
    const { status, body } = await send(method, url, payload);
    if (status >= 400) throw new Error(`${method} ${url} gave ${status} ${JSON.stringify(body)}`);
    return body;
  }

  return {
    send,
    must,
    get: (url) => send('GET', url),
    post: (url, payload) => send('POST', url, payload),
    patch: (url, payload) => send('PATCH', url, payload),
    delete: (url, payload) => send('DELETE', url, payload),
    create: (url, payload) => must('POST', url, payload),
  };
}

/** A signed-in client whose access token is always fresh, however the clock moves. */
export async function clientFor(app, user) {
  const { sessionId, refreshToken } = await startSession(app, app.db, user.id);
  const freshToken = () => app.tokens.accessTokenFor(user.id, sessionId);
  return {
    ...localClient(app, freshToken),
    user,
    refreshToken,
    get accessToken() {
      return freshToken();
    },
  };
}

/** A multipart body with one `file`. */
export function fileForm(bytes, name) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}
