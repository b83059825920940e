import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../context/dialogs';
import { useConnection } from '../../store/connection';
import { chooseLanguage, settleLanguage } from '../../store/language';
import { useSession } from '../../store/session';

export function useLanguage() {
  const { i18n } = useTranslation();
  return [i18n.language, (language) => chooseLanguage(language).catch(showError)];
}

export function useAccountLanguage() {
  const saved = useSession((session) => session.user?.language);
  const online = useConnection((connection) => connection.online);
  const socketOpen = useConnection((connection) => connection.socketOpen);
  useEffect(() => {
    if (online) settleLanguage();
  }, [saved, online, socketOpen]);
}
