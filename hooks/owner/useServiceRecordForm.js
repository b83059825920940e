import { useState } from 'react';
import { z } from 'zod';
import { repairEdit } from '../../domain/drivers/reports.js';
import { kindsOf } from '../../domain/history/guessKinds.js';
import { RESOURCES } from '../../domain/records/resources.js';
import { invalid } from '../../domain/refusal.js';
import { newId } from '../../utils/newId';
import { useEntry } from '../useDriving';
import { useRecordEdits } from '../useRecordEdits';
import { useToday } from '../useToday';
import { useZodForm } from '../useZodForm';
import { useOdometer } from './useOdometer';

const resource = 'service-records';
const { fields: recordFields, defaults: blankRecord, check } = RESOURCES[resource];
const schema = recordFields.extend({ receipts: z.array(z.any()) });

function receiptEdits(stored, wanted, owners) {
  const firstPosition = (stored.at(-1)?.position ?? 0) + 1;
  const removed = stored.filter(({ id }) => !wanted.some((receipt) => receipt.id === id));
  const added = wanted.filter(({ id }) => !id);
  return [
    ...removed.map(({ id }) => ({ resource: 'receipts', action: 'delete', recordId: id })),
    ...added.map((file, index) => ({
      resource: 'receipts',
      action: 'create',
      fields: { ...owners, position: firstPosition + index },
      file,
    })),
  ];
}

/** The form for a new service of `vehicleId`, or for `record` with its `receipts`. It closes `faultId`. */
export function useServiceRecordForm({ vehicleId, record, receipts = [], faultId, onSaved }) {
  const today = useToday();
  const { save } = useRecordEdits();
  const { vehicleRecord, readings, acceptReading } = useOdometer(vehicleId);
  const { entry: fault } = useEntry('faults', faultId);
  const [opened] = useState({ record, receipts });
  const before = opened.record;

  async function onSubmit({ receipts: wanted, ...fields }) {
    const problems = check(fields, today);
    if (problems) throw invalid(problems);
    const recordId = before?.id ?? newId();
    const isNewReading = fields.odometerKm !== before?.odometerKm || fields.date !== before?.date;
    if (isNewReading && !(await acceptReading({ id: recordId, ...fields }))) return false;
    const kinds = before ? fields.kinds : kindsOf(fields);
    const action = before ? 'update' : 'create';
    await save([
      { resource, action, recordId, fields: { ...fields, kinds, vehicleId }, before },
      ...receiptEdits(opened.receipts, wanted, { vehicleId, serviceRecordId: recordId }),
      ...(fault ? [repairEdit(fault, { id: recordId, date: fields.date })] : []),
    ]);
    onSaved();
    return true;
  }

  const defaults = {
    ...blankRecord,
    date: today,
    description: fault?.description ?? null,
    ...before,
    receipts: opened.receipts,
  };
  return {
    form: useZodForm({ schema, defaults, onSubmit }),
    today,
    lastReading: readings.at(-1),
    vehicleRecord,
  };
}
