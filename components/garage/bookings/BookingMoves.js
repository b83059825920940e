import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, showError, toast } from '../../../context/dialogs';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { completionObstacle } from '../../../domain/bookings/quotes.js';
import { bookingStatuses } from '../../../domain/bookings/statuses.js';
import { GARAGE_BOOKING } from '../../../hooks/garage/useBookings';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { MoveButtons } from '../../jobs/MoveButtons';

/** The garage's moves, leaving out the owner's where the viewer has booked their own garage. */
export function garageMoves({ status, parties }) {
  const atGarage = parties.filter((party) => party !== 'owner');
  return bookingStatuses.movesFor(status, atGarage);
}

/** Cancelling is rare, so it is kept apart from the buttons that move a booking on. */
export const usualMoves = (booking) =>
  garageMoves(booking).filter((status) => status !== 'cancelled');

export function BookingMoves({ booking, moves = usualMoves(booking) }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const move = useMoveJob(GARAGE_BOOKING);
  const labels = {
    ...(booking.status === 'awaiting_parts' && { in_progress: t('bookings.garage.resume') }),
    ...(isJobCard(booking) && { cancelled: t('board.cancel') }),
  };

  async function start() {
    const body = { status: 'in_progress', ...GARAGE_BOOKING.seen(booking) };
    try {
      await move(booking.id, body);
    } catch (error) {
      if (error.reason !== 'bays_full') throw error;
      const isOutside = await confirm({
        title: t('board.full.title'),
        message: t('board.full.message'),
        confirmLabel: t('board.full.outside'),
        cancelLabel: t('board.full.wait'),
      });
      if (isOutside) await move(booking.id, { ...body, outOfBay: true });
    }
  }

  async function accept() {
    // With the time that is on screen, so that a request moved meanwhile is not accepted unseen.
    await move(booking.id, { status: 'accepted', slotStart: booking.slotStart });
    toast(t('board.accepted'), { tone: 'good' });
  }

  function finish() {
    const reason = completionObstacle(booking.quotes);
    if (reason) showError({ reason });
    else navigation.navigate('CompletionForm', { id: booking.id });
  }

  return (
    <MoveButtons
      asksReason={!isJobCard(booking)}
      kind={GARAGE_BOOKING}
      job={booking}
      moves={moves}
      labels={labels}
      handlers={{ accepted: accept, in_progress: start, completed: finish }}
    />
  );
}
