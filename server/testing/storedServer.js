// A server's data as a released version left it: a backup, and what the API answered then.
import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { fillDemo } from '../demo/fillDemo.js';
import { backUp } from '../operations/backUp.js';
import { startTestServer } from './server.js';

export const STORED_SERVERS = fileURLToPath(new URL('stored', import.meta.url));

const answersFileIn = (folder) => path.join(folder, 'answers.json');

/** `{ now, accounts: [{ id, email, answers: { [url]: answer } }] }` */
export const readAnswers = async (folder) => JSON.parse(await readFile(answersFileIn(folder)));

/** A list's items, a file's checksum, or else the body. Null unless the request succeeds. */
export async function answerTo(client, url) {
  const { status, body, bytes } = await client.get(url);
  if (status !== 200) return null;
  if (url.startsWith('/files/')) return createHash('sha256').update(bytes).digest('hex');
  return body.items ?? body;
}

async function askEverything(server, user, lists) {
  const client = await server.signIn({ user });
  const answers = { '/me': await answerTo(client, '/me') };
  for (const url of lists) {
    const items = await answerTo(client, url);
    if (Array.isArray(items) && items.length > 0) answers[url] = items;
  }
  const files = server.app.db.selectFrom('files').select('id').where('ownerId', '=', user.id);
  for (const { id } of await files.execute()) {
    answers[`/files/${id}`] = await answerTo(client, `/files/${id}`);
  }
  return { ...user, answers };
}

/** Replaces `folder` with the demo's data as this version stores it. */
export async function storeServer(folder) {
  const server = await startTestServer();
  try {
    await fillDemo(server.app);
    await server.app.timedWork.runDue();
    const { paths } = await server.anonymous.must('GET', '/openapi.json');
    const lists = Object.keys(paths)
      .filter((url) => paths[url].get && !url.includes('{') && !url.startsWith('/me/export'))
      .flatMap((url) => {
        const states = paths[url].get.parameters?.find(({ name }) => name === 'state')?.schema.enum;
        return states?.map((state) => `${url}?state=${state}`) ?? [url];
      });
    const accounts = [];
    for (const user of await server.app.db.selectFrom('users').select(['id', 'email']).execute()) {
      accounts.push(await askEverything(server, user, lists));
    }
    await rm(folder, { recursive: true, force: true });
    await backUp(server.config, folder);
    await writeFile(answersFileIn(folder), JSON.stringify({ now: server.clock.now(), accounts }));
  } finally {
    await server.close();
  }
}
