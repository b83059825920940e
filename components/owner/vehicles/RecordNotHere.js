import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordsStatus } from '../../../hooks/useVehicleRecords';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { QueryFallback } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';

/** The screen for a link to a record that the device does not hold, or not yet. */
export function RecordNotHere({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoading, syncing, caughtUp, problem, refetch } = useRecordsStatus();
  const home = { label: t('vehicles.goHome'), onPress: () => navigation.navigate('Home') };

  function body() {
    if (isLoading || (syncing && !caughtUp)) return <Loading />;
    if (!caughtUp) return <QueryFallback query={{ error: problem, refetch }} />;
    return <EmptyState icon="help-circle-outline" title={title} action={home} />;
  }
  return <Screen title={t('common.appName')}>{body()}</Screen>;
}
