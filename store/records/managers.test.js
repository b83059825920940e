// What a phone holds while, and after, its holder manages a fleet.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isKeptByMany } from '../../domain/records/authors.js';
import { photo, shareOneServer } from '../testing/household.js';

const { withVehicle, join } = await shareOneServer();

test("a phone keeps the names of those who made entries, also a former manager's", async () => {
  const { account, phone, vehicle } = await withVehicle();
  const isShared = () => isKeptByMany(phone.records()[0], phone.getState().people);
  assert.equal(isShared(), false);
  const manager = await join(vehicle, 'manager');
  await manager.account.must('PATCH', '/me', { displayName: 'Karani' });
  await manager.phone.addPaper(vehicle, {}, photo);
  await manager.phone.sync();
  assert.deepEqual(manager.phone.getState().managed, [account.user.id]);
  await manager.end();

  await phone.sync();
  await phone.restart();
  assert.deepEqual(phone.getState().people, { [manager.account.user.id]: 'Karani' });
  assert.equal(isShared(), true);
});

const ENDINGS = {
  'the owner removes them': (owner, { user }) =>
    owner.must('DELETE', `/managers/${owner.user.id}/${user.id}`),
  'the owner deletes the account': (owner) => owner.must('DELETE', '/me'),
};
for (const [when, end] of Object.entries(ENDINGS)) {
  test(`when ${when}, the fleet leaves and an unsent edit says why it stays`, async () => {
    const { account, phone: ownersPhone, vehicle } = await withVehicle();
    await ownersPhone.addPaper(vehicle, {}, photo);
    await ownersPhone.sync();
    const { phone, account: manager } = await join(vehicle, 'manager');
    const { files } = phone.disk.mount(manager.user.id);
    await phone.syncFiles();
    assert.equal((await files.names()).length, 1);
    await phone.addService(vehicle, { description: 'Brakes' });
    await phone.addVehicle({ plate: 'T777MGR', managedFor: account.user.id });

    await end(account, manager);
    await phone.sync();
    await phone.syncFiles();
    assert.deepEqual([phone.records(), await files.names()], [[], []]);
    const { edits } = phone.getState();
    assert.deepEqual(
      edits.map(({ refusal, fields }) => [refusal.reason, fields.description ?? fields.plate]),
      [
        ['access_ended', 'Brakes'],
        ['access_ended', 'T777MGR'],
      ],
    );
  });
}
