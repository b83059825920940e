import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';

export function MissingRecord({ query }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('history.record.title')}>
      <QueryState query={query}>
        <EmptyState icon="construct-outline" title={t('history.record.missing')} />
      </QueryState>
    </Screen>
  );
}
