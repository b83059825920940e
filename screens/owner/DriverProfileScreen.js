import { useTranslation } from 'react-i18next';
import { DriverFacts } from '../../components/owner/drivers/DriverCard';
import { ForListedDriver } from '../../components/owner/drivers/ForListedDriver';
import { LatestReviews } from '../../components/providers/LatestReviews';
import { VerifiedPill } from '../../components/providers/ProviderCard';
import { Rating } from '../../components/providers/Rating';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

export default function DriverProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { driverId } = route.params;
  const request = () => navigation.navigate('HireRequest', { driverId });
  return (
    <ForListedDriver driverId={driverId}>
      {(driver) => (
        <Screen
          title={driver.businessName}
          subtitle={driver.address}
          footer={<Button label={t('drivers.request')} onPress={request} />}
        >
          <DriverFacts driver={driver}>
            <Row wrap>
              <VerifiedPill />
              <Rating provider={driver} />
            </Row>
            <Text variant="caption">{t('drivers.verifiedMeans')}</Text>
          </DriverFacts>
          <LatestReviews providerId={driverId} />
        </Screen>
      )}
    </ForListedDriver>
  );
}
