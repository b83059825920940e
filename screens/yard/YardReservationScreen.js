import { useTranslation } from 'react-i18next';
import { customerName } from '../../components/jobs/parties';
import { ReservationFacts } from '../../components/parking/ReservationFacts';
import { CallButton } from '../../components/ui/CallButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { CorrectCheckOut } from '../../components/yard/parking/CorrectCheckOut';
import { GateButtons } from '../../components/yard/parking/GateButtons';
import { RESERVATION } from '../../constants/jobKinds';
import { useJob } from '../../hooks/jobs/useJobs';

export default function YardReservationScreen({ route }) {
  const { t } = useTranslation();
  const query = useJob(RESERVATION, route.params.id);
  const { code, owner, moves = [] } = query.data ?? {};
  return (
    <Screen
      title={code ? t('parking.codeIs', { code }) : t('parking.reservation')}
      subtitle={owner && customerName(owner, t)}
      footer={
        moves.length > 0 ? <GateButtons reservation={query.data} refresh={query.refetch} /> : null
      }
      actions={owner?.phone ? [<CallButton key="call" iconOnly phone={owner.phone} />] : []}
    >
      <QueryState query={query}>
        {(reservation) => (
          <>
            <ReservationFacts reservation={reservation} />
            {reservation.checkedOutAt ? <CorrectCheckOut reservation={reservation} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
