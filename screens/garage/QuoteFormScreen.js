import { useTranslation } from 'react-i18next';
import { QuoteForm } from '../../components/garage/job/QuoteForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { useWorkshopJob } from '../../hooks/garage/useWorkshop';

export default function QuoteFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useWorkshopJob(route.params.id);
  return (
    <FreshRecord query={query} title={t('workshop.quote.title')}>
      <QuoteForm job={query.data} onDone={() => navigation.goBack()} />
    </FreshRecord>
  );
}
