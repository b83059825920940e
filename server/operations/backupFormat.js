// A backup is a data folder (database.sqlite and files/) with SHA256SUMS and a manifest beside it.
// Its database is SQLite whichever one it was taken from, so that it restores to either.
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { ConfigError } from '../config.js';
import { sha256Of } from './disk.js';
import { assertNotNewer } from './tables.js';

const FORMAT = 1;
const MANIFEST = 'backup.json';
const SUM_LINE = /^([\da-f]{64}) {2}(database\.sqlite|files\/[\da-f]{2}\/[\da-f-]+(?:\.\d+)?)$/;

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string().datetime(),
  migrations: z.array(z.string()),
  accounts: z.number(),
  files: z.number(),
  sumsSha256: z.string(),
});

export const manifestFileIn = (folder) => path.join(folder, MANIFEST);
export const sumsFileIn = (folder) => path.join(folder, 'SHA256SUMS');

export const damaged = (problem) =>
  new ConfigError(`The backup is damaged: ${problem}. Nothing was restored.`);

/** A line as `sha256sum` writes it. */
export async function sumLineFor(folder, file) {
  return `${await sha256Of(file)}  ${path.relative(folder, file).replaceAll(path.sep, '/')}\n`;
}

export async function writeManifest(folder, facts) {
  const manifest = { format: FORMAT, ...facts, sumsSha256: await sha256Of(sumsFileIn(folder)) };
  const text = `${JSON.stringify(manifest, null, 2)}\n`;
  await writeFile(manifestFileIn(folder), text, { mode: 0o600, flush: true });
}

async function readJson(folder) {
  try {
    return JSON.parse(await readFile(manifestFileIn(folder), 'utf8'));
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    if (!['ENOENT', 'ENOTDIR'].includes(error.code)) throw error;
    throw new ConfigError(`${folder} is not a backup: it holds no ${MANIFEST}.`);
  }
}

/** Refuses a folder that is no backup, a newer version's, or one whose list of files has changed. */
export async function readManifest(folder) {
  const json = await readJson(folder);
  if (json?.format > FORMAT) {
    throw new ConfigError('The backup was made by a newer version. Upgrade the server.');
  }
  const { data: manifest } = manifestSchema.safeParse(json);
  if (!manifest) throw damaged(`${MANIFEST} cannot be read`);
  await assertNotNewer(manifest.migrations, 'backup');
  const sum = await sha256Of(sumsFileIn(folder)).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
  });
  if (sum !== manifest.sumsSha256) throw damaged('SHA256SUMS is missing or has changed');
  return manifest;
}

/** Each `{ name, sha256 }`, the database first. No name leads out of the folder. */
export async function* readSums(folder) {
  for await (const line of createInterface({ input: createReadStream(sumsFileIn(folder)) })) {
    const [, sha256, name] = SUM_LINE.exec(line) ?? [];
    if (!name) throw damaged('SHA256SUMS has a line that no backup holds');
    yield { name, sha256 };
  }
}
