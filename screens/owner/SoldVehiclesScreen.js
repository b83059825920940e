import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Plate } from '../../components/ui/Plate';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { vehicleName } from '../../domain/vehicleName.js';
import { useFormat } from '../../hooks/useFormat';
import { useSoldVehicleRecords } from '../../hooks/useVehicleRecords';

export default function SoldVehiclesScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const vehicles = useSoldVehicleRecords().map(({ vehicle }) => vehicle);
  return (
    <Screen scroll={false} title={t('sales.past')}>
      <QueryList
        items={vehicles.sort((a, b) => b.soldOn.localeCompare(a.soldOn))}
        empty={{ icon: 'car-outline', title: t('sales.none'), message: t('sales.noneHelp') }}
        renderItem={(vehicle) => (
          <Card list>
            <ListRow
              title={vehicleName(vehicle)}
              subtitle={t('sales.soldOn', { date: format.date(vehicle.soldOn) })}
              right={<Plate plate={vehicle.plate} />}
              onPress={() => navigation.navigate('SoldVehicle', { vehicleId: vehicle.id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
