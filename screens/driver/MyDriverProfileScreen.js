import { useTranslation } from 'react-i18next';
import { ListingNotices } from '../../components/driver/drivers/ListingNotices';
import { DriverFacts } from '../../components/owner/drivers/DriverCard';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useDriver } from '../../hooks/driver/useDrivers';
import { useFormat } from '../../hooks/useFormat';

function Profile({ provider, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={provider.businessName} subtitle={provider.address}>
      <ListingNotices provider={provider} />
      <QueryState query={useDriver(provider.id)}>
        {(driver) => (driver.dailyRateTzs ? <DriverFacts driver={driver} /> : null)}
      </QueryState>
      <Card list>
        <ListRow
          icon="create-outline"
          title={t('drivers.editProfile')}
          onPress={() => navigation.navigate('DriverProfileForm')}
        />
        <ListRow
          icon="id-card-outline"
          title={t('drivers.licenceAndContact')}
          subtitle={t('papers.expiresOn', { date: format.date(provider.licenceExpiryDate) })}
          onPress={() => navigation.navigate('ProviderForm', { role: 'driver' })}
        />
        <ListRow
          icon="star-outline"
          title={t('reviews.title')}
          subtitle={t('reviews.count', { count: provider.ratingCount })}
          onPress={() => navigation.navigate('ProviderReviews', { providerId: provider.id })}
        />
      </Card>
    </Screen>
  );
}

export default function MyDriverProfileScreen({ navigation }) {
  return (
    <ProviderGate role="driver">
      {(provider) => <Profile provider={provider} navigation={navigation} />}
    </ProviderGate>
  );
}
