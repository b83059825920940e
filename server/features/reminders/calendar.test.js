import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addVehicle } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';

async function setUp(t, user) {
  const owner = await (await serverFor(t)).signUp(user);
  const vehicleId = (await addVehicle(owner)).id;
  const add = (path, fields) => owner.create(path, { vehicleId, ...fields });
  async function valuesOf(name) {
    const text = await owner.must('GET', `/calendar.ics?vehicleId=${vehicleId}`);
    const lines = text.replaceAll('\r\n ', '').split('\r\n');
    return lines.filter((line) => line.startsWith(name)).map((line) => line.slice(name.length));
  }
  return { owner, add, valuesOf };
}

test('a deadline is an all-day event with two alarms at 08:00, and keeps its UID', async (t) => {
  const { owner, add, valuesOf } = await setUp(t, { language: 'sw' });
  const { id } = await add('/documents', { type: 'insurance', expiryDate: '2027-03-31' });
  await add('/reminders', { title: 'Closed', dueDate: '2027-02-01', status: 'done' });

  assert.deepEqual(await valuesOf('SUMMARY:'), ['T 123 ABC: Bima: muda unaisha']);
  assert.deepEqual(await valuesOf('DTSTART;VALUE=DATE:'), ['20270331']);
  assert.deepEqual(await valuesOf('DTEND;VALUE=DATE:'), ['20270401']);
  assert.deepEqual(await valuesOf('TRIGGER;RELATED=START:'), ['-P13DT16H', 'PT8H']);
  const uids = await valuesOf('UID:');
  await owner.must('PATCH', `/documents/${id}`, { expiryDate: '2027-05-01' });
  assert.deepEqual(await valuesOf('UID:'), uids);
});

test('a monthly reminder keeps the end of each month, and its title stays text', async (t) => {
  const { add, valuesOf } = await setUp(t);
  const title = 'Loan; 1,2\r\nEND:VEVENT\rUID:x';
  await add('/reminders', { title, dueDate: '2027-01-31', repeatMonths: 1 });
  const starts = await valuesOf('DTSTART;VALUE=DATE:');
  assert.deepEqual(starts.slice(0, 3), ['20270131', '20270228', '20270331']);
  assert.equal(new Set(await valuesOf('UID:')).size, starts.length);
  assert.equal((await valuesOf('SUMMARY:'))[0], 'T 123 ABC: Loan\\; 1\\,2\\nEND:VEVENT\\nUID:x');
});
