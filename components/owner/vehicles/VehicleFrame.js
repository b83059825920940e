import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { vehicleName } from '../../../domain/vehicleName.js';
import { UpdateOdometerSheet } from '../history/UpdateOdometerSheet';
import { Plate } from '../../ui/Plate';
import { Screen } from '../../ui/Screen';
import { currentOdometerKm } from '../../../domain/records/odometer.js';
import { useFormat } from '../../../hooks/useFormat';

/** The header around a vehicle's tabs. */
export function VehicleFrame({ standing, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  // Null until first asked for, so that the sheet's form does not slow the screen's opening.
  const [updating, setUpdating] = useState(null);
  const { vehicle, access } = standing;
  const facts = [
    vehicle.year,
    vehicle.fuel && t(`fuel.${vehicle.fuel}`),
    format.km(currentOdometerKm(standing)),
  ];
  const link = (icon, label, screen) => ({
    icon,
    label,
    onPress: () => navigation.navigate(screen, { vehicleId: vehicle.id }),
  });

  return (
    <Screen
      scroll={false}
      title={vehicleName(vehicle)}
      subtitle={facts.filter(Boolean).join(' · ')}
      right={<Plate plate={vehicle.plate} />}
      actions={[
        {
          icon: 'speedometer-outline',
          label: t('vehicles.updateOdometer'),
          onPress: () => setUpdating(true),
        },
        link('people-outline', t('sharing.title'), 'VehicleSharing'),
        may(access, 'keep') && link('create-outline', t('vehicles.edit'), 'VehicleForm'),
      ]}
    >
      {children}
      {updating !== null && (
        <UpdateOdometerSheet
          vehicleId={vehicle.id}
          visible={updating}
          onClose={() => setUpdating(false)}
        />
      )}
    </Screen>
  );
}
