import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../context/dialogs';
import { requireConnection } from '../../store/connection';
import { forgetAccount } from '../../store/forgetAccount';
import { currentAccountId, signOut } from '../../store/session';
import { api } from '../../utils/api';
import { useUnsentEdits } from '../useRecordEdits';

/** The ways out of an account. Each asks first. */
export function useLeaveAccount() {
  const { t } = useTranslation();
  const count = useUnsentEdits().length;

  function agreesToSignOut(title, help) {
    const warning = count > 0 ? t('account.signOut.unsent', { count }) : null;
    const message = [warning, help].filter(Boolean).join('\n\n');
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
      await api.post('/auth/sign-out-everywhere');
      await signOut();
    },
    async deleteAccount() {
      const agrees = await confirm({
        title: t('account.deletion.lastQuestion'),
        message: t('account.deletion.final'),
        confirmLabel: t('account.deletion.confirm'),
        danger: true,
      });
      if (!agrees) return;
      requireConnection();
      // The server ends this session too, and that news can arrive before its answer.
      const accountId = currentAccountId();
      await api.delete('/me');
      await signOut({ discardUnsent: true });
      await forgetAccount(accountId, { discardUnsent: true });
      toast(t('account.deletion.done'));
    },
  };
}
