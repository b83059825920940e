import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useSystemPermission } from '../store/notifiers/systemNotifier';
import { useSession } from '../store/session';
import { storage } from '../utils/storage';

const ANSWERED = 'hibernationAnswered';
const ANDROID_12 = 31;

/** Whether this phone drops the alarms that it holds when the app goes unopened for months. */
export function useCanHibernate() {
  const isGranted = useSystemPermission()?.granted;
  const isWanted = useSession(({ user }) => user?.remindersOnDevice !== false);
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12 && isGranted && isWanted;
}

/** The app cannot read the switch, so it remembers only that the owner has answered its offer. */
export function useHibernationOffer() {
  const [isAnswered, setIsAnswered] = useState(true);
  useEffect(() => {
    storage.get(ANSWERED).then((stored) => setIsAnswered(Boolean(stored)), console.warn);
  }, []);

  function dismiss() {
    setIsAnswered(true);
    storage.set(ANSWERED, true).catch(console.warn);
  }

  // The app's details page: where AndroidX's createManageUnusedAppRestrictionsIntent leads too.
  const openSetting = () => Linking.openSettings().then(dismiss);
  return { isAnswered, dismiss, openSetting };
}
