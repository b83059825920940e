import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

/** Each entry's bytes, by its path. */
export async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((done) => zip.on('entry', (entry) => entries.push(entry)).on('end', done));
  const open = promisify(zip.openReadStream.bind(zip));
  const read = async (entry) => [entry.fileName, await buffer(await open(entry))];
  return Object.fromEntries(await Promise.all(entries.map(read)));
}
