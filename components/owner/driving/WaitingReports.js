import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { isUnanswered, ReportRow, reportsOf } from '../../driving/ReportRow';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';

/** What drivers have sent, and nobody has dealt with. */
export function WaitingReports() {
  const { t } = useTranslation();
  const rows = useVehicleRecords()
    .filter(({ access }) => may(access, 'keep'))
    .flatMap((record) =>
      reportsOf(record)
        .filter(isUnanswered)
        .map((report) => (
          <ReportRow key={report.id} report={report} plate={record.vehicle.plate} />
        )),
    );
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('driving.fromDrivers')}</SectionTitle>
      <Card list>{rows}</Card>
    </>
  );
}
