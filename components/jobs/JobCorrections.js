import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../context/dialogs';
import { isJobCard } from '../../domain/bookings/jobCards.js';
import { toInstant } from '../../domain/time.js';
import { useCorrectPayment, useUndoStep } from '../../hooks/jobs/useCorrections';
import { useFormat } from '../../hooks/useFormat';
import { useClock } from '../../hooks/useNow';
import { PaymentSheet } from '../providers/PaymentSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { isProvider } from './parties';

function UndoButton({ kind, job }) {
  const { t } = useTranslation();
  const undo = useUndoStep(kind);
  const isInTime = useClock((millis) => toInstant(millis) < job.undo.until);
  if (!isInTime) return null;

  async function ask() {
    const [undone, status] = [job, job.undo].map((it) => t(`${kind.texts}.status.${it.status}`));
    const question = {
      title: t('jobs.undo.title', { undone }),
      message: isJobCard(job) ? t('board.undo', { status }) : t('jobs.undo.message', { status }),
      confirmLabel: t('jobs.undo.confirm'),
      cancelLabel: t('jobs.keep'),
    };
    if (await confirm(question)) await undo(job);
  }
  return <Button variant="link" label={t('jobs.undo.ask')} onPress={ask} />;
}

function CorrectMethod({ kind, payment: { id, method, amountTzs } }) {
  const { t } = useTranslation();
  const correct = useCorrectPayment(kind);
  const [visible, setVisible] = useState(false);
  const label = t('jobs.correctMethod');
  return (
    <>
      <Button variant="link" icon="create-outline" label={label} onPress={() => setVisible(true)} />
      <PaymentSheet
        visible={visible}
        title={label}
        confirmLabel={t('common.save')}
        recorded={method}
        amountTzs={amountTzs}
        onRecord={(chosen) => correct({ id, method: chosen })}
        onClose={() => setVisible(false)}
      />
    </>
  );
}

/** What was taken back or corrected, for both parties, and the provider's ways to do so. */
export function JobCorrections({ kind, job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { steps, payment } = job;
  const undoneText = ({ status, at }) =>
    t('jobs.undo.trace', { undone: t(`${kind.texts}.status.${status}`), at: format.dateTime(at) });
  const correctedText = ({ at, amountTzs, method, checkedOutAt }) =>
    t(checkedOutAt ? 'jobs.correctedCheckOut' : 'jobs.correctedMethod', {
      at: format.dateTime(at),
      time: format.dateTime(checkedOutAt),
      amount: format.money(amountTzs),
      method: t(`payments.method.${method}`),
    });
  const traces = [
    ...steps.flatMap(({ undone }) => (undone ? undoneText(undone) : [])),
    ...(payment?.corrections ?? []).map(correctedText),
  ];
  return (
    <>
      {traces.length > 0 && <Notice tone="neutral" message={traces.join('\n')} />}
      {job.undo ? <UndoButton kind={kind} job={job} /> : null}
      {payment && isProvider(job) ? <CorrectMethod kind={kind} payment={payment} /> : null}
    </>
  );
}
