import { useTranslation } from 'react-i18next';
import { showError } from '../../../context/dialogs';
import { WORKING_ROLES } from '../../../domain/roles.js';
import { useChannels, useUpdateProfile, useUser } from '../../../hooks/account/useProfile';
import { DevicePermissionNotice } from '../../owner/reminders/DevicePermissionNotice';
import { HibernationNotice } from '../../owner/reminders/HibernationNotice';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';

function NotificationSwitch({ name }) {
  const { t } = useTranslation();
  const user = useUser();
  const { mutate, isPending, variables } = useUpdateProfile();
  return (
    <SwitchRow
      label={t(`account.switches.${name}`)}
      hint={t(`account.switchHints.${name}`)}
      value={isPending ? variables[name] : user[name]}
      disabled={isPending}
      onChange={(value) => mutate({ [name]: value }, { onError: showError })}
    />
  );
}

/** Only the switches that would do something for this account on this server. */
export function NotificationSwitches() {
  const { roles } = useUser();
  const { sms, email } = useChannels().data ?? {};
  const names = [
    'remindersOnDevice',
    sms && 'remindersBySms',
    email && 'remindersByEmail',
    sms && 'updatesBySms',
    sms && roles.some((role) => WORKING_ROLES.includes(role)) && 'requestsBySms',
  ].filter(Boolean);
  return (
    <>
      <DevicePermissionNotice />
      <Card list>
        {names.map((name) => (
          <NotificationSwitch key={name} name={name} />
        ))}
      </Card>
      <HibernationNotice />
    </>
  );
}
