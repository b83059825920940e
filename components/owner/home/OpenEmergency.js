import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFollowedEmergencyId } from '../../../hooks/useEmergency';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** The way back to a request for help, which goes on sharing the position while it is open. */
export function OpenEmergency() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useFollowedEmergencyId();
  if (!id) return null;
  return (
    <Card list>
      <ListRow
        icon="warning"
        tone="bad"
        title={t('home.openEmergency')}
        onPress={() => navigation.navigate('EmergencyRequest', { id })}
      />
    </Card>
  );
}
