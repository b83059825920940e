import { z } from 'zod';
import { handoverEdits, isOver, peopleAmong, turnsOf } from '../../domain/drivers/assignments.js';
import { RESOURCES } from '../../domain/records/resources.js';
import { withFile } from '../../store/withFile';
import { useRecordEdits } from '../useRecordEdits';
import { useToday } from '../useToday';
import { useVehicleRecords } from '../useVehicleRecords';
import { useZodForm } from '../useZodForm';
import { useHandover } from './useHandover';

const resource = 'assignments';
const { fields: assignmentFields, defaults: blank } = RESOURCES[resource];
const schema = assignmentFields.omit({ fileUrl: true }).extend({ licence: z.any() });

/** A licence that was a vehicle's document keeps its pages there, but no longer counts or is reminded of. */
export function handedOnEdits({ id, expiryDate }) {
  const update = (name, fields) => ({ resource: name, action: 'update', recordId: id, fields });
  const stopped = update('reminders', { status: 'dismissed', closedFor: expiryDate });
  return [update('documents', { handedOn: true }), ...(expiryDate ? [stopped] : [])];
}

/** The form for `before`, or for a new driver, whose licence may be one of the vehicle's documents. */
export function useAssignmentForm({ record, before, document, onSaved }) {
  const { save } = useRecordEdits();
  const today = useToday();
  const offerToEndShare = useHandover(record);
  const fleet = useVehicleRecords().filter((one) => one.vehicle.ownerId === record.vehicle.ownerId);

  /** A renewal reaches the person's other vehicles at once, also with no network. */
  function renewalsElsewhere({ name, licenceExpiryDate }) {
    if (name !== before.name || licenceExpiryDate === before.licenceExpiryDate) return [];
    const isThis = ({ id }) => id === before.id;
    const theirs = peopleAmong(fleet.flatMap(turnsOf)).find((all) => all.some(isThis)) ?? [];
    return theirs
      .filter((turn) => !isThis(turn) && !isOver(turn, today))
      .map(({ id }) => ({
        resource,
        action: 'update',
        recordId: id,
        fields: { licenceExpiryDate },
      }));
  }

  async function onSubmit({ licence, ...values }) {
    const fields = { ...values, vehicleId: record.vehicle.id };
    const action = before ? 'update' : 'create';
    await save([
      ...(before ? renewalsElsewhere(values) : handoverEdits(record, values.since)),
      await withFile({ resource, action, recordId: before?.id, fields, before }, licence),
      ...(document && values.licenceExpiryDate ? handedOnEdits(document) : []),
    ]);
    if (!before) await offerToEndShare(values);
    onSaved();
  }

  const defaults = {
    ...blank,
    since: today,
    licenceExpiryDate: document?.expiryDate ?? null,
    ...before,
    licence: [before, document].find((one) => one?.fileUrl) ?? null,
  };
  return useZodForm({ schema, defaults, onSubmit });
}
