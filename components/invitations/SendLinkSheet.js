import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { API_URL } from '../../constants/config';
import { toast } from '../../context/dialogs';
import { messageLinks } from '../../domain/invitations.js';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { offerText } from './offerText';

const ICONS = { whatsapp: 'chatbubble-outline', sms: 'chatbox-outline', email: 'mail-outline' };

/** Hands an invitation's link to the inviter's own WhatsApp, SMS or e-mail. */
export function SendLinkSheet({ invitation, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const contact = invitation.email ?? format.phone(invitation.phone);
  const text = t('invitations.message', {
    offer: offerText(invitation, t, format.language),
    contact,
    link: `${API_URL}/app/invitations/${invitation.id}`,
  });
  const open = (url) =>
    Linking.openURL(url).catch(() => toast(t('invitations.cannotOpen'), { tone: 'bad' }));
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('invitations.sendLink')}
      subtitle={t('invitations.sendLinkHelp', { contact })}
    >
      <Card inset>
        <Text selectable>{text}</Text>
      </Card>
      {Object.entries(messageLinks(invitation, text)).map(([way, url], at) => (
        <Button
          key={way}
          variant={at === 0 ? 'accent' : 'dark'}
          icon={ICONS[way]}
          label={t(`invitations.sendBy.${way}`)}
          onPress={() => void open(url)}
        />
      ))}
    </Sheet>
  );
}
