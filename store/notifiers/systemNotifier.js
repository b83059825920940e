// The Notifier that works with the app closed: local notifications, with no token and no network.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { groupedByTime } from '../../domain/noticeGroups.js';
import { noticeText } from '../../domain/noticeText.js';
import { noticesAhead } from '../../domain/records/reminderNotices.js';
import { dateInTanzania, instantInTanzania, millisOf, toInstant } from '../../domain/time.js';
import { i18n } from '../../utils/i18n';
import { perRecord } from '../../utils/perRecord.js';
import { currentMillis, useClockOffset } from '../clock';
import { useConnection } from '../connection';

const CHANNEL = 'reminders';
// iOS keeps 64 pending notifications for an app, and Android 500 alarms.
const MOST_PENDING = Platform.OS === 'ios' ? 64 : 250;
const REPEATS_AHEAD = 12;
// Asked only while the app is in front, where its own banner says the same.
const NOT_SHOWN = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** `{ granted, canAskAgain }`, or undefined until it is known. */
export const useSystemPermission = create(() => undefined);

const reminders = new Map();
// Android drops the alarms of an app that is force-stopped, yet expo-notifications still lists
// them as pending. So only those set since the app started are trusted.
const setSinceStart = new Set();
let queue = Promise.resolve();
let isUpdateWaiting = false;

function inTurn(work) {
  queue = queue.then(work).catch(console.warn);
  return queue;
}

const noticesFrom = perRecord((reminder, day) =>
  noticesAhead(reminder, instantInTanzania(day, '00:00'), REPEATS_AHEAD),
);

function wantedRequests() {
  const now = currentMillis();
  // The system fires an alarm by the phone's own clock.
  const offset = useClockOffset.getState();
  const [today, instant] = [dateInTanzania(now), toInstant(now)];
  const notices = [...reminders.values()]
    .flatMap((reminder) => noticesFrom(reminder, today))
    .filter(({ at }) => at > instant);
  return groupedByTime(notices)
    .slice(0, MOST_PENDING)
    .map((notice) => ({
      identifier: notice.key,
      content: {
        title: i18n.t('reminders.untitled.custom'),
        body: noticeText(notice, i18n.t, i18n.language),
        sound: true,
        data: { link: notice.link, at: notice.at, offset },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: millisOf(notice.at) - offset,
        channelId: CHANNEL,
      },
    }));
}

const fingerprint = ({ identifier, content }) =>
  `${identifier} ${content.data?.at} ${content.data?.offset} ${content.data?.link} ${content.body}`;

async function update() {
  isUpdateWaiting = false;
  const permission = useSystemPermission.getState();
  if (!permission) return;
  const { foreground } = useConnection.getState();
  const wanted = permission.granted ? wantedRequests() : [];
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const [isWanted, isPending] = [wanted, pending].map((list) => new Set(list.map(fingerprint)));
  for (const request of pending) {
    // Android may deliver one a little late, and nobody is looking at the app's banner.
    const isOnItsWay = !foreground && millisOf(request.content.data?.at) <= currentMillis();
    if (isWanted.has(fingerprint(request)) || isOnItsWay) continue;
    await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const request of wanted) {
    if (isPending.has(fingerprint(request)) && setSinceStart.has(request.identifier)) continue;
    await Notifications.scheduleNotificationAsync(request).catch(console.warn);
    setSinceStart.add(request.identifier);
  }
}

/** Many changes in one go make one pass over the system's list. */
function updateSoon() {
  if (isUpdateWaiting) return;
  isUpdateWaiting = true;
  inTurn(update);
}

useClockOffset.subscribe(updateSoon);

async function readPermission() {
  // Android 13 shows its question only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('reminders.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  useSystemPermission.setState(await Notifications.getPermissionsAsync());
}

export const systemNotifier = {
  /** Call before the first `schedule`. With `ask`, the system's question is shown if it can be. */
  async registerDevice({ ask = false } = {}) {
    Notifications.setNotificationHandler({ handleNotification: async () => NOT_SHOWN });
    await inTurn(readPermission);
    const permission = useSystemPermission.getState();
    if (ask && !permission?.granted && permission?.canAskAgain) {
      useSystemPermission.setState(await Notifications.requestPermissionsAsync());
    }
    updateSoon();
  },

  schedule(reminder) {
    reminders.set(reminder.id, reminder);
    updateSoon();
  },

  cancel(id) {
    reminders.delete(id);
    updateSoon();
  },

  scheduledIds: () => [...reminders.keys()],

  /** Leaves nothing of an account on the phone, not even in the tray. */
  clear() {
    reminders.clear();
    setSinceStart.clear();
    inTurn(Notifications.cancelAllScheduledNotificationsAsync);
    inTurn(Notifications.dismissAllNotificationsAsync);
  },

  /** Calls `open(link)` for each tap on a notification, also for the one that started the app. */
  onTap(open) {
    function follow(response) {
      const link = response?.notification.request.content.data?.link;
      if (!link) return;
      Notifications.clearLastNotificationResponse();
      open(link);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    follow(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
