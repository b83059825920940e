import { useTranslation } from 'react-i18next';
import { useRecordsStatus } from '../../../hooks/useVehicleRecords';
import { Balances } from '../../money/Balances';
import { OwnEntries } from '../../money/OwnEntries';

/** The money of a vehicle on its driver's Home. */
export default function DriverMoney({ record }) {
  const { t } = useTranslation();
  const { hasHistory, isLoading } = useRecordsStatus();
  if (!hasHistory || isLoading) return null;
  return (
    <>
      <Balances record={record} />
      <OwnEntries
        record={record}
        entries={[...record.handIns, ...record.expenses]}
        title={t('hesabu.myMoney')}
        firstShown={3}
      />
    </>
  );
}
