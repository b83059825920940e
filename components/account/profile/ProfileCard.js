import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/account/useProfile';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

export function ProfileCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { displayName, phone, email } = useUser();
  const contactRow = (kind, icon, value) => (
    <ListRow
      icon={icon}
      title={value ? t(`account.contact.${kind}`) : t(`account.contact.add.${kind}`)}
      subtitle={value || t('account.contact.whySecond')}
      onPress={() => navigate('Contact', { kind })}
    />
  );
  return (
    <Card list>
      <ListRow
        icon="person-outline"
        title={t('account.name.label')}
        subtitle={displayName}
        onPress={() => navigate('EditName')}
      />
      {contactRow('phone', 'call-outline', format.phone(phone))}
      {contactRow('email', 'mail-outline', email)}
    </Card>
  );
}
