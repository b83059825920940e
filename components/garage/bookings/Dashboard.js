import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useBookingCounts } from '../../../hooks/garage/useBookings';
import { NoticeBell } from '../../owner/reminders/NoticeBell';
import { RecheckNotice } from '../../providers/Standing';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { useColumn } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stat } from '../../ui/Stat';
import { BookingViews } from './BookingViews';

const TWO_LISTS_FROM = 800;
const ACCEPTED_VIEWS = ['today', 'upcoming', 'done'];
const UNKNOWN = '–';

function Figures({ garage, counts }) {
  const { t } = useTranslation();
  const bays = counts ? `${counts.baysBusy} / ${counts.bays}` : UNKNOWN;
  const rating = garage.ratingCount > 0 ? garage.ratingAvg.toFixed(1) : UNKNOWN;
  return (
    <Row>
      <Stat value={counts?.new ?? UNKNOWN} label={t('bookings.garage.toAnswer')} />
      <Stat value={bays} label={t('bookings.garage.bays.busy')} />
      <Stat value={rating} label={t('reviews.rating')} />
    </Row>
  );
}

/** On a laptop, new requests stay in sight beside the day's work. */
function TwoLists({ header, ...shared }) {
  return (
    <Row align="stretch" style={[useColumn(), styles.lists]}>
      <Column grow>
        <BookingViews {...shared} views={['new']} header={header} />
      </Column>
      <Column grow>
        <BookingViews {...shared} views={ACCEPTED_VIEWS} />
      </Column>
    </Row>
  );
}

export function Dashboard({ garage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useWindowDimensions().width >= TWO_LISTS_FROM;
  const { data: counts } = useBookingCounts(garage.id);
  const header = (
    <>
      <RecheckNotice provider={garage} />
      <Figures garage={garage} counts={counts} />
      <Button
        variant="quiet"
        icon="lock-closed-outline"
        label={t('bookings.garage.bays.open')}
        onPress={() => navigation.navigate('GarageBays')}
      />
    </>
  );
  const lists = { garageId: garage.id, counts, header };
  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={garage.businessName}
      subtitle={garage.address}
      actions={[<NoticeBell key="notices" />]}
    >
      {isWide ? (
        <TwoLists {...lists} />
      ) : (
        <BookingViews {...lists} views={['new', ...ACCEPTED_VIEWS]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ lists: { flex: 1, gap: 0 } });
