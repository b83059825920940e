import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/contact.js';
import { useSupportContact } from '../../../hooks/account/useSupportContact';
import { Text } from '../../ui/Text';

export function SupportLine() {
  const { t } = useTranslation();
  const contact = useSupportContact();
  if (!contact) return null;
  return (
    <Text align="center" color="secondary" selectable>
      {t('support.contact', { contact: formatPhone(contact) })}
    </Text>
  );
}
