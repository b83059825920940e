import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up } from '../../migrations/034-earlier-imports.js';
import { fileForm } from '../../samples/localClient.js';
import { addVehicle } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';
import { eraseImports } from './ledger.js';

test('a record that 0.1.0 imported is not offered again once it is corrected', async (t) => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const path = `/vehicles/${(await addVehicle(owner)).id}/import`;
  const sheet = 'Date,Description,Cost\n2026-03-05,Oil  Change,95000\n2026-04-05,Wash,\n';
  const { records } = await owner.create(path, fileForm(sheet, 'a.csv'));
  // That release stored the records alone.
  await eraseImports(server.app.db, owner.user.id);
  await up(server.app.db);

  await owner.must('PATCH', `/service-records/${records[0].id}`, { costTzs: 59_000 });
  await owner.must('DELETE', `/service-records/${records[1].id}`);
  const { body } = await owner.post(path, fileForm(`${sheet}2026-05-05,Wash,`, 'a.csv'));
  assert.deepEqual([body.alreadyStored, body.records.length], [2, 1]);
  assert.equal((await owner.must('GET', '/imports?target=history')).items.length, 1);
});
