import { useTranslation } from 'react-i18next';
import { confirm } from '../../../context/dialogs';
import { useRecordEdits, useSyncSummary } from '../../../hooks/useRecordEdits';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Says that the server was restored from a backup, and offers to send what it lost. */
export function LostNotice() {
  const { t } = useTranslation();
  const { lost: count, recovering } = useSyncSummary();
  const { sendOffers, discardOffers } = useRecordEdits();
  if (recovering) {
    return <Notice tone="warning" title={t('sync.restored')} message={t('sync.comparing')} />;
  }
  if (count === 0) return null;

  async function askAndDiscard() {
    const agreed = await confirm({
      title: t('sync.discardLostTitle'),
      message: t('sync.discardLostHelp'),
      confirmLabel: t('sync.discardLost'),
      danger: true,
    });
    if (agreed) await discardOffers();
  }

  return (
    <Notice tone="warning" title={t('sync.restored')} message={t('sync.lostHelp', { count })}>
      <Button label={t('sync.sendAgain')} onPress={() => sendOffers()} />
      <Button variant="quiet" label={t('sync.discardLost')} onPress={askAndDiscard} />
    </Notice>
  );
}
