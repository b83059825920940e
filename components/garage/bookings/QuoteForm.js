import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../../../context/dialogs';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { MAX_QUOTE_ITEMS, quoteFields, totalOf } from '../../../domain/bookings/quotes.js';
import { MAX_TZS, readMoney } from '../../../domain/money.js';
import { useSendQuote } from '../../../hooks/garage/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';
import { errorText } from '../../../utils/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { IconButton } from '../../ui/IconButton';
import { MoneyField } from '../../ui/MoneyField';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SubmitButton } from '../../ui/SubmitButton';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { BookingFormFrame } from './BookingFormFrame';

const BLANK_ITEM = { description: '', amountTzs: '' };

function RunningTotal({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const typed = useWatch({ control, name: 'items' });
  const total = totalOf(typed.map((item) => ({ amountTzs: readMoney(item.amountTzs).value ?? 0 })));
  if (total > MAX_TZS) return <Notice tone="bad" message={errorText('money_too_large')} />;
  return <DetailRow total label={t('bookings.quote.total')} value={format.money(total)} />;
}

function ItemFields({ index, onRemove }) {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Card>
      <TextField
        name={`items.${index}.description`}
        label={t('bookings.garage.quote.item', { number })}
      />
      <Row align="flex-end">
        <MoneyField
          grow
          name={`items.${index}.amountTzs`}
          label={t('bookings.garage.quote.amount', { number })}
        />
        {onRemove ? (
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('bookings.garage.quote.removeItem', { number })}
            onPress={onRemove}
          />
        ) : null}
      </Row>
    </Card>
  );
}

/** A revision starts from the last quote, since each one prices the whole job. */
export function QuoteForm({ booking, onDone }) {
  const { t } = useTranslation();
  const send = useSendQuote(booking.id);
  const isCard = isJobCard(booking);
  const last = booking.quotes.at(-1);
  const form = useZodForm({
    schema: quoteFields.extend({ inPerson: z.boolean() }),
    defaults: { items: last?.items ?? [BLANK_ITEM], note: '', inPerson: false },
    async onSubmit(values) {
      await send(values);
      toast(isCard ? t('board.saved') : t('bookings.garage.quote.sent'), { tone: 'good' });
      onDone();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  return (
    <BookingFormFrame
      booking={booking}
      form={form}
      title={last ? t('bookings.garage.quote.revised') : t('bookings.garage.quote.title')}
      footer={
        <>
          <RunningTotal control={form.control} />
          <SubmitButton form={form} label={isCard ? undefined : t('bookings.garage.quote.send')} />
        </>
      }
    >
      {last ? <Notice message={t('bookings.garage.quote.wholeJob')} /> : null}
      {fields.map(({ id }, index) => (
        <ItemFields key={id} index={index} onRemove={fields.length > 1 && (() => remove(index))} />
      ))}
      {fields.length < MAX_QUOTE_ITEMS && (
        <Button
          variant="quiet"
          icon="add"
          label={t('bookings.garage.quote.addItem')}
          onPress={() => append(BLANK_ITEM)}
        />
      )}
      <TextField
        multiline
        name="note"
        label={t('bookings.garage.quote.note')}
        hint={t('common.optional')}
      />
      {isCard && <SwitchField name="inPerson" label={t('board.quote.agreed')} />}
    </BookingFormFrame>
  );
}
