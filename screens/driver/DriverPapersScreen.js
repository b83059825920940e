import { useTranslation } from 'react-i18next';
import { DrivenVehicle } from '../../components/driver/driving/DrivenVehicle';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { may } from '../../domain/records/access.js';
import { useVehicleStandings } from '../../hooks/owner/usePapers';
import { useRecordsStatus } from '../../hooks/useVehicleRecords';

/** Needs neither the server nor an approved profile: a checkpoint waits for neither. */
export default function DriverPapersScreen({ navigation }) {
  const { t } = useTranslation();
  const shared = useVehicleStandings().filter(({ access }) => !may(access, 'keep'));
  const { isLoading, error, refetch } = useRecordsStatus();
  return (
    <Screen scroll={false} title={t('sharing.withMe')}>
      <QueryList
        query={{ data: isLoading || error ? undefined : shared, error, refetch }}
        items={shared}
        keyOf={({ vehicle }) => vehicle.id}
        renderItem={(standing) => <DrivenVehicle standing={standing} />}
        empty={{
          icon: 'id-card-outline',
          title: t('sharing.noneWithMe'),
          message: t('sharing.noneWithMeHelp'),
          action: {
            label: t('invitations.title'),
            onPress: () => navigation.navigate('Invitations'),
          },
        }}
      />
    </Screen>
  );
}
