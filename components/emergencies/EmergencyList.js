import { EMERGENCY } from '../../constants/jobKinds';
import { JobList } from '../jobs/JobList';
import { EmergencyCard } from './EmergencyCard';

export function EmergencyList({ as, empty }) {
  return (
    <JobList
      kind={EMERGENCY}
      as={as}
      renderJob={(request) => <EmergencyCard request={request} as={as} />}
      empty={{ icon: 'warning-outline', ...empty }}
    />
  );
}
