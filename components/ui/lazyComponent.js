import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';
import { Screen } from './Screen';
import { useConnection } from '../../store/connection';

// A stored screen is there sooner than this, and a spinner would only flash.
const SPINNER_DELAY_MS = 400;

function LateSpinner() {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsLate, SPINNER_DELAY_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return isLate ? <Loading /> : null;
}

function Waiting({ failed, bare, onRetry }) {
  const { t } = useTranslation();
  const content = failed ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      message={t('common.offlineHelp')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <LateSpinner />
  );
  return bare ? content : <Screen>{content}</Screen>;
}

/**
 * Unlike React.lazy, tries a failed download again: on request, and when the network is back.
 * Meanwhile `bare` draws no header, for a part of a screen, and `silent` draws nothing.
 */
export function lazyComponent(load, { bare, silent } = {}) {
  const cache = new Map();
  const fetchModule = async () => cache.set('module', await load()).get('module');

  function Lazy(props) {
    const [module, setModule] = useState(() => cache.get('module'));
    const [failed, setFailed] = useState(false);
    const [attempt, setAttempt] = useState(0);
    const online = useConnection((state) => state.online);

    useEffect(() => {
      if (module) return;
      fetchModule().then(setModule, (error) => {
        console.warn(error);
        setFailed(true);
      });
    }, [module, attempt, online]);

    function retry() {
      setFailed(false);
      setAttempt(attempt + 1);
    }

    if (module) return <module.default {...props} />;
    return silent ? null : <Waiting bare={bare} failed={failed} onRetry={retry} />;
  }

  return Object.assign(Lazy, { preload: fetchModule });
}
