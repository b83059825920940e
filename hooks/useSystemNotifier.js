import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../store/connection';
import { systemNotifier, useSystemPermission } from '../store/notifiers/systemNotifier';
import { useSession } from '../store/session';
import { openLink } from '../utils/links';
import { storage } from '../utils/storage';

const ASKED_KEY = 'askedToNotify';

async function askOnce() {
  if (await storage.get(ASKED_KEY)) return;
  await storage.set(ASKED_KEY, true);
  await systemNotifier.registerDevice({ ask: true });
}

/** Keeps the phone's own notifications equal to these reminders, which are null until loaded. */
export function useSystemNotifier(reminders) {
  const { language } = useTranslation().i18n;
  const isWanted = useSession(({ user }) => user?.remindersOnDevice !== false);
  const foreground = useConnection((connection) => connection.foreground);
  const canAsk = useSystemPermission(
    (permission) => !permission?.granted && permission?.canAskAgain,
  );
  const hasSomethingToTell = isWanted && reminders?.length > 0;

  useEffect(() => systemNotifier.onTap(openLink), []);

  useEffect(() => {
    if (!reminders) return;
    // Each time, since the permission may have changed in the phone's settings meanwhile.
    systemNotifier.registerDevice();
    const wanted = isWanted ? reminders : [];
    const wantedIds = new Set(wanted.map(({ id }) => id));
    for (const id of systemNotifier.scheduledIds()) {
      if (!wantedIds.has(id)) systemNotifier.cancel(id);
    }
    wanted.forEach(systemNotifier.schedule);
  }, [reminders, isWanted, language, foreground]);

  // The question makes sense to someone who has just got their first reminder.
  useEffect(() => {
    if (hasSomethingToTell && canAsk) askOnce().catch(console.warn);
  }, [hasSomethingToTell, canAsk]);
}
