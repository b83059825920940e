import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useVehicleRecord } from '../../../hooks/useVehicleRecords';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { entryName } from '../sync/entryName';

const LOOKS = {
  create: { icon: 'add', tone: 'good' },
  update: { icon: 'create-outline' },
  delete: { icon: 'trash-outline', tone: 'bad' },
};

export function ChangeCard({ change }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { vehicleId, plate, resource, action, about, displayName, at } = change;
  const isDeleted = useVehicleRecord(vehicleId)?.vehicle.deletedAt;
  const joined = (...parts) => parts.filter(Boolean).join(' · ');
  return (
    <Card list>
      <ListRow
        {...LOOKS[action]}
        title={joined(format.plate(plate), t(`sync.edit.${resource}.${action}`))}
        subtitle={joined(
          entryName(about, t),
          displayName ?? t('managers.someoneGone'),
          format.dateTime(at),
        )}
        onPress={() =>
          isDeleted
            ? navigation.navigate('DeletedVehicles')
            : navigation.navigate('VehicleDetail', { vehicleId })
        }
      />
    </Card>
  );
}
