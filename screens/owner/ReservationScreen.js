import { useTranslation } from 'react-i18next';
import { MoveButtons } from '../../components/jobs/MoveButtons';
import { providerName } from '../../components/jobs/parties';
import { CodeCard } from '../../components/owner/parking/CodeCard';
import { ReservationFacts } from '../../components/parking/ReservationFacts';
import { CallButton } from '../../components/ui/CallButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { RESERVATION } from '../../constants/jobKinds';
import { reservationStatuses } from '../../domain/parking/reservations.js';
import { useJob } from '../../hooks/jobs/useJobs';

export default function ReservationScreen({ route }) {
  const { t } = useTranslation();
  const query = useJob(RESERVATION, route.params.id);
  const { provider, payment } = query.data ?? {};
  return (
    <Screen
      title={payment ? t('parking.receipt') : t('parking.reservation')}
      subtitle={provider && providerName(provider, t)}
      actions={provider?.phone ? [<CallButton key="call" iconOnly phone={provider.phone} />] : []}
    >
      <QueryState query={query}>
        {(reservation) => (
          <>
            {reservation.endedAt ? null : <CodeCard reservation={reservation} />}
            <ReservationFacts reservation={reservation} />
            <MoveButtons
              kind={RESERVATION}
              job={reservation}
              moves={reservationStatuses.movesFor(reservation.status, ['owner'])}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
