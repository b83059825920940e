import { useTranslation } from 'react-i18next';
import { CompletionForm } from '../../components/garage/job/CompletionForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { useWorkshopJob } from '../../hooks/garage/useWorkshop';

export default function CompletionFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useWorkshopJob(route.params.id);
  return (
    <FreshRecord query={query} title={t('workshop.finish.title')}>
      <CompletionForm job={query.data} onDone={() => navigation.goBack()} />
    </FreshRecord>
  );
}
