import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showError, toast } from '../../../context/dialogs';
import { completionObstacle } from '../../../domain/bookings/quotes.js';
import { bookingStatuses } from '../../../domain/bookings/statuses.js';
import { dateInTanzania } from '../../../domain/time.js';
import { WORKSHOP_JOB } from '../../../hooks/garage/useWorkshop';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { useToday } from '../../../hooks/useToday';
import { MoveButtons } from '../../jobs/MoveButtons';

/** The garage's moves, leaving out the owner's where the viewer has booked their own garage. */
export function workshopMoves({ status, parties }) {
  const atGarage = parties.filter((party) => party !== 'owner');
  return bookingStatuses.movesFor(status, atGarage);
}

/** Cancelling is rare, so it is kept apart from the buttons that move a job on. */
export const usualMoves = (job) => workshopMoves(job).filter((status) => status !== 'cancelled');

export function JobMoves({ job, moves = usualMoves(job) }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const move = useMoveJob(WORKSHOP_JOB);
  const labels = job.status === 'awaiting_parts' ? { in_progress: t('workshop.resume') } : {};

  async function accept() {
    // With the time that is on screen, so that a request moved meanwhile is not accepted unseen.
    await move(job.id, { status: 'accepted', slotStart: job.slotStart });
    const view = dateInTanzania(job.slotStart) > today ? 'upcoming' : 'today';
    toast(t('workshop.accepted', { list: t(`workshop.view.${view}`) }), { tone: 'good' });
  }

  function finish() {
    const reason = completionObstacle(job.quotes);
    if (reason) showError({ reason });
    else navigation.navigate('CompletionForm', { id: job.id });
  }

  return (
    <MoveButtons
      asksReason
      kind={WORKSHOP_JOB}
      job={job}
      moves={moves}
      labels={labels}
      handlers={{ accepted: accept, completed: finish }}
    />
  );
}
