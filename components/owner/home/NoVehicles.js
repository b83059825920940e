import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordsStatus } from '../../../hooks/useVehicleRecords';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { QueryFallback } from '../../ui/QueryState';

export function NoVehicles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useRecordsStatus();
  if (status.isLoading) return <Loading />;
  if (status.error) return <QueryFallback query={status} />;
  return (
    <Card>
      <EmptyState
        icon="car-sport-outline"
        title={t('home.first')}
        message={t('home.firstHelp')}
        action={{
          icon: 'add',
          label: t('vehicles.add'),
          onPress: () => navigation.navigate('VehicleForm'),
        }}
      />
    </Card>
  );
}
