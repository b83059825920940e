import { useTranslation } from 'react-i18next';
import { backwardSteps, readingsOf } from '../../../domain/records/odometer.js';
import { vehicleLine } from '../../../domain/vehicleName.js';
import { Pill } from '../../ui/Pill';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';
import { RecordSummary } from '../history/RecordSummary';
import { ImportSteps } from './ImportSteps';

/** Into this vehicle, and into any other of its owner's that a row's plate names. */
export function HistoryImport({ vehicleRecord }) {
  const { t } = useTranslation();
  const { vehicle } = vehicleRecord;

  function rendererFor(rows) {
    const own = rows.filter(({ vehicleId }) => vehicleId === vehicle.id);
    const serviceRecords = [...vehicleRecord.serviceRecords, ...own];
    const doubtful = new Set(
      backwardSteps(readingsOf({ ...vehicleRecord, serviceRecords })).flat(),
    );
    const renderRow = (record) => (
      <>
        {own.length < rows.length && (
          <Row>
            <Plate plate={record.plate} />
          </Row>
        )}
        <RecordSummary
          record={record}
          detail={record.kinds.map((kind) => t(`work.${kind}`)).join(', ')}
        />
        {doubtful.has(record) && <Pill tone="warning" label={t('imports.outOfOrder')} />}
      </>
    );
    return renderRow;
  }

  return (
    <ImportSteps
      target="history"
      source={{ path: `/vehicles/${vehicle.id}/import`, list: 'records' }}
      ownerId={vehicle.ownerId}
      subtitle={vehicleLine(vehicle)}
      rendererFor={rendererFor}
    />
  );
}
