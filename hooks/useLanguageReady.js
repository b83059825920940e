import { useEffect, useState } from 'react';
import { restoreLanguage } from '../utils/i18n';

const RETRY_MS = 2000;

/** True once the texts are there. A browser downloads them, and keeps trying on a poor line. */
export function useLanguageReady() {
  const [ready, setReady] = useState(false);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    restoreLanguage().then(
      () => setReady(true),
      (error) => {
        console.warn(error);
        setTimeout(setAttempt, RETRY_MS, attempt + 1);
      },
    );
  }, [attempt]);
  return ready;
}
