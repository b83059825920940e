import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPlate } from '../../../domain/plate.js';
import { may } from '../../../domain/records/access.js';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { isUnanswered, ReportRow, reportsOf } from '../../driving/ReportRow';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

const isUnreceived = ({ byDriver, received }) => byDriver && !received;

function HandInsRow({ record: { vehicle, handIns } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cash-outline"
      title={t('money.toReceive', { count: handIns.filter(isUnreceived).length })}
      subtitle={formatPlate(vehicle.plate)}
      onPress={() => navigation.navigate('AllMoney', { vehicleId: vehicle.id })}
    />
  );
}

/** What drivers have sent, and nobody has dealt with. */
export function WaitingReports() {
  const { t } = useTranslation();
  const rows = useVehicleRecords()
    .filter(({ access }) => may(access, 'keep'))
    .flatMap((record) => [
      ...reportsOf(record)
        .filter(isUnanswered)
        .map((report) => (
          <ReportRow key={report.id} report={report} plate={record.vehicle.plate} />
        )),
      ...(record.handIns.some(isUnreceived)
        ? [<HandInsRow key={record.vehicle.id} record={record} />]
        : []),
    ]);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('driving.fromDrivers')}</SectionTitle>
      <Card list>{rows}</Card>
    </>
  );
}
