import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../../../context/dialogs';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { quoteFields } from '../../../domain/bookings/quotes.js';
import { useSendQuote } from '../../../hooks/garage/useBookings';
import { useZodForm } from '../../../hooks/useZodForm';
import { Notice } from '../../ui/Notice';
import { SubmitButton } from '../../ui/SubmitButton';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { BookingFormFrame } from './BookingFormFrame';
import { BLANK_ITEM, ItemList, RunningTotal } from './ItemList';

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
      const saved = values.inPerson ? t('board.saved') : t('board.quote.toSend');
      toast(isCard ? saved : t('bookings.garage.quote.sent'), { tone: 'good' });
      onDone();
    },
  });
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
      <ItemList control={form.control} />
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
