import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDriver } from '../../../hooks/driver/useDrivers';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';

/** Draws the screen `children(driver)` once the driver has loaded. */
export function ForListedDriver({ driverId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDriver(driverId);
  if (query.data?.dailyRateTzs) return children(query.data);

  const isUnlisted = query.data || query.error?.reason === 'not_found';
  const findAnother = { label: t('drivers.hire'), onPress: () => navigation.popTo('DriverSearch') };
  return (
    <Screen title={t('providers.role.driver')}>
      {isUnlisted ? (
        <EmptyState icon="person-outline" title={t('drivers.notListed')} action={findAnother} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
