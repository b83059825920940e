import { useTranslation } from 'react-i18next';
import { useChannels, useUpdateProfile, useUser } from '../../../hooks/account/useProfile';
import { useCanHibernate, useHibernationOffer } from '../../../hooks/useHibernation';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

function Offer({ once }) {
  const { t } = useTranslation();
  const { isAnswered, dismiss, openSetting } = useHibernationOffer();
  const canText = useChannels().data?.sms;
  const { remindersBySms } = useUser();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  // Whoever gets an SMS misses nothing.
  if (once && (isAnswered || (canText && remindersBySms))) return null;
  return (
    <Notice
      tone="neutral"
      icon="moon-outline"
      title={t('reminders.hibernation.title')}
      message={t('reminders.hibernation.message')}
    >
      <Button variant="dark" label={t('reminders.device.openSettings')} onPress={openSetting} />
      {canText && !remindersBySms ? (
        <Button
          variant="link"
          label={t('reminders.hibernation.useSms')}
          onPress={() => updateProfile({ remindersBySms: true })}
        />
      ) : null}
      {once ? (
        <Button variant="link" label={t('reminders.hibernation.hide')} onPress={dismiss} />
      ) : null}
    </Notice>
  );
}

/** Shown only on a phone that pauses unused apps. With `once`, only until it is answered. */
export function HibernationNotice({ once }) {
  return useCanHibernate() ? <Offer once={once} /> : null;
}
