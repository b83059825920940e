import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EMERGENCY } from '../../hooks/useEmergency';
import { useFormat } from '../../hooks/useFormat';
import { JobCard } from '../jobs/JobCard';
import { JobList } from '../jobs/JobList';

export function EmergencyList({ as, empty }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const renderJob = (job) => (
    <JobCard
      kind={EMERGENCY}
      job={job}
      title={t(`emergency.type.${job.type}`)}
      lines={[
        as === 'owner' ? job.provider?.businessName : job.owner.displayName,
        format.dateTime(job.createdAt),
      ]}
      onPress={() => navigation.navigate('EmergencyRequest', { id: job.id })}
    />
  );
  return (
    <JobList
      kind={EMERGENCY}
      as={as}
      renderJob={renderJob}
      empty={{ icon: 'warning-outline', ...empty }}
    />
  );
}
