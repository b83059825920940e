import { useTranslation } from 'react-i18next';
import { JobDetail } from '../../components/garage/job/JobDetail';
import { QueryFallback } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useWorkshopJob } from '../../hooks/garage/useWorkshop';

/** One booking, for the garage's operator or its mechanic. */
export default function JobScreen({ route }) {
  const { t } = useTranslation();
  const query = useWorkshopJob(route.params.id);
  const isShut = [403, 404].includes(query.error?.status);
  if (query.data && !isShut) return <JobDetail query={query} />;
  return (
    <Screen title={t('workshop.job')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
