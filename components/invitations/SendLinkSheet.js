import { useTranslation } from 'react-i18next';
import { API_URL } from '../../constants/config';
import { useFormat } from '../../hooks/useFormat';
import { offerText } from './offerText';
import { SendTextSheet } from './SendTextSheet';

export function SendLinkSheet({ invitation, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const contact = invitation.email ?? format.phone(invitation.phone);
  const text = t('invitations.message', {
    offer: offerText(invitation, t, format.language),
    contact,
    link: `${API_URL}/app/invitations/${invitation.id}`,
  });
  return (
    <SendTextSheet
      visible={visible}
      onClose={onClose}
      title={t('invitations.sendLink')}
      subtitle={t('invitations.sendLinkHelp', { contact })}
      to={invitation}
      text={text}
    />
  );
}
