import { useTranslation } from 'react-i18next';
import { ListingNotices } from '../../components/driver/drivers/ListingNotices';
import { AssignedVehicles } from '../../components/driver/driving/AssignedVehicles';
import { HireCard } from '../../components/drivers/HireCard';
import { JobList } from '../../components/jobs/JobList';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { RecheckNotice } from '../../components/providers/Standing';
import { Screen } from '../../components/ui/Screen';
import { HIRE } from '../../constants/jobKinds';

export default function DriverHiresScreen() {
  const { t } = useTranslation();
  const empty = { icon: 'car-outline', title: t('hires.none'), message: t('hires.noneHelp') };
  return (
    <ProviderGate servesJobs role="driver">
      {(provider) => (
        <Screen
          scroll={false}
          title={t('hires.title')}
          subtitle={provider.businessName}
          actions={[<NoticeBell key="bell" />]}
        >
          <JobList
            kind={HIRE}
            as="driver"
            header={
              <>
                <AssignedVehicles />
                <RecheckNotice provider={provider} />
                <ListingNotices provider={provider} />
              </>
            }
            renderJob={(hire) => <HireCard hire={hire} />}
            empty={empty}
          />
        </Screen>
      )}
    </ProviderGate>
  );
}
