import { useTranslation } from 'react-i18next';
import { useDeviceNotifications } from '../../../hooks/useDeviceNotifications';
import { Notice } from '../../ui/Notice';

/** Shown only on a phone that may not notify. */
export function DevicePermissionNotice() {
  const { t } = useTranslation();
  const { isBlocked, canAsk, allow } = useDeviceNotifications();
  if (!isBlocked) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('reminders.device.title')}
      message={t(canAsk ? 'reminders.device.ask' : 'reminders.device.refused')}
      action={{
        label: t(canAsk ? 'reminders.device.allow' : 'reminders.device.openSettings'),
        onPress: allow,
      }}
    />
  );
}
