import { useState } from 'react';
import { z } from 'zod';
import { lastPrice, unitOf, usualUnit } from '../../domain/money/fuel.js';
import { HAND_IN } from '../../domain/money/ledger.js';
import { RESOURCES } from '../../domain/records/resources.js';
import { invalid } from '../../domain/refusal.js';
import { withFile } from '../../store/withFile';
import { newId } from '../../utils/newId';
import { useOdometer } from '../owner/useOdometer';
import { useRecordEdits } from '../useRecordEdits';
import { useToday } from '../useToday';
import { useZodForm } from '../useZodForm';

const { expenses, 'hand-ins': handIns } = RESOURCES;
const NO_FUEL = {
  litres: null,
  pricePerLitreTzs: null,
  fuelUnit: null,
  fullTank: false,
  missedFill: false,
};

const resourceOf = (kind) => (kind === HAND_IN ? 'hand-ins' : 'expenses');

/** What was typed under a kind that is no longer chosen is neither checked nor saved. */
function fieldsOf(values, before) {
  const { fileUrl, received, ...fields } = values;
  if (values.kind === HAND_IN) return before ? { ...fields, received } : fields;
  if (values.kind !== 'fuel') return { ...fields, ...NO_FUEL, odometerKm: before?.odometerKm };
  // Litres that were typed say the price themselves.
  return fields.litres ? { ...fields, pricePerLitreTzs: null } : fields;
}

const schemaFor = (before) =>
  z.any().transform(({ receipt, ...values }, context) => {
    const resource = resourceOf(values.kind);
    const { data, error } = RESOURCES[resource].fields.safeParse(fieldsOf(values, before));
    error?.issues.forEach((issue) => context.addIssue(issue));
    return { resource, kind: values.kind, fields: data, receipt };
  });

/** The form for a new expense or hand-in of `record`'s vehicle that begins with `start`, or for `entry`. */
export function useMoneyForm({ record, entry, start, onSaved }) {
  const today = useToday();
  const { save } = useRecordEdits();
  const { vehicle } = record;
  const { readings, acceptReading } = useOdometer(vehicle.id);
  const [before] = useState(entry);

  async function onSubmit({ resource, kind, fields, receipt }) {
    const problems = RESOURCES[resource].check(fields, today);
    if (problems) throw invalid(problems);
    const recordId = before?.id ?? newId();
    const isNewReading = fields.odometerKm !== before?.odometerKm || fields.date !== before?.date;
    if (isNewReading && !(await acceptReading({ id: recordId, ...fields }))) return false;
    const action = before ? 'update' : 'create';
    const edit = {
      resource,
      action,
      recordId,
      before,
      fields: { ...fields, vehicleId: vehicle.id },
    };
    await save([await withFile(edit, receipt)]);
    onSaved({ ...fields, kind });
    return true;
  }

  const fuelUnit = vehicle.fuel === 'petrol_cng' ? usualUnit(record) : unitOf(vehicle);
  const fresh = { date: today, fuelUnit, pricePerLitreTzs: lastPrice(record, fuelUnit), ...start };
  const opened = before && {
    ...before,
    kind: before.kind ?? HAND_IN,
    fuelUnit: unitOf(vehicle, before),
  };
  const defaults = {
    ...handIns.defaults,
    ...expenses.defaults,
    ...(opened ?? fresh),
    receipt: before?.fileUrl ? before : null,
  };
  return {
    form: useZodForm({ schema: schemaFor(before), defaults, onSubmit }),
    today,
    lastReading: readings.at(-1),
  };
}
