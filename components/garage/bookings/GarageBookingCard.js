import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatBillNumber } from '../../../domain/bills/bill.js';
import { isQueued } from '../../../domain/bookings/jobCards.js';
import { isOverdue } from '../../../domain/bookings/statuses.js';
import { GARAGE_BOOKING } from '../../../hooks/garage/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { BalancePill } from '../../bills/BillCard';
import { QUOTE_TONES } from '../../bookings/QuoteCard';
import { JobCard } from '../../jobs/JobCard';
import { Divider } from '../../ui/Divider';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { NextBillButton } from '../bills/NextBillButton';
import { BookingMoves, usualMoves } from './BookingMoves';
import { BookingQuestions } from './BookingQuestions';
import { useBookingWords } from './bookingWords';

const NOTES_PREVIEW = 120;

const preview = (text) =>
  text?.length > NOTES_PREVIEW ? `${text.slice(0, NOTES_PREVIEW).trimEnd()}…` : text;

/** What someone running down the list must not miss. */
function Flags({ booking, showsMechanic }) {
  const { t } = useTranslation();
  const now = useNow();
  const quote = booking.quotes.at(-1)?.status;
  const flags = [
    isOverdue(booking, now) && { tone: 'warning', label: t('bookings.garage.overdue') },
    booking.outOfBay && { tone: 'neutral', label: t('board.bay.outside') },
    QUOTE_TONES[quote] && {
      tone: QUOTE_TONES[quote],
      label: t(`bookings.garage.quote.flag.${quote}`),
    },
    showsMechanic &&
      booking.mechanic && {
        tone: 'neutral',
        icon: 'build-outline',
        label: booking.mechanic.displayName,
      },
  ].filter(Boolean);
  if (flags.length === 0) return null;
  return (
    <Row wrap>
      {flags.map((flag) => (
        <Pill key={flag.label} {...flag} />
      ))}
    </Row>
  );
}

/** A booking in the garage's lists or, `forMechanic`, in a mechanic's. */
export function GarageBookingCard({ booking, forMechanic }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { service, slot, vehicle, customer } = useBookingWords(booking);
  const party = forMechanic ? booking.provider.businessName : customer;
  const hasBill = Boolean(booking.billUrl) && !forMechanic;
  const detail = booking.endedAt ? format.money(booking.costTzs) || booking.reason : booking.notes;
  const bill = hasBill && t('bills.title', { number: formatBillNumber(booking.billNumber) });
  const isPartPaid = hasBill && booking.balanceTzs > 0 && booking.balanceTzs < booking.costTzs;
  const waiting = isQueued(booking) ? (
    <Pill tone="neutral" label={t('board.tab.waiting')} />
  ) : undefined;
  return (
    <JobCard
      kind={GARAGE_BOOKING}
      job={booking}
      pill={hasBill ? <BalancePill balanceTzs={booking.balanceTzs} /> : waiting}
      title={preview(service)}
      lines={[
        slot,
        [vehicle, party].filter(Boolean).join(' · '),
        [preview(detail), bill].filter(Boolean).join(' · '),
        isPartPaid ? t('bills.left', { amount: format.money(booking.balanceTzs) }) : '',
      ]}
      onPress={() =>
        navigation.navigate(forMechanic ? 'MechanicBooking' : 'GarageBooking', { id: booking.id })
      }
    >
      {booking.endedAt ? null : <Flags booking={booking} showsMechanic={!forMechanic} />}
      <BookingQuestions booking={booking} />
      {usualMoves(booking).length > 0 ? <Divider dashed /> : null}
      <BookingMoves booking={booking} />
      {hasBill && <NextBillButton booking={booking} />}
    </JobCard>
  );
}
