import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordsStatus } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { QueryFallback } from '../../ui/QueryState';
import { Text } from '../../ui/Text';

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
      <Button
        variant="dark"
        icon="camera-outline"
        label={t('home.addInsurance')}
        onPress={() => navigation.navigate('CheckPapers')}
      />
      <Text variant="caption" align="center">
        {t('home.addInsuranceHelp')}
      </Text>
    </Card>
  );
}
