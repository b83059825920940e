import { useTranslation } from 'react-i18next';
import { JobList } from '../../components/jobs/JobList';
import { customerName } from '../../components/jobs/parties';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { ReservationCard } from '../../components/parking/ReservationCard';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { RecheckNotice } from '../../components/providers/Standing';
import { Screen } from '../../components/ui/Screen';
import { CodeFinder } from '../../components/yard/parking/CodeFinder';
import { Occupancy } from '../../components/yard/parking/Occupancy';
import { VehiclesInside } from '../../components/yard/parking/VehiclesInside';
import { RESERVATION } from '../../constants/jobKinds';

export default function YardDashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const open = ({ id }) => navigation.navigate('YardReservation', { id });
  const showSpaces = {
    label: t('parking.yard.showSpaces'),
    onPress: () => navigation.navigate('YardSpaces'),
  };
  return (
    <ProviderGate servesJobs role="yard" unfinished={<VehiclesInside onOpen={open} />}>
      {(yard) => (
        <Screen
          title={yard.businessName}
          subtitle={yard.address}
          scroll={false}
          actions={[<NoticeBell key="notices" />]}
        >
          <JobList
            kind={RESERVATION}
            as="yard"
            header={(reservations) => (
              <>
                <RecheckNotice provider={yard} />
                <Occupancy showSpaces={showSpaces} />
                <CodeFinder known={reservations} onFound={open} />
              </>
            )}
            renderJob={(reservation) => (
              <ReservationCard
                reservation={reservation}
                title={customerName(reservation.owner, t)}
                onPress={() => open(reservation)}
              />
            )}
            empty={{
              icon: 'car-outline',
              title: t('parking.none'),
              message: t('parking.yard.noneHelp'),
            }}
          />
        </Screen>
      )}
    </ProviderGate>
  );
}
