import { useTranslation } from 'react-i18next';
import { DeleteEntryButton } from '../../components/driving/DeleteEntryButton';
import { ReportPill, reportsOf } from '../../components/driving/ReportRow';
import { FaultActions } from '../../components/owner/driving/FaultActions';
import { Byline } from '../../components/owner/managers/Byline';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Card } from '../../components/ui/Card';
import { FileThumbnails } from '../../components/ui/FileThumbnails';
import { Plate } from '../../components/ui/Plate';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { may } from '../../domain/records/access.js';
import { useEntry } from '../../hooks/useDriving';
import { useFormat } from '../../hooks/useFormat';

export default function FaultScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { record, entry: fault } = useEntry('faults', route.params.id);
  if (!fault) return <RecordNotHere title={t('driving.gone')} />;

  const sender = record.assignments.find(({ driverUserId }) => driverUserId === fault.createdBy);
  return (
    <Screen
      title={t('driving.fault')}
      subtitle={[sender?.name, format.date(fault.date)].filter(Boolean).join(' · ')}
      right={<Plate plate={record.vehicle.plate} />}
    >
      <Card>
        <Row>
          <ReportPill report={reportsOf(record).find(({ id }) => id === fault.id)} />
        </Row>
        {fault.description ? <Text variant="paragraph">{fault.description}</Text> : null}
        <FileThumbnails files={fault.fileUrl ? [fault] : []} title={t('driving.fault')} />
        <Byline entry={fault} />
      </Card>
      {may(record.access, 'keep') ? (
        <FaultActions record={record} fault={fault} />
      ) : (
        <DeleteEntryButton record={record} resource="faults" entry={fault} />
      )}
    </Screen>
  );
}
