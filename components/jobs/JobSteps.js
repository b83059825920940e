import { useTranslation } from 'react-i18next';
import { dateInTanzania } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { StepTracker } from '../ui/StepTracker';
import { JobCorrections } from './JobCorrections';

/**
 * A job's way along `path`, its usual statuses in order. A status beside the path takes the place of
 * the last one reached, and one that ends the job says why. `step.<status>` texts, where a kind has
 * them, are shorter words that fit side by side.
 */
function Progress({ kind, job, path }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const labelOf = (status) => t(`${kind.texts}.status.${status}`);
  const last = job.steps.at(-1);

  // A step is narrow, and a Swahili time has both clocks.
  function timeLines(at) {
    const time = format.time(at).replace(/ (?!\d)/g, '\n');
    return dateInTanzania(at) === today ? time : `${format.day(at)}\n${time}`;
  }

  if (job.endedAt && !path.includes(job.status)) {
    const cause = last.by.endsWith('_gone') ? t(`jobs.${last.by}`) : job.reason;
    const message = [cause, format.dateTime(last.at)].filter(Boolean).join('\n');
    return <Notice tone="warning" title={labelOf(job.status)} message={message} />;
  }

  const reached = path.indexOf(job.steps.findLast(({ status }) => path.includes(status))?.status);
  const steps = path.map((usual, index) => {
    const status = index === reached ? job.status : usual;
    const at = index <= reached && job.steps.findLast((step) => step.status === status)?.at;
    const time = at && timeLines(at);
    return {
      label: t([`${kind.texts}.step.${status}`, `${kind.texts}.status.${status}`]),
      time: time || undefined,
    };
  });
  return (
    <Card>
      <StepTracker steps={steps} current={job.endedAt ? path.length : reached} />
    </Card>
  );
}

export function JobSteps({ kind, job, path }) {
  return (
    <>
      <Progress kind={kind} job={job} path={path} />
      <JobCorrections kind={kind} job={job} />
    </>
  );
}
