import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileForm } from '../../samples/localClient.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.close);

const fleet = (year) => `Plate,Make,Insurance\nT123ABC,Toyota,20/01/${year}`;
const HISTORY = 'Date,Plate,Description,Cost\n2026-03-05,T123ABC,Oil,95000';
const MONEY = 'Date,Plate,Income,Fuel\n2026-03-14,T123ABC,30000,12000';

/** A vehicle that all three kinds of import have filled, and that was then sold. */
async function importedAndSold() {
  const owner = await server.signUp();
  const send = (path, file) => owner.post(path, fileForm(file, 'sheet.csv'));
  const list = async (path) => (await owner.must('GET', path)).items;
  const imports = [await send('/vehicles/import', fleet(2027))];
  const [{ id }] = await list('/vehicles');
  imports.push(await send(`/vehicles/${id}/import`, HISTORY), await send('/money/import', MONEY));
  assert.deepEqual(
    imports.map(({ status }) => status),
    [201, 201, 201],
  );
  await owner.create(`/vehicles/${id}/sale`, {});
  const entriesOf = (vehicleId) =>
    Promise.all(
      ['documents', 'service-records', 'expenses'].map((name) =>
        list(`/${name}?vehicleId=${vehicleId}`),
      ),
    );
  const soldRecord = async () => [await list('/vehicles?sold=true'), await entriesOf(id)];
  return { owner, id, send, list, imports, entriesOf, soldRecord, before: await soldRecord() };
}

test('no import, and no undoing of one, changes a sold vehicle', async () => {
  const { owner, id, send, imports, soldRecord, before } = await importedAndSold();
  const later = (file) => file.replace('2026-03', '2026-04');
  for (const [path, file] of [
    [`/vehicles/${id}/import`, HISTORY],
    [`/money/import?vehicleId=${id}`, MONEY],
  ]) {
    const { status, body } = await send(path, later(file));
    assert.equal(status, 409, path);
    assert.match(JSON.stringify(body), /vehicle_sold/);
  }
  const { body } = await send('/money/import', later(MONEY));
  assert.deepEqual([body.importId, body.problems.length > 0], [null, true]);
  const again = (await send('/vehicles/import', fleet(2027))).body;
  assert.deepEqual(
    [again.importId, again.problems.map(({ reason }) => reason)],
    [null, ['vehicle_sold']],
  );
  for (const { body: done } of imports) {
    assert.equal((await owner.must('POST', `/imports/${done.importId}/undo`)).undone, 0);
  }
  assert.deepEqual(await soldRecord(), before);
});

test('the plate of a sold vehicle is free for a new one, which the imports then fill', async () => {
  const { id, send, list, entriesOf, soldRecord, before } = await importedAndSold();
  assert.deepEqual((await send('/vehicles/import', fleet(2028))).body.problems, []);
  const [added] = await list('/vehicles');
  assert.notEqual(added.id, id);
  assert.equal((await send('/vehicles/import', fleet(2028))).body.importId, null);
  await send(`/vehicles/${added.id}/import`, HISTORY);
  await send('/money/import', MONEY);
  const counts = (lists) => lists.map(({ length }) => length);
  assert.deepEqual(counts(await entriesOf(added.id)), counts(before[1]));
  assert.deepEqual(await soldRecord(), before);
});
