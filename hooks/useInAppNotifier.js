import { useEffect, useState } from 'react';
import { toast } from '../context/dialogs';
import { noticeText } from '../domain/noticeText.js';
import { SECOND, toInstant } from '../domain/time.js';
import { accountPrefix } from '../store/accountKeys.js';
import { currentMillis } from '../store/clock';
import { useConnection } from '../store/connection';
import { createInAppNotifier } from '../store/notifiers/createInAppNotifier.js';
import { useSystemPermission } from '../store/notifiers/systemNotifier';
import { currentAccountId, useSession } from '../store/session';
import { i18n, loadAllTexts } from '../utils/i18n';
import { openLink } from '../utils/links';
import { storage } from '../utils/storage';
import { useMarkNoticesRead } from './useNotices';
import { useRealtimeEvent } from './useRealtimeEvent';

const CHECK_EVERY_MS = 20 * SECOND;

function openNotifier(markRead) {
  const key = `${accountPrefix(currentAccountId())}announced`;
  let inFrontSince = toInstant(currentMillis());

  async function show(notice) {
    function open() {
      if (notice.id) markRead({ ids: [notice.id] });
      openLink(notice.link ?? 'notices');
    }
    const look = { tone: 'accent', icon: 'notifications', onPress: open };
    // A notice can name any text.
    await loadAllTexts().catch(console.warn);
    toast(noticeText(notice, i18n.t, i18n.language), look);
  }

  const notifier = createInAppNotifier({
    show,
    now: currentMillis,
    connection: useConnection.getState,
    wasShownElsewhere: ({ at }) =>
      at < inFrontSince &&
      useSession.getState().user?.remindersOnDevice !== false &&
      useSystemPermission.getState()?.granted,
    // Without the memory, a banner is at worst shown again.
    memory: {
      load: () => storage.get(key).catch(() => null),
      save: (entries) => storage.set(key, entries).catch(() => {}),
    },
  });

  function watch() {
    const timer = setInterval(notifier.showDue, CHECK_EVERY_MS);
    const stop = useConnection.subscribe((now, before) => {
      if (now.foreground && !before.foreground) inFrontSince = toInstant(currentMillis());
      notifier.showDue();
    });
    return () => {
      clearInterval(timer);
      stop();
    };
  }

  return { ...notifier, watch };
}

/** Shows banners for the server's notices, and for these reminders while offline. */
export function useInAppNotifier(reminders) {
  const { mutate: markRead } = useMarkNoticesRead();
  const [notifier] = useState(() => openNotifier(markRead));
  const permission = useSystemPermission();

  // An event too large for the database to carry arrives as a bare id.
  useRealtimeEvent('notice.created', (notice) => notice.type && notifier.showFromServer(notice));
  useEffect(() => notifier.watch(), [notifier]);

  useEffect(() => {
    // The permission tells whether the phone has told of them already.
    if (!reminders || permission === undefined) return undefined;
    reminders.forEach(notifier.schedule);
    notifier.showDue();
    return () => reminders.forEach(({ id }) => notifier.cancel(id));
  }, [notifier, reminders, permission]);
}
