import { useTranslation } from 'react-i18next';
import { ENDING } from '../../../domain/sessionEndings.js';
import { useEnding } from '../../../hooks/account/useSignIn';
import { Notice } from '../../ui/Notice';

/** Says why the last sign-in ended, and what became of its data on this device. */
export function EndingNotice() {
  const { t } = useTranslation();
  const ending = useEnding();
  if (!ending) return null;
  const { reason, unsent: count } = ending;
  const text = (part) => t([reason, ENDING.ended].map((one) => `account.ending.${one}.${part}`));
  const unsent = count > 0 && t('account.ending.unsent', { count });
  const message = [text('help'), unsent].filter(Boolean).join(' ');
  return <Notice tone="warning" title={text('title')} message={message} />;
}
