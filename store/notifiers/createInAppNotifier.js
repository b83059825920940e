import { asOneNotice, itemsOf } from '../../domain/noticeGroups.js';
import { nextNoticeAt, noticeDue } from '../../domain/records/reminderNotices.js';
import { toInstant } from '../../domain/time.js';

const MOST_REMEMBERED = 2000;
const SHOWN = 'shown';
const LEFT_TO_SERVER = 'left';

/**
 * The Notifier that shows banners: the server's notices as they come, and while offline the
 * reminders that come due. It needs no permission. `memory` is `{ load, save }`, and
 * `wasShownElsewhere(notice)` says that the phone's own notification came first.
 */
export function createInAppNotifier({ show, connection, wasShownElsewhere, memory, now }) {
  const reminders = new Map();
  const lastChecks = new WeakMap();
  let handled = null;
  let loading;

  function remember(notices, how) {
    if (notices.length === 0) return;
    for (const { key } of notices) handled.set(key, how);
    memory.save([...handled].slice(-MOST_REMEMBERED));
  }

  /** A fleet has a thousand reminders, so each is looked at again only when its next notice is due. */
  function newlyDue(reminder, instant) {
    const last = lastChecks.get(reminder);
    if (last?.at <= instant && (last.next === null || instant < last.next)) return null;
    lastChecks.set(reminder, { at: instant, next: nextNoticeAt(reminder, instant) });
    return noticeDue(reminder, instant);
  }

  function registerDevice() {
    loading ??= memory.load().then((entries) => (handled = new Map(entries)));
    return loading;
  }

  return {
    registerDevice,
    schedule: (reminder) => reminders.set(reminder.id, reminder),
    cancel: (id) => reminders.delete(id),

    async showDue() {
      await registerDevice();
      const { online, socketOpen, foreground } = connection();
      if (!foreground || (online && !socketOpen)) return;
      const instant = toInstant(now());
      const due = [...reminders.values()]
        .map((reminder) => newlyDue(reminder, instant))
        .filter((notice) => notice && !handled.has(notice.key));
      if (online) return remember(due, LEFT_TO_SERVER);
      const unseen = due.filter((notice) => !wasShownElsewhere(notice));
      remember(due, SHOWN);
      if (unseen.length > 0) show(asOneNotice(unseen));
    },

    async showFromServer(notice) {
      await registerDevice();
      if (itemsOf(notice).every(({ key }) => handled.get(key) === SHOWN)) return;
      if (notice.type.startsWith('reminder.')) remember(itemsOf(notice), SHOWN);
      show(notice);
    },
  };
}
