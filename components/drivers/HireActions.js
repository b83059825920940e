import { useTranslation } from 'react-i18next';
import { HIRE } from '../../constants/jobKinds';
import { confirm } from '../../context/dialogs';
import { earliestPickupAt, isPayable, mayStart } from '../../domain/drivers/hire.js';
import { useMoveJob } from '../../hooks/jobs/useJobs';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { MoveButtons } from '../jobs/MoveButtons';
import { isProvider } from '../jobs/parties';
import { RecordPayment } from '../jobs/RecordPayment';
import { AskForReview } from '../providers/AskForReview';
import { Text } from '../ui/Text';

export function HireMoves({ hire }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const move = useMoveJob(HIRE);

  const askFirst = (status, message) => async () => {
    const confirmLabel = t(`hires.move.${status}`);
    if (await confirm({ title: `${confirmLabel}?`, message, confirmLabel })) {
      await move(hire.id, { status });
    }
  };
  const early = t('hires.startingEarly', { start: format.dateTime(hire.start) });
  const handlers = {
    active: now < earliestPickupAt(hire) ? askFirst('active', early) : undefined,
    completed: askFirst('completed', hire.sharePapers ? t('hires.papersEnd') : undefined),
  };
  const asksReason = isProvider(hire) || hire.status === 'accepted';
  const waits = hire.moves.includes('active') && !mayStart(hire, now);
  const moves = hire.moves.filter((status) => !waits || status !== 'active');
  return (
    <>
      {waits ? (
        <Text color="secondary">{t('hires.startsOn', { date: format.date(hire.start) })}</Text>
      ) : null}
      <MoveButtons
        moves={moves}
        kind={HIRE}
        job={hire}
        asksReason={asksReason}
        handlers={handlers}
      />
    </>
  );
}

/** The driver records the payment, and the owner reviews. */
export function HireAftermath({ hire }) {
  const isDone = hire.status === 'completed';
  if (isProvider(hire)) {
    return (
      <RecordPayment
        kind={HIRE}
        job={hire}
        subjectType="hire"
        amountTzs={hire.priceTzs}
        isPayable={isPayable(hire)}
        variant={isDone ? 'accent' : 'quiet'}
      />
    );
  }
  if (!isDone) return null;
  return (
    <AskForReview
      subjectType="hire"
      subjectId={hire.id}
      ownerId={hire.ownerId}
      subtitle={hire.provider.businessName}
    />
  );
}
