import { useTranslation } from 'react-i18next';
import { BookingSteps } from '../../bookings/BookingSteps';
import { isProvider } from '../../jobs/parties';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Notice } from '../../ui/Notice';
import { Plate } from '../../ui/Plate';
import { StaleNotice } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SideBySide } from '../../ui/SideBySide';
import { JobBill } from './JobBill';
import { JobFacts } from './JobFacts';
import { JobMoves, usualMoves, workshopMoves } from './JobMoves';
import { JobQuotes } from './JobQuotes';
import { useJobWords } from './jobWords';
import { MechanicPicker } from './MechanicPicker';
import { PastWork } from './PastWork';

export function JobDetail({ query }) {
  const { t } = useTranslation();
  const job = query.data;
  const { service, slot } = useJobWords(job);
  const isOpen = !job.endedAt;
  const cancelling = workshopMoves(job).filter((status) => status === 'cancelled');
  return (
    <Screen
      wide
      title={service}
      subtitle={slot}
      right={<Plate plate={job.plate} />}
      footer={usualMoves(job).length > 0 && <JobMoves job={job} />}
    >
      <StaleNotice query={query} />
      {isOpen && job.cancelAskedAt ? (
        <Notice tone="warning" title={t('workshop.cancelAsked')} message={job.cancelAskReason}>
          <JobMoves job={job} moves={cancelling} />
        </Notice>
      ) : null}
      <SideBySide>
        <>
          <BookingSteps booking={job} />
          {job.status === 'completed' && <JobBill job={job} />}
          <JobFacts job={job} />
          {isOpen && isProvider(job) && <MechanicPicker job={job} />}
          {!isOpen && job.mechanic ? (
            <Card>
              <DetailRow
                label={t('workshop.mechanics.assigned')}
                value={job.mechanic.displayName}
              />
            </Card>
          ) : null}
        </>
        <>
          <JobQuotes job={job} />
          <PastWork job={job} />
          {job.cancelAskedAt ? null : <JobMoves job={job} moves={cancelling} />}
        </>
      </SideBySide>
    </Screen>
  );
}
