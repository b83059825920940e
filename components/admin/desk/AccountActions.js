import { useTranslation } from 'react-i18next';
import { anyContact, CONTACT_WAIT_DAYS } from '../../../domain/desk.js';
import { useDeskAct } from '../../../hooks/admin/useDesk';
import { useFormat } from '../../../hooks/useFormat';
import { ReasonButton } from '../../providers/ReasonButton';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';

export function AccountActions({ account: { id, roles, suspendedAt, newContact } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const act = useDeskAct();
  const button = (name, path, props) => (
    <ReasonButton
      key={name}
      label={t(`desk.${name}.action`)}
      help={t(`desk.${name}.help`, { days: CONTACT_WAIT_DAYS })}
      onSend={({ reason, contact }) => act(`accounts/${id}/${path}`, { reason, ...contact })}
      {...props}
    />
  );

  if (suspendedAt) {
    return (
      <>
        <Notice tone="bad" message={t('desk.suspendedSince', { date: format.date(suspendedAt) })} />
        {button('reinstate', 'reinstate')}
      </>
    );
  }
  if (roles.includes('admin')) return <Notice message={t('errors.admin_account')} />;

  const more = {
    shape: { contact: anyContact },
    defaults: { contact: '' },
    fields: <TextField name="contact" label={t('desk.contact')} keypad="email" />,
  };
  const waiting = newContact && {
    contact: format.phone(newContact.value),
    at: format.dateTime(newContact.dueAt),
  };
  return (
    <>
      {waiting ? <Notice tone="warning" message={t('desk.contactWaits', waiting)} /> : null}
      {waiting ? button('cancel', 'new-contact/cancel') : button('give', 'new-contact', { more })}
      {button('suspend', 'suspend', { variant: 'danger' })}
    </>
  );
}
