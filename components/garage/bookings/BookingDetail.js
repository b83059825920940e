import { useTranslation } from 'react-i18next';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { isStarted } from '../../../domain/bookings/statuses.js';
import { BookingSteps } from '../../bookings/BookingSteps';
import { isProvider } from '../../jobs/parties';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Plate } from '../../ui/Plate';
import { StaleNotice } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SideBySide } from '../../ui/SideBySide';
import { NextBillButton } from '../bills/NextBillButton.js';
import { ShareJob } from '../bills/ShareJob';
import { ArrivalPhotos } from './ArrivalPhotos';
import { BayPlace } from './BayPlace';
import { BookingBill } from './BookingBill';
import { RequestFacts } from './RequestFacts';
import { BookingMoves, usualMoves, garageMoves } from './BookingMoves';
import { BookingQuestions, hasClashToSettle, ProposeTimeButton } from './BookingQuestions';
import { BookingQuotes } from './BookingQuotes';
import { useBookingWords } from './bookingWords';
import { MechanicPicker } from './MechanicPicker';
import { PastWork } from './PastWork';

export function BookingDetail({ query }) {
  const { t } = useTranslation();
  const booking = query.data;
  const { service, slot } = useBookingWords(booking);
  const isOpen = !booking.endedAt;
  const cancelling = garageMoves(booking).filter((status) => status === 'cancelled');
  return (
    <Screen
      wide
      title={service}
      subtitle={slot}
      right={<Plate plate={booking.plate} />}
      footer={
        booking.billUrl && isProvider(booking) ? (
          <NextBillButton booking={booking} />
        ) : (
          usualMoves(booking).length > 0 && <BookingMoves booking={booking} />
        )
      }
    >
      <StaleNotice query={query} />
      <BookingQuestions booking={booking} />
      <SideBySide>
        <>
          <BookingSteps booking={booking} />
          {booking.status === 'completed' && <BookingBill booking={booking} />}
          <RequestFacts booking={booking} />
          <ArrivalPhotos booking={booking} />
          {isStarted(booking) && <BayPlace booking={booking} />}
          {isOpen && isProvider(booking) && <MechanicPicker booking={booking} />}
          {!isOpen && booking.mechanic ? (
            <Card>
              <DetailRow
                label={t('bookings.garage.mechanics.assigned')}
                value={booking.mechanic.displayName}
              />
            </Card>
          ) : null}
        </>
        <>
          <BookingQuotes booking={booking} />
          {isOpen && isJobCard(booking) && booking.pageUrl ? <ShareJob booking={booking} /> : null}
          <PastWork booking={booking} />
          {booking.cancelAskedAt || hasClashToSettle(booking) ? null : (
            <>
              <ProposeTimeButton booking={booking} />
              <BookingMoves booking={booking} moves={cancelling} />
            </>
          )}
        </>
      </SideBySide>
    </Screen>
  );
}
