import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, prompt } from '../../../context/dialogs';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { awaitsWork } from '../../../domain/bookings/statuses.js';
import { useBookingActions } from '../../../hooks/bookings/useBookingActions';
import { GARAGE_BOOKING } from '../../../hooks/garage/useBookings';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { TimeProposal } from '../../bookings/TimeProposal';
import { isProvider } from '../../jobs/parties';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { BookingMoves } from './BookingMoves';

const endingOf = ({ status }) => (status === 'requested' ? 'declined' : 'cancelled');

export function ProposeTimeButton({ booking, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isProvider(booking) || !awaitsWork(booking)) return null;
  return (
    <Button
      variant="quiet"
      icon="time-outline"
      label={isJobCard(booking) ? t('board.giveTime') : t('bookings.proposal.make')}
      onPress={() => navigation.navigate('GarageBookingTime', { id: booking.id })}
      {...button}
    />
  );
}

function CancelWish({ booking }) {
  const { t } = useTranslation();
  const { closeCancelWish } = useBookingActions(booking.id);
  const move = useMoveJob(GARAGE_BOOKING);

  async function decline() {
    const reason = await prompt({
      title: t('bookings.garage.whyKeep'),
      label: t('common.reason'),
      confirmLabel: t('bookings.garage.keep'),
      cancelLabel: t('jobs.keep'),
      maxLength: 300,
    });
    if (reason) await closeCancelWish('declined', reason);
  }

  async function agree() {
    const label = t('bookings.move.cancelled');
    const question = { title: `${label}?`, confirmLabel: label, cancelLabel: t('jobs.keep') };
    if (await confirm({ ...question, danger: true }))
      await move(booking.id, { status: endingOf(booking), ...GARAGE_BOOKING.seen(booking) });
  }

  return (
    <Notice
      tone="warning"
      title={t('bookings.garage.cancelAsked')}
      message={booking.cancelAskReason}
    >
      {isProvider(booking) && (
        <Row wrap>
          <Button grow variant="quiet" label={t('bookings.garage.keep')} onPress={decline} />
          <Button grow variant="danger" label={t('bookings.move.cancelled')} onPress={agree} />
        </Row>
      )}
    </Notice>
  );
}

/** A request has Accept and Decline beside this, which keep it and end it. */
function Clash({ booking }) {
  const { t } = useTranslation();
  const { keep } = useBookingActions(booking.id);
  const isAccepted = booking.status === 'accepted';
  return (
    <Notice
      tone="warning"
      title={t(`bookings.garage.clash.${booking.clash}`)}
      message={isJobCard(booking) ? t('board.clashHelp') : t('bookings.garage.clash.help')}
    >
      {isAccepted && <Button variant="dark" label={t('bookings.garage.keep')} onPress={keep} />}
      <ProposeTimeButton booking={booking} />
      {isAccepted && <BookingMoves booking={booking} moves={['cancelled']} />}
    </Notice>
  );
}

export const hasClashToSettle = (booking) =>
  Boolean(booking.clash) && isProvider(booking) && !booking.proposal && !booking.cancelAskedAt;

/** What waits for the garage's answer on an open booking, with the buttons that give it. */
export function BookingQuestions({ booking }) {
  if (booking.endedAt) return null;
  return (
    <>
      {booking.cancelAskedAt ? <CancelWish booking={booking} /> : null}
      <TimeProposal booking={booking} side="provider" />
      {hasClashToSettle(booking) && <Clash booking={booking} />}
    </>
  );
}
