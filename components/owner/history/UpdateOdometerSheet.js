import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { confirm, toast } from '../../../context/dialogs';
import * as field from '../../../domain/fields.js';
import { may } from '../../../domain/records/access.js';
import { isCarried, isReplacement } from '../../../domain/records/odometer.js';
import { useLateChange } from '../../../hooks/owner/useLateChange';
import { useOdometer } from '../../../hooks/owner/useOdometer';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { ConfirmationWarning } from './ConfirmationWarning';
import { ReadingList } from './ReadingList';
import { ReplacementFields } from './ReplacementFields';

const anyReading = z.object({ odometerKm: field.kilometres });
const schema = z.discriminatedUnion('isReplaced', [
  anyReading.extend({ isReplaced: z.literal(false) }),
  anyReading.extend({
    isReplaced: z.literal(true),
    oldOdometerKm: field.kilometres,
    date: field.date,
  }),
]);
const BLANK = { odometerKm: '', isReplaced: false, oldOdometerKm: '', date: '' };

export function UpdateOdometerSheet({ vehicleId, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { aboutDeleting } = useLateChange();
  const today = useToday();
  const { vehicleRecord, readings, mayCorrect, saveReading, removeReading } =
    useOdometer(vehicleId);
  const [corrected, setCorrected] = useState(null);
  const latest = readings.at(-1);

  const form = useZodForm({
    schema,
    defaults: BLANK,
    async onSubmit({ odometerKm, oldOdometerKm = null, date }, { reset }) {
      const fields = { odometerKm, oldOdometerKm, date: date ?? corrected?.date ?? today };
      if (!(await saveReading(fields, corrected))) return false;
      reset(BLANK);
      setCorrected(null);
      onClose();
      toast(t('history.odometer.saved'), { tone: 'good' });
      return true;
    },
  });

  const isReplaced = useWatch({ control: form.control, name: 'isReplaced' });

  function suggestReplacement() {
    const previous = corrected
      ? readings[readings.findIndex(({ id }) => id === corrected.id) - 1]
      : latest;
    form.setValue('oldOdometerKm', corrected?.oldOdometerKm ?? previous?.odometerKm ?? '');
    form.setValue('date', corrected?.date ?? today);
  }

  function correct(reading) {
    setCorrected(reading);
    if (!reading) return form.reset(BLANK);
    const { odometerKm, oldOdometerKm, date } = reading;
    return form.reset({ odometerKm, oldOdometerKm, date, isReplaced: isReplacement(reading) });
  }

  function close() {
    correct(null);
    onClose();
  }

  async function remove() {
    const title = t('history.odometer.deleteTitle');
    const question = { title, message: aboutDeleting(corrected), confirmLabel: t('common.delete') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await removeReading(corrected);
    correct(null);
  }

  const shown = corrected ?? latest;
  const about = shown && { km: format.km(shown.odometerKm), date: format.date(shown.date) };
  const usualLabel = corrected ? t('history.odometer.rightReading') : t('history.odometer.today');
  return (
    <Sheet
      visible={visible}
      onClose={close}
      form={form}
      title={corrected ? t('history.odometer.correct') : t('history.odometer.update')}
      subtitle={about && t('history.odometer.reading', about)}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        {corrected && <ConfirmationWarning record={corrected} />}
        <NumberField
          name="odometerKm"
          label={isReplaced ? t('history.odometer.newOne') : usualLabel}
          suffix="km"
          submitOnEnter
        />
        {may(vehicleRecord?.access, 'keep') && !(corrected && isCarried(corrected)) && (
          <ReplacementFields today={today} onTurnOn={suggestReplacement} />
        )}
        {isReplaced && <Notice tone="neutral" message={t('proofs.late.replaced')} />}
      </Form>
      {corrected ? (
        <Row>
          <Button grow variant="quiet" label={t('common.back')} onPress={() => correct(null)} />
          {!isCarried(corrected) && (
            <Button grow variant="danger" label={t('common.delete')} onPress={remove} />
          )}
        </Row>
      ) : (
        <ReadingList
          vehicleId={vehicleId}
          readings={readings}
          mayCorrect={mayCorrect}
          onCorrect={correct}
        />
      )}
    </Sheet>
  );
}
