import { useTranslation } from 'react-i18next';
import { WorkshopCard } from '../../components/garage/job/WorkshopCard';
import { JobList } from '../../components/jobs/JobList';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { Screen } from '../../components/ui/Screen';
import { WORKSHOP_JOB } from '../../hooks/garage/useWorkshop';

export default function MechanicJobsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      scroll={false}
      title={t('workshop.jobs.title')}
      subtitle={t('workshop.jobs.help')}
      actions={[<NoticeBell key="notices" />]}
    >
      <JobList
        kind={WORKSHOP_JOB}
        as="mechanic"
        renderJob={(job) => <WorkshopCard forMechanic job={job} />}
        empty={{
          icon: 'build-outline',
          title: t('workshop.jobs.none'),
          message: t('workshop.jobs.noneHelp'),
        }}
      />
    </Screen>
  );
}
