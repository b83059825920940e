import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from '../../context/dialogs';
import { messageLinks } from '../../domain/invitations.js';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const ICONS = { whatsapp: 'chatbubble-outline', sms: 'chatbox-outline', email: 'mail-outline' };

/** Hands `text` to the user's own WhatsApp, SMS or e-mail, addressed `to` a `phone` or an `email`. */
export function SendTextSheet({ to, text, ...sheet }) {
  const { t } = useTranslation();
  const open = (url) =>
    Linking.openURL(url).catch(() => toast(t('invitations.cannotOpen'), { tone: 'bad' }));
  return (
    <Sheet {...sheet}>
      <Card inset>
        <Text selectable>{text}</Text>
      </Card>
      {Object.entries(messageLinks(to, text)).map(([way, url], at) => (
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
