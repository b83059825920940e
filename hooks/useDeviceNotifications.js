import { Linking } from 'react-native';
import { systemNotifier, useSystemPermission } from '../store/notifiers/systemNotifier';
import { useSession } from '../store/session';

/** `isBlocked`: the user wants reminders from the phone itself, and the system does not allow them. */
export function useDeviceNotifications() {
  const permission = useSystemPermission();
  const isWanted = useSession(({ user }) => user?.remindersOnDevice !== false);
  const canAsk = Boolean(permission?.canAskAgain);
  return {
    isBlocked: isWanted && permission?.granted === false,
    canAsk,
    allow: () => (canAsk ? systemNotifier.registerDevice({ ask: true }) : Linking.openSettings()),
  };
}
