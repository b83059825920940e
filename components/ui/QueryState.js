import { useTranslation } from 'react-i18next';
import { toInstant } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useIsOldCopy } from '../../hooks/useIsOldCopy';
import { useClockOffset } from '../../store/clock';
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

/** Says when an old copy is from, and why it could not be refreshed if the network is not the cause. */
export function OldCopyNotice({ query: { error, dataUpdatedAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const offset = useClockOffset();
  const at = dataUpdatedAt > 0 && format.dateTime(toInstant(dataUpdatedAt + offset));
  const age = at && t('jobs.asOf', { at });
  if (!error) return <Notice tone="neutral" icon="time-outline" message={age} />;
  const message = [errorText(error), age].filter(Boolean).join('\n');
  return <Notice tone="warning" title={t('common.stale')} message={message} />;
}

export function StaleNotice({ query }) {
  return useIsOldCopy(query) || query?.error ? <OldCopyNotice query={query} /> : null;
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
