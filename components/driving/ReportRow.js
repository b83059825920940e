import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSyncState } from '../../hooks/useRecordEdits';
import { SyncStatePill } from '../owner/sync/SyncStatePill';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

const TONES = { open: 'warning', waiting: 'warning', repaired: 'good', accepted: 'good' };

function faultState({ closedOn, serviceRecordId }) {
  if (!closedOn) return 'open';
  return serviceRecordId ? 'repaired' : 'closed';
}

/** The faults and offered papers of a VehicleRecord, newest first, each with its `state`. */
export const reportsOf = ({ faults, offeredPapers }) =>
  [
    ...faults.map((fault) => ({ ...fault, isFault: true, state: faultState(fault) })),
    ...offeredPapers.map((offer) => ({ ...offer, state: offer.status })),
  ].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

export const isUnanswered = ({ state }) => state === 'open' || state === 'waiting';

/** Until the server has a report, nobody has been told of it. */
export function ReportPill({ report: { id, state } }) {
  const { t } = useTranslation();
  const sync = useSyncState(id);
  if (sync.state !== 'synced') return <SyncStatePill state={sync.state} />;
  return <Pill tone={TONES[state] ?? 'neutral'} label={t(`driving.state.${state}`)} />;
}

export function ReportRow({ report, plate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, isFault, description, createdAt } = report;
  return (
    <ListRow
      title={description ?? t(isFault ? 'driving.fault' : 'driving.renewedPaper')}
      subtitle={[format.plate(plate), format.date(createdAt)].filter(Boolean).join(' · ')}
      right={<ReportPill report={report} />}
      onPress={() => navigation.navigate(isFault ? 'Fault' : 'OfferedPaper', { id })}
    />
  );
}
