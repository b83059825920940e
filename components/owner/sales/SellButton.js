import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { useVehicleRecord } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';

export function SellButton({ vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!may(useVehicleRecord(vehicleId)?.access, 'dispose')) return null;
  const open = () => navigation.navigate('SellVehicle', { vehicleId });
  return <Button variant="quiet" icon="exit-outline" label={t('sales.start')} onPress={open} />;
}
