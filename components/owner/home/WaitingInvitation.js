import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReceivedInvitations } from '../../../hooks/useInvitations';
import { useNotices } from '../../../hooks/useNotices';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** Someone who joined to answer an invitation would otherwise only be asked to add a vehicle. */
export function WaitingInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoVehicle = useVehicleRecords().length === 0;
  const wasInvited = useNotices().items.some(({ type }) => type === 'invited');
  const { items } = useReceivedInvitations({ enabled: hasNoVehicle && wasInvited });
  if (!hasNoVehicle || items.length === 0) return null;
  return (
    <Card list>
      <ListRow
        icon="mail-open-outline"
        title={t('home.invited')}
        onPress={() => navigation.navigate('Invitations')}
      />
    </Card>
  );
}
