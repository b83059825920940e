import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../context/dialogs';
import { createTranslator } from '../../locales/createTranslator.js';
import { loadTexts } from '../../utils/texts';

/** `{ t, language }` for a message in a language that need not be the app's. It lags while one loads. */
export function useTextsIn(language) {
  const { t, i18n } = useTranslation();
  const [other, setOther] = useState(null);
  const isOther = language !== i18n.language;
  useEffect(() => {
    if (!isOther) return;
    const load = async () => {
      const translator = createTranslator({ [language]: await loadTexts(language) }, language);
      setOther({ t: translator.getFixedT(language), language });
    };
    load().catch(showError);
  }, [isOther, language]);
  return other?.language === language ? other : { t, language: i18n.language };
}
