import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noticeDue } from '../../domain/records/reminderNotices.js';
import { createInAppNotifier } from './createInAppNotifier.js';

const REMINDER = { id: 'a', source: 'custom', title: 'Loan', dueDate: '2027-01-20', leadDays: 7 };
const [BEFORE, LEAD, DUE] = ['12', '13', '20'].map((day) => `2027-01-${day}T05:00:00.000Z`);

function setUp(start) {
  const world = { online: false, socketOpen: false, foreground: true, now: BEFORE, ...start };
  const shown = [];
  let kept = null;
  function open() {
    const notifier = createInAppNotifier({
      show: ({ type }) => shown.push(type),
      connection: () => world,
      now: () => world.now,
      wasShownElsewhere: () => world.shownElsewhere,
      memory: { load: async () => kept, save: (entries) => (kept = entries) },
    });
    notifier.schedule(REMINDER);
    return notifier;
  }
  return { world, shown, open, notifier: open() };
}

test('offline, a reminder shows once: not again after a restart, nor from the server', async () => {
  const { world, shown, open, notifier } = setUp();
  await notifier.showDue();
  assert.deepEqual(shown, []);
  world.now = LEAD;
  await notifier.showDue();
  await open().showDue();
  await open().showFromServer(noticeDue(REMINDER, LEAD));
  assert.deepEqual(shown, ['reminder.custom.ahead']);

  notifier.cancel(REMINDER.id);
  world.now = DUE;
  await notifier.showDue();
  assert.equal(shown.length, 1);
});

test('online, the server tells, and losing the network later repeats nothing', async () => {
  const { world, shown, notifier } = setUp({ online: true, socketOpen: true, now: LEAD });
  await notifier.showDue();
  Object.assign(world, { online: false, socketOpen: false });
  await notifier.showDue();
  assert.deepEqual(shown, []);
  await notifier.showFromServer(noticeDue(REMINDER, LEAD));
  assert.equal(shown.length, 1);
});

test('what the phone has shown by itself gets no banner', async () => {
  const { shown, notifier } = setUp({ now: DUE, shownElsewhere: true });
  await notifier.showDue();
  await notifier.showFromServer(noticeDue(REMINDER, DUE));
  assert.deepEqual(shown, []);
});
