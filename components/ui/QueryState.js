import { useTranslation } from 'react-i18next';
import { useConnection } from '../../store/connection';
import { errorText } from '../../utils/i18n';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';
import { Notice } from './Notice';

export function OfflineState({ action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.offlineTitle')}
      message={t('common.offlineHelp')}
      action={action}
    />
  );
}

/** What stands in for data that has not come: a spinner, or the cause and a way to try again. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const online = useConnection((state) => state.online);
  const retry = { label: t('common.retry'), variant: 'dark', onPress: () => query.refetch() };

  if (!online || query.error?.reason === 'offline') return <OfflineState action={retry} />;
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.loadFailed')}
      message={errorText(query.error)}
      action={retry}
    />
  );
}

/** Says that what is shown could not be refreshed. */
export function StaleNotice({ query }) {
  const { t } = useTranslation();
  if (!query?.error) return null;
  return <Notice tone="warning" title={t('common.stale')} message={errorText(query.error)} />;
}

export function QueryState({ query, children }) {
  if (query.data === undefined || query.error?.status === 404)
    return <QueryFallback query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {typeof children === 'function' ? children(query.data) : children}
    </>
  );
}
