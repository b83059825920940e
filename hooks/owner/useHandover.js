import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../context/dialogs';
import { driverOn } from '../../domain/drivers/assignments.js';
import { attributeEdit, handInsPassingOn } from '../../domain/money/handIns.js';
import { useFormat } from '../useFormat';
import { useRecordEdits } from '../useRecordEdits';
import { useToday } from '../useToday';
import { useEndAccess } from './useSharing';

/** Gives the function to call with a new driver's fields: it asks about the former one's money and access. */
export function useHandover(record) {
  const { t } = useTranslation();
  const today = useToday();
  const endAccess = useEndAccess(record.vehicle.id);
  const format = useFormat();
  const { save } = useRecordEdits();

  // A driver who leaves often settles up on the day that the next one starts.
  async function askAboutHandIns(former, { name, since }) {
    const handIns = handInsPassingOn(record, former, since);
    if (handIns.length === 0) return;
    const amount = format.money(handIns.reduce((sum, { amountTzs }) => sum + amountTzs, 0));
    const passOn = await confirm({
      title: t('hesabu.whose.title', { amount }),
      message: t('hesabu.whose.help', { date: format.date(since), former: former.name, name }),
      confirmLabel: name,
      cancelLabel: former.name,
    });
    if (passOn) return;
    for (const handIn of handIns) await save([attributeEdit(handIn, former.id)]);
  }

  async function offerToEndShare(former, { since, driverUserId, phone }) {
    const isSame = former.driverUserId === driverUserId || (phone && former.phone === phone);
    if (!former.driverUserId || isSame || since > today) return;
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
  }

  return async (next) => {
    const former = driverOn(record, next.since);
    if (!former) return;
    await askAboutHandIns(former, next);
    await offerToEndShare(former, next);
  };
}
