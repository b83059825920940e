import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HIRE } from '../../constants/jobKinds';
import { confirm } from '../../context/dialogs';
import { earliestPickupAt, isPayable } from '../../domain/drivers/hire.js';
import { useMoveJob } from '../../hooks/jobs/useJobs';
import { useRecordPayment } from '../../hooks/providers/useRecordPayment';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { MoveButtons } from '../jobs/MoveButtons';
import { isProvider } from '../jobs/parties';
import { AskForReview } from '../providers/AskForReview';
import { PaymentSheet } from '../providers/PaymentSheet';
import { Button } from '../ui/Button';

export function HireMoves({ hire }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const move = useMoveJob(HIRE);

  // Neither move can be taken back.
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
  return <MoveButtons kind={HIRE} job={hire} asksReason={asksReason} handlers={handlers} />;
}

/** The driver records the payment, and the owner reviews. */
export function HireAftermath({ hire }) {
  const { t } = useTranslation();
  const record = useRecordPayment([HIRE.path]);
  const [paying, setPaying] = useState(false);
  const subject = { subjectType: 'hire', subjectId: hire.id };
  const isDone = hire.status === 'completed';
  if (!isProvider(hire)) {
    return isDone ? <AskForReview {...subject} subtitle={hire.provider.businessName} /> : null;
  }
  return (
    <>
      {isPayable(hire) && !hire.payment && (
        <Button
          variant={isDone ? 'accent' : 'quiet'}
          icon="cash-outline"
          label={t('payments.record')}
          onPress={() => setPaying(true)}
        />
      )}
      <PaymentSheet
        visible={paying}
        amountTzs={hire.priceTzs}
        onRecord={(method) => record({ ...subject, method })}
        onClose={() => setPaying(false)}
      />
    </>
  );
}
