import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, later } from '../../../domain/time.js';
import { migrate, migrationNames, withConnection } from '../../database/open.js';
import { makePrivateFolder } from '../../operations/disk.js';
import { SAMPLE_VEHICLE } from '../../samples/vehicles.js';
import { emptyPlace, switchTo } from '../../testing/operations.js';
import { serverFor, TEST_START } from '../../testing/server.js';
import { smsGatewayFor } from '../../testing/smsGateway.js';

const MIGRATIONS_OF_FIRST_RELEASE = 16;

/** A paper that 0.1.0 told of yesterday, whose SMS still waits. */
function storedRows() {
  const [userId, vehicleId, paperId, noticeId] = [1, 2, 3, 4].map(() => randomUUID());
  const [phone, createdAt] = ['+255754123456', later(TEST_START, -DAY)];
  const record = (resource, fields) => ({
    ...{ vehicleId, resource, sortKey: createdAt, id: fields.id, ownerId: userId },
    ...{ version: 1, audience: 'drivers' },
    body: JSON.stringify({ createdAt, vehicleId, ...fields }),
  });
  const params = {
    plate: 'T123ABC',
    nameKey: 'documentType.insurance',
    dueDate: '2027-01-19',
    days: 14,
  };
  return {
    users: { id: userId, phone, createdAt },
    vehicles: { id: vehicleId, ownerId: userId, plate: 'T123ABC' },
    records: [
      record('vehicles', { ...SAMPLE_VEHICLE, id: vehicleId, ownerId: userId, plate: 'T123ABC' }),
      record('documents', { id: paperId, type: 'insurance', expiryDate: '2027-01-19' }),
    ],
    notices: {
      ...{ userId, id: noticeId, createdAt, params: JSON.stringify(params) },
      key: `reminder/${paperId}/2027-01-19/lead-14`,
      type: 'reminder.document.ahead',
      link: `documents/${paperId}`,
    },
    messages: {
      ...{ userId, channel: 'sms', recipient: phone, status: 'queued', dueAt: TEST_START },
      id: `sms/${userId}/notice:${noticeId}`,
      text: 'T 123 ABC: Insurance expires in 14 days, on 19 Jan 2027.',
      expiresAt: later(TEST_START, DAY),
    },
  };
}

test('what 0.1.0 told is not told again, and its waiting SMS goes in today’s words', async (t) => {
  const [gateway, place, rows] = [await smsGatewayFor(t), await emptyPlace(t), storedRows()];
  const names = (await migrationNames()).slice(0, MIGRATIONS_OF_FIRST_RELEASE);
  await makePrivateFolder(place.dataDir);
  await withConnection(place, async (db) => {
    await migrate(db, place.databaseUrl ? 'postgres' : 'sqlite', { names });
    for (const [table, values] of Object.entries(rows))
      await db.insertInto(table).values(values).execute();
  });

  const server = await serverFor(t, { env: { KANNEL_URL: gateway.url } });
  await switchTo(server, place);
  await server.clock.advance(0);
  await server.clock.advance(DAY);
  assert.deepEqual(gateway.news(), ['T 123 ABC: Insurance expires in 13 days, on 19 Jan 2027.']);
  const owner = await server.signIn({ user: rows.users });
  const { items, unread } = await owner.must('GET', '/notices');
  assert.deepEqual([unread, items.map(({ id }) => id)], [1, [rows.notices.id]]);
});
