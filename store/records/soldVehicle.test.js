import assert from 'node:assert/strict';
import { test } from 'node:test';
import en from '../../locales/en/sales.js';
import sw from '../../locales/sw/sales.js';
import { inviteAndAccept } from '../../server/samples/invitations.js';
import { photo, shareOneServer } from '../testing/household.js';

const { server, withVehicle } = await shareOneServer();

/** A phone saves a service and a paper offline, while `sell` happens elsewhere. */
async function soldMeanwhile(sell) {
  const home = await withVehicle();
  const { account, phone, vehicle } = home;
  await phone.addService(vehicle, { description: 'Brake pads' });
  await phone.addPaper(vehicle, {}, photo);
  await sell(account, vehicle);
  await phone.sync();
  await phone.restart();
  await phone.sync();
  const edits = phone.edits();
  assert.deepEqual(
    edits.map(({ state, refusal, correctable }) => [state, refusal.reason, correctable]),
    Array(2).fill(['refused', 'vehicle_sold', false]),
  );
  assert.equal(edits[0].fields.description, 'Brake pads');
  return home;
}

test('edits refused by a sale stay on the phone, and go through once it is undone', async () => {
  const { account, phone, vehicle, held } = await soldMeanwhile((seller, { id }) =>
    seller.create(`/vehicles/${id}/sale`, {}),
  );
  await account.must('DELETE', `/vehicles/${vehicle.id}/sale`);
  for (const { key } of phone.edits()) await phone.retry(key);
  await phone.sync();
  const [{ serviceRecords, documents }] = await held();
  assert.deepEqual([serviceRecords.length, phone.edits()], [1, []]);
  assert.equal((await account.get(documents[0].fileUrl)).status, 200);
});

test('they stay too when a buyer has the record, and say why in both languages', async () => {
  const buyer = await server.signUp();
  const { phone } = await soldMeanwhile((seller, { id }) =>
    inviteAndAccept(seller, buyer, { kind: 'sale', subjectId: id }),
  );
  assert.deepEqual((await buyer.must('GET', '/service-records')).items, []);
  const { reason } = phone.edits()[0].refusal;
  assert.match(en.errors[reason], /marked as sold/);
  assert.match(sw.errors[reason], /limeuzwa/);
});
