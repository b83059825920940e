import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../context/dialogs';
import { doubtAbout, readingsOf } from '../../domain/records/odometer.js';
import { useAccountId } from '../../store/session';
import { useFormat } from '../useFormat';
import { useRecordEdits } from '../useRecordEdits';
import { useVehicleRecord } from '../useVehicleRecords';

const resource = 'odometer-readings';

/** A service record is a reading too. */
export const isFromService = (reading) => 'description' in reading;

/** A vehicle's readings, oldest first, and the ways to question and change them. */
export function useOdometer(vehicleId) {
  const { t } = useTranslation();
  const format = useFormat();
  const accountId = useAccountId();
  const { save } = useRecordEdits();
  const vehicleRecord = useVehicleRecord(vehicleId);
  const readings = useMemo(() => (vehicleRecord ? readingsOf(vehicleRecord) : []), [vehicleRecord]);

  const mayCorrect = ({ enteredBy }) =>
    vehicleRecord.vehicle.ownerId === accountId || enteredBy === accountId;

  /** Whether to save `{ id, date, odometerKm }`: asks when it disagrees with the other readings. */
  async function acceptReading(reading) {
    const found = reading.odometerKm != null && doubtAbout(readings, reading);
    if (!found) return true;
    return confirm({
      title: t('history.odometer.isRight', { km: format.km(reading.odometerKm) }),
      message: t(`history.odometer.doubt.${found.doubt}`, {
        km: format.km(found.other.odometerKm),
        date: format.date(found.other.date),
      }),
      confirmLabel: t('history.odometer.keep'),
      cancelLabel: t('history.odometer.change'),
    });
  }

  /** Corrects `corrected`, or records the reading of `today`. False if the user thinks again. */
  async function saveReading(odometerKm, { corrected, today }) {
    const before =
      corrected ??
      readings.findLast((one) => one.date === today && !isFromService(one) && mayCorrect(one));
    const date = before?.date ?? today;
    if (!(await acceptReading({ id: before?.id, date, odometerKm }))) return false;
    const edit = before
      ? {
          resource: isFromService(before) ? 'service-records' : resource,
          action: 'update',
          recordId: before.id,
          fields: { odometerKm },
        }
      : { resource, action: 'create', fields: { vehicleId, date, odometerKm } };
    await save([edit]);
    return true;
  }

  const removeReading = ({ id }) => save([{ resource, action: 'delete', recordId: id }]);

  return { vehicleRecord, readings, mayCorrect, acceptReading, saveReading, removeReading };
}
