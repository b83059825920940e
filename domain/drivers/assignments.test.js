import assert from 'node:assert/strict';
import { test } from 'node:test';
import { driverOn, handoverEdits, licenceHolder, peopleAmong } from './assignments.js';

const turn = (id, fields) => ({ id, name: id, until: null, createdAt: id, ...fields });

test('the next driver ends the one before, who does not come back', () => {
  const record = {
    assignments: [
      turn('b', { since: '2026-03-01', until: '2026-05-31' }),
      turn('a', { since: '2026-01-01' }),
    ],
  };
  const days = ['2025-12-31', '2026-02-28', '2026-03-01', '2026-05-31', '2026-06-01'];
  assert.deepEqual(
    days.map((date) => driverOn(record, date)?.id),
    [undefined, 'a', 'b', 'b', undefined],
  );
  assert.deepEqual(handoverEdits(record, '2026-04-10')[0].fields, { until: '2026-04-09' });
  assert.deepEqual(handoverEdits(record, '2026-07-01'), []);
});

test('a name or a number alone does not make two drivers one', () => {
  const people = peopleAmong([
    turn('a', { name: 'Juma Ali', phone: '1', driverUserId: 'user' }),
    turn('b', { name: 'JUMA  ALI', phone: '1' }),
    turn('c', { name: 'Juma', driverUserId: 'user' }),
    turn('d', { name: 'Juma Ali', phone: '2' }),
    turn('e', { name: 'Said', phone: '1' }),
  ]);
  assert.deepEqual(
    people.map((all) => all.map(({ id }) => id).join('')),
    ['abc', 'd', 'e'],
  );
});

test('the licence last entered holds, also when it corrects a later date', () => {
  const typo = turn('a', { licenceExpiryDate: '2039-01-01', fileUrl: 'photo' });
  const corrected = turn('b', { licenceExpiryDate: '2029-01-01', licenceChangedAt: 'c' });
  assert.equal(licenceHolder([corrected, typo, turn('d')]), corrected);
  assert.equal(licenceHolder([typo, turn('e', { licenceExpiryDate: '2039-01-01' })]), typo);
});
