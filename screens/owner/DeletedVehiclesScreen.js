import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Plate } from '../../components/ui/Plate';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { toast } from '../../context/dialogs';
import { restorableUntil } from '../../domain/records/applyEdit.js';
import { RESTORE_DAYS } from '../../domain/records/resources/vehicles.js';
import { vehicleName } from '../../domain/vehicleName.js';
import { useVehicleEdits } from '../../hooks/owner/useVehicleEdits';
import { useFormat } from '../../hooks/useFormat';
import { useDeletedVehicleRecords } from '../../hooks/useVehicleRecords';

export default function DeletedVehiclesScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { restore } = useVehicleEdits();
  const vehicles = useDeletedVehicleRecords().map(({ vehicle }) => vehicle);

  async function bringBack({ id, plate, soldOn }) {
    await restore(id);
    toast(t('vehicles.restored', { plate: format.plate(plate) }));
    navigation.replace(soldOn ? 'SoldVehicle' : 'VehicleDetail', { vehicleId: id });
  }

  return (
    <Screen scroll={false} title={t('vehicles.deletedList')}>
      <QueryList
        items={vehicles}
        empty={{
          icon: 'trash-outline',
          title: t('vehicles.noneDeleted'),
          message: t('vehicles.noneDeletedHelp', { days: RESTORE_DAYS }),
        }}
        renderItem={(vehicle) => (
          <Card>
            <ListRow
              title={vehicleName(vehicle)}
              subtitle={t('vehicles.restoreUntil', { date: format.date(restorableUntil(vehicle)) })}
              right={<Plate plate={vehicle.plate} />}
            />
            <Button
              label={t('vehicles.restore')}
              aria-label={t('vehicles.restoreNamed', { plate: format.plate(vehicle.plate) })}
              onPress={() => bringBack(vehicle)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
