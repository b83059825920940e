import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../hooks/jobs/useJobs';
import { QueryList } from '../ui/QueryList';
import { SegmentedControl } from '../ui/SegmentedControl';

// Only the first page is kept, and a yard with no network needs all of the day's codes.
const openJobsOf = (as) => ({ as, state: 'open', ...(as === 'yard' && { limit: 100 }) });

/**
 * One party's jobs, for a `scroll={false}` screen: the open ones, which `empty` is for, the past, and
 * any that ended unpaid. All but the past are kept on the device. `header` may be a function of the open jobs.
 */
export function JobList({ kind, as, renderJob, empty, header }) {
  const { t } = useTranslation();
  const [chosen, setState] = useState('open');
  const open = useJobList(kind, openJobsOf(as), { keepOffline: true });
  const unpaid = useJobList(
    kind,
    { as, state: 'unpaid' },
    { keepOffline: true, enabled: Boolean(kind.mayEndUnpaid) },
  );
  const ended = useJobList(kind, { as, state: 'ended' }, { enabled: chosen === 'ended' });
  const count = unpaid.items.length;
  const state = chosen === 'unpaid' && count === 0 ? 'open' : chosen;
  const isOpen = state === 'open';
  const query = { open, unpaid, ended }[state];
  const options = [
    { value: 'open', label: t('jobs.open') },
    ...(count > 0 ? [{ value: 'unpaid', label: t('jobs.unpaid'), count }] : []),
    { value: 'ended', label: t('jobs.ended') },
  ];
  return (
    <QueryList
      query={query}
      renderItem={renderJob}
      empty={isOpen ? empty : { icon: 'time-outline', title: t('jobs.noneEnded') }}
      header={
        <>
          {typeof header === 'function' ? header(open.items) : header}
          <SegmentedControl options={options} value={state} onChange={setState} />
        </>
      }
    />
  );
}
