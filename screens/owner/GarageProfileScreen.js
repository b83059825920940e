import { useTranslation } from 'react-i18next';
import { OpenPill, usePriceText } from '../../components/owner/garages/GarageCard';
import { GarageNotListed } from '../../components/owner/garages/GarageNotListed';
import { OpeningHours } from '../../components/owner/garages/OpeningHours';
import { hasStreets, PinMap } from '../../components/places/PinMap';
import { LatestReviews } from '../../components/providers/LatestReviews';
import { VerifiedPill } from '../../components/providers/ProviderCard';
import { Rating } from '../../components/providers/Rating';
import { Button } from '../../components/ui/Button';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryState } from '../../components/ui/QueryState';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { serviceLabel } from '../../domain/garages/services.js';
import { useGarage } from '../../hooks/owner/useGarages';

function Profile({ garage, onBook }) {
  const { t } = useTranslation();
  const priceText = usePriceText();
  return (
    <>
      <Card>
        <Row wrap>
          <VerifiedPill />
          <OpenPill garage={garage} />
          <Rating provider={garage} />
        </Row>
        <Text variant="caption">{t('garages.verifiedMeans')}</Text>
      </Card>
      <SectionTitle>{t('garages.services')}</SectionTitle>
      <Card list>
        {garage.services.map((service) => (
          <ListRow
            key={service.id}
            title={serviceLabel(service.name, t)}
            subtitle={priceText(service)}
            onPress={() => onBook(service.name)}
          />
        ))}
      </Card>
      <SectionTitle>{t('garages.hours')}</SectionTitle>
      <OpeningHours schedule={garage} />
      {hasStreets ? (
        <PinMap height={180} pins={[{ ...garage, label: garage.businessName }]} />
      ) : null}
      <LatestReviews providerId={garage.id} />
    </>
  );
}

export default function GarageProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { garageId, vehicleId, faultId, service: wanted } = route.params;
  const query = useGarage(garageId);
  const garage = query.data;

  const book = (service) =>
    navigation.navigate('BookingForm', { garageId, vehicleId, faultId, service });

  if (query.error?.reason === 'not_found') {
    return <GarageNotListed wanted={{ vehicleId, faultId, service: wanted }} />;
  }
  return (
    <Screen
      title={garage?.businessName ?? t('providers.role.garage')}
      subtitle={garage?.address}
      footer={
        garage && (
          <Row>
            <CallButton grow phone={garage.phone} />
            <Button
              grow
              icon="calendar-outline"
              label={t('bookings.book')}
              onPress={() => book(wanted)}
            />
          </Row>
        )
      }
    >
      <QueryState query={query}>{(loaded) => <Profile garage={loaded} onBook={book} />}</QueryState>
    </Screen>
  );
}
