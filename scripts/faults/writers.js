import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { openDatabase } from '../../server/database/open.js';
import { filePath } from '../../server/features/files/fileStore.js';
import { fileForm } from '../../server/samples/localClient.js';
import { addVehicle } from '../../server/samples/vehicles.js';
import { until } from './scratch.js';

const noise = { type: 'gaussian', mean: 128, sigma: 30 };
const photo = await sharp({ create: { width: 300, height: 400, channels: 3, noise } })
  .jpeg()
  .toBuffer();

/** Each kind of write gives the url of what it made. */
function writesOf(account, vehicleId) {
  const service = { vehicleId, date: '2020-01-01', description: 'Sample service. '.repeat(40) };
  const upload = async () => (await account.create('/files', fileForm(photo, 'sample.jpg'))).url;
  return {
    record: async () =>
      `/service-records/${(await account.create('/service-records', service)).id}`,
    async edit() {
      const id = randomUUID();
      const edit = { id, resource: 'service-records', action: 'create', recordId: id };
      const body = { edits: [{ ...edit, fields: service }], cursor: account.cursor };
      const { results, cursor } = await account.create('/me/sync', body);
      account.cursor = cursor;
      assert.equal(results[0].status, 'applied');
      return `/service-records/${id}`;
    },
    upload,
    async paper() {
      const paper = { vehicleId, type: 'other', fileUrl: await upload() };
      return `/documents/${(await account.create('/documents', paper)).id}`;
    },
  };
}

/** Two clients for each kind of write, which never stop trying, and keep what they were answered. */
export async function startWriters({ onEnd }, account) {
  const writes = Object.entries(writesOf(account, (await addVehicle(account)).id));
  const acknowledged = [];
  const failures = new Set();
  const latest = new Map();
  let isRunning = true;
  onEnd(() => (isRunning = false));

  async function keepWriting([kind, write]) {
    while (isRunning) {
      try {
        acknowledged.push(await write());
        latest.set(kind, 'ok');
      } catch (error) {
        const failure = error.refusal ?? (error instanceof TypeError ? 'no answer' : error.message);
        failures.add(failure);
        latest.set(kind, failure);
        await sleep(50);
      }
    }
  }
  const clients = [...writes, ...writes].map(keepWriting);

  return {
    failures,
    /** Waits until the latest try at every kind of write has ended in this way. Gives the seconds. */
    async untilAll(outcome) {
      const start = Date.now();
      latest.clear();
      await until(`every write to give ${outcome}`, () =>
        writes.every(([kind]) => latest.get(kind) === outcome),
      ).catch((error) => assert.fail(`${error.message} They give: ${[...latest].join('; ')}`));
      return ((Date.now() - start) / 1000).toFixed(1);
    },
    /** Stops, and checks that all that was acknowledged is there and that each row has its file. */
    async finish({ config }) {
      isRunning = false;
      await Promise.all(clients);
      for (const url of acknowledged) await account.must('GET', url);
      const db = await openDatabase(config);
      const query = db.selectFrom('files').select(['id', 'bytes']);
      const files = await query.execute().finally(() => db.destroy());
      for (const { id, bytes } of files) {
        const stored = filePath(config.dataDir, id);
        assert.ok(existsSync(stored) && statSync(stored).size === bytes, `${stored} is not whole`);
      }
      return `all ${acknowledged.length} acknowledged writes kept, all ${files.length} files whole`;
    },
  };
}
