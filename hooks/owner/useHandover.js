import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../context/dialogs';
import { driverOn } from '../../domain/drivers/assignments.js';
import { useToday } from '../useToday';
import { useEndAccess } from './useSharing';

/** Gives the function to call with a new driver's fields: it offers to end the former one's share. */
export function useHandover(record) {
  const { t } = useTranslation();
  const today = useToday();
  const endAccess = useEndAccess(record.vehicle.id);
  return async ({ since, driverUserId, phone }) => {
    const former = driverOn(record, since);
    const isSame = former?.driverUserId === driverUserId || (phone && former?.phone === phone);
    if (!former?.driverUserId || isSame || since > today) return;
    const { name } = former;
    const agreed = await confirm({
      title: t('hesabu.oldShare.title', { name }),
      message: t('hesabu.oldShare.help', { name }),
      confirmLabel: t('sharing.end'),
      cancelLabel: t('hesabu.oldShare.keep'),
      danger: true,
    });
    if (!agreed) return;
    try {
      await endAccess(former.driverUserId);
    } catch (error) {
      const hadLeft = error.status === 404;
      if (!hadLeft) return toast(t('hesabu.oldShare.failed', { name }), { tone: 'bad' });
    }
    toast(t('sharing.ended', { name }));
  };
}
