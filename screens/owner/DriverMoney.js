import { useTranslation } from 'react-i18next';
import { Balances } from '../../components/money/Balances';
import { OwnEntries } from '../../components/money/OwnEntries';
import { useRecordsStatus } from '../../hooks/useVehicleRecords';

/** The money of a vehicle on its driver's Home. It is here to be fetched with these screens, not before. */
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
