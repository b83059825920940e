import { useTranslation } from 'react-i18next';
import { confirm } from '../../context/dialogs';
import { ENDING } from '../../domain/sessionEndings.js';
import { requireConnection } from '../../store/connection';
import { endEverySession, signOut } from '../../store/session';
import { useSyncSummary, useUnsentEdits } from '../useRecordEdits';

/** The ways out of an account. Each asks first. */
export function useLeaveAccount() {
  const { t } = useTranslation();
  const count = useUnsentEdits().length;
  const { recovering } = useSyncSummary();

  const withWarning = (key, help) => (count > 0 ? `${t(key, { count })}\n\n${help}` : help);

  function agreesToSignOut(title, help) {
    const message = recovering
      ? `${t('account.signOut.comparing')}\n\n${help}`
      : withWarning('account.signOut.unsent', help);
    return confirm({ title, message, confirmLabel: t('account.signOut.action'), danger: true });
  }

  return {
    async signOutHere() {
      const agrees = await agreesToSignOut(t('account.signOut.title'), t('account.signOut.help'));
      if (agrees) await signOut();
    },
    async signOutEverywhere() {
      const title = t('account.signOut.everywhereTitle');
      if (!(await agreesToSignOut(title, t('account.signOut.everywhereHelp')))) return;
      requireConnection();
      await endEverySession(
        { method: 'post', url: '/auth/sign-out-everywhere' },
        ENDING.everywhere,
      );
    },
    async deleteAccount() {
      const agrees = await confirm({
        title: t('account.deletion.lastQuestion'),
        message: withWarning('account.deletion.unsent', t('account.deletion.final')),
        confirmLabel: t('account.deletion.confirm'),
        danger: true,
      });
      if (!agrees) return;
      requireConnection();
      await endEverySession({ method: 'delete', url: '/me' }, ENDING.deleted);
    },
  };
}
