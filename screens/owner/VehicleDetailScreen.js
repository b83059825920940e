import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Plate } from '../../components/ui/Plate';
import { Screen } from '../../components/ui/Screen';
import { currentOdometerKm } from '../../domain/records/odometer.js';
import { useFormat } from '../../hooks/useFormat';

/** The header around a vehicle's tabs. */
export default function VehicleDetailScreen({ standing, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { vehicle, isOwner } = standing;
  const facts = [vehicle.year, t(`fuel.${vehicle.fuel}`), format.km(currentOdometerKm(standing))];
  const link = (icon, label, screen) => ({
    icon,
    label,
    onPress: () => navigation.navigate(screen, { vehicleId: vehicle.id }),
  });

  return (
    <Screen
      scroll={false}
      title={`${vehicle.make} ${vehicle.model}`}
      subtitle={facts.filter(Boolean).join(' · ')}
      right={<Plate plate={vehicle.plate} />}
      actions={[
        isOwner && link('share-outline', t('vehicles.share'), 'VehicleSharing'),
        isOwner && link('create-outline', t('vehicles.edit'), 'VehicleForm'),
      ]}
    >
      {children}
    </Screen>
  );
}
