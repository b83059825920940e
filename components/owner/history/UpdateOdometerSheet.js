import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { confirm, toast } from '../../../context/dialogs';
import { kilometres } from '../../../domain/fields.js';
import { isFromService, useOdometer } from '../../../hooks/owner/useOdometer';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { NumberField } from '../../ui/NumberField';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { ConfirmationWarning } from './ConfirmationWarning';
import { ReadingList } from './ReadingList';

const schema = z.object({ odometerKm: kilometres });

export function UpdateOdometerSheet({ vehicleId, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { vehicleRecord, readings, mayCorrect, saveReading, removeReading } =
    useOdometer(vehicleId);
  const [corrected, setCorrected] = useState(null);
  const latest = readings.at(-1);

  const form = useZodForm({
    schema,
    defaults: { odometerKm: '' },
    async onSubmit({ odometerKm }, { reset }) {
      if (!(await saveReading(odometerKm, { corrected, today }))) return false;
      reset({ odometerKm: '' });
      setCorrected(null);
      onClose();
      toast(t('history.odometer.saved'), { tone: 'good' });
      return true;
    },
  });

  function correct(reading) {
    setCorrected(reading);
    form.reset({ odometerKm: reading?.odometerKm ?? '' });
  }

  function close() {
    correct(null);
    onClose();
  }

  async function remove() {
    const title = t('history.odometer.deleteTitle');
    if (!(await confirm({ title, confirmLabel: t('common.delete'), danger: true }))) return;
    await removeReading(corrected);
    correct(null);
  }

  const shown = corrected ?? latest;
  const about = shown && { km: format.km(shown.odometerKm), date: format.date(shown.date) };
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
        {corrected && <ConfirmationWarning record={corrected} vehicle={vehicleRecord.vehicle} />}
        <NumberField
          name="odometerKm"
          label={corrected ? t('history.odometer.rightReading') : t('history.odometer.today')}
          suffix="km"
          submitOnEnter
        />
      </Form>
      {corrected ? (
        <Row>
          <Button grow variant="quiet" label={t('common.back')} onPress={() => correct(null)} />
          {!isFromService(corrected) && (
            <Button grow variant="danger" label={t('common.delete')} onPress={remove} />
          )}
        </Row>
      ) : (
        <ReadingList readings={readings} mayCorrect={mayCorrect} onCorrect={correct} />
      )}
    </Sheet>
  );
}
