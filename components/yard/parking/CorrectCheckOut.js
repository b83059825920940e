import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { instant } from '../../../domain/fields.js';
import { chargeFor } from '../../../domain/parking/charge.js';
import { useCorrectCheckOut } from '../../../hooks/jobs/useCorrections';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { DetailRow } from '../../ui/DetailRow';
import { Form, useField } from '../../ui/Form';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';

const schema = z.object({ checkedOutAt: instant });

function NewTotal({ reservation: { checkedInAt, hourlyRateTzs } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: until } = instant.safeParse(useField('checkedOutAt').value);
  if (!(until >= checkedInAt)) return null;
  const { amountTzs } = chargeFor(checkedInAt, until, hourlyRateTzs);
  return <DetailRow total label={t('payments.total')} value={format.money(amountTzs)} />;
}

/** For a vehicle that left before its check-out was pressed. */
export function CorrectCheckOut({ reservation }) {
  const { t } = useTranslation();
  const correct = useCorrectCheckOut();
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  const form = useZodForm({
    schema,
    defaults: { checkedOutAt: reservation.checkedOutAt },
    guard: false,
    async onSubmit(values) {
      await correct({ id: reservation.id, ...values });
      close();
    },
  });
  const label = t('jobs.correctCheckOut');
  return (
    <>
      <Button variant="link" icon="time-outline" label={label} onPress={() => setVisible(true)} />
      <Sheet visible={visible} title={label} onClose={close} footer={<SubmitButton form={form} />}>
        <Form form={form}>
          <DateTimeField name="checkedOutAt" label={t('parking.checkedOutAt')} />
          <NewTotal reservation={reservation} />
        </Form>
      </Sheet>
    </>
  );
}
