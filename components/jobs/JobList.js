import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../hooks/jobs/useJobs';
import { QueryList } from '../ui/QueryList';
import { SegmentedControl } from '../ui/SegmentedControl';

/**
 * One party's open and past jobs, for a `scroll={false}` screen. `empty` is for the open ones, which
 * `keepOffline` keeps on the device.
 */
export function JobList({ kind, as, renderJob, empty, header, keepOffline }) {
  const { t } = useTranslation();
  const [state, setState] = useState('open');
  const isOpen = state === 'open';
  const query = useJobList(kind, { as, state }, { keepOffline: keepOffline && isOpen });
  const options = [
    { value: 'open', label: t('jobs.open') },
    { value: 'ended', label: t('jobs.ended') },
  ];
  return (
    <QueryList
      query={query}
      renderItem={renderJob}
      empty={isOpen ? empty : { icon: 'time-outline', title: t('jobs.noneEnded') }}
      header={
        <>
          {header}
          <SegmentedControl options={options} value={state} onChange={setState} />
        </>
      }
    />
  );
}
