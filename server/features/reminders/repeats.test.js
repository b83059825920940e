import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addVehicle } from '../../samples/vehicles.js';
import { startTestServer } from '../../testing/server.js';

test('opening a repeating reminder again takes back only the last Done or Stop', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const owner = await server.signUp();
  const fields = { title: 'Loan', dueDate: '2026-11-30', repeatMonths: 1 };
  const { id } = await owner.create('/reminders', {
    vehicleId: (await addVehicle(owner)).id,
    ...fields,
  });
  const dueAfter = async (body) => (await owner.must('PATCH', `/reminders/${id}`, body)).dueDate;

  assert.equal(await dueAfter({ leadDays: 90 }), '2026-11-30');
  assert.equal(await dueAfter({ status: 'done' }), '2026-12-30');
  assert.equal(await dueAfter({ status: 'done' }), '2027-01-30');
  assert.equal(await dueAfter({ status: 'scheduled' }), '2026-12-30');
  assert.equal(await dueAfter({ status: 'dismissed' }), '2026-12-30');
  assert.equal(await dueAfter({ status: 'scheduled' }), '2026-12-30');
  assert.equal(await dueAfter({ dueDate: '2026-11-30' }), '2026-11-30');
});
