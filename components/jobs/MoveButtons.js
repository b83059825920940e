import { useTranslation } from 'react-i18next';
import { confirm, prompt } from '../../context/dialogs';
import { useMoveJob } from '../../hooks/jobs/useJobs';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

const SETBACKS = ['declined', 'cancelled'];
const isSetback = (status) => SETBACKS.includes(status);

/**
 * A button for each of `moves`, by default all that the server offers this viewer. Declining and
 * cancelling ask first, for a reason if `asksReason`, under `warning`. `handlers` replace a move's
 * own request.
 */
export function MoveButtons({
  kind,
  job,
  moves = job.moves,
  asksReason,
  warning,
  handlers,
  labels,
}) {
  const { t } = useTranslation();
  const move = useMoveJob(kind);
  const labelOf = (status) => labels?.[status] ?? t(`${kind.texts}.move.${status}`);

  async function send(status) {
    const body = { status, ...kind.seen?.(job) };
    if (!isSetback(status)) return move(job.id, body);
    const question = {
      title: `${labelOf(status)}?`,
      message: warning,
      confirmLabel: labelOf(status),
      cancelLabel: t('jobs.keep'),
      danger: true,
    };
    if (!asksReason) return (await confirm(question)) && move(job.id, body);
    const reason = await prompt({ ...question, label: t('common.reason'), maxLength: 300 });
    return reason && move(job.id, { ...body, reason });
  }

  if (moves.length === 0) return null;
  const ordered = [...moves.filter(isSetback), ...moves.filter((status) => !isSetback(status))];
  return (
    <Row wrap>
      {ordered.map((status, index) => (
        <Button
          key={status}
          grow
          variant={variantOf(status, index === ordered.length - 1)}
          label={labelOf(status)}
          onPress={handlers?.[status] ?? (() => send(status))}
        />
      ))}
    </Row>
  );
}

function variantOf(status, isLast) {
  if (isSetback(status)) return 'danger';
  return isLast ? 'accent' : 'quiet';
}
