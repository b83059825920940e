import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../context/dialogs';
import { nextServiceFields } from '../../../domain/bills/bill.js';
import { completionFieldsFor } from '../../../domain/bookings/fields.js';
import { kindsOfFinish } from '../../../domain/bookings/finish.js';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { approvedQuote } from '../../../domain/bookings/quotes.js';
import { doubtAbout } from '../../../domain/records/odometer.js';
import { dateInTanzania } from '../../../domain/time.js';
import { isRoutineKind, WORK_KINDS } from '../../../domain/workKinds.js';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { GARAGE_BOOKING } from '../../../hooks/garage/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { ChoiceField } from '../../ui/ChoiceField';
import { MoneyField } from '../../ui/MoneyField';
import { NumberField } from '../../ui/NumberField';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { NextServiceFields } from '../bills/NextServiceFields';
import { BookingFormFrame } from './BookingFormFrame';
import { QuoteStanding } from './BookingQuotes';
import { useBookingWords } from './bookingWords';

/** The ticks follow the words of the work done, until someone changes them by hand. */
function useSuggestedKinds(form, booking) {
  const description = useWatch({ control: form.control, name: 'description' });
  const suggested = useRef(form.getValues('kinds'));
  useEffect(() => {
    if (form.getValues('kinds').join() !== suggested.current.join()) return;
    const kinds = kindsOfFinish(booking, description);
    if (kinds.join() !== suggested.current.join()) form.setValue('kinds', kinds);
    suggested.current = kinds;
  }, [form, booking, description]);
}

export function CompletionForm({ booking, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const move = useMoveJob(GARAGE_BOOKING);
  const { service } = useBookingWords(booking);
  const agreed = approvedQuote(booking.quotes);
  const km = format.km(booking.lastOdometerKm);

  /** A correction of the reading would stay on record, so a slipped digit is questioned. */
  function acceptReading(odometerKm) {
    const atBooking = {
      id: booking.id,
      date: dateInTanzania(booking.createdAt),
      odometerKm: booking.lastOdometerKm,
    };
    const found = km && odometerKm !== null && doubtAbout([atBooking], { date: today, odometerKm });
    if (!found) return true;
    return confirm({
      title: t('history.odometer.isRight', { km: format.km(odometerKm) }),
      message: t('bookings.garage.finish.doubt', { km }),
      confirmLabel: t('history.odometer.keep'),
      cancelLabel: t('history.odometer.change'),
    });
  }

  const description = agreed?.items.map((item) => item.description).join(', ') ?? service;
  const form = useZodForm({
    schema: completionFieldsFor(booking.quotes).merge(nextServiceFields),
    defaults: {
      costTzs: agreed?.totalTzs ?? '',
      odometerKm: (isJobCard(booking) && booking.lastOdometerKm) || '',
      description,
      kinds: kindsOfFinish(booking, description),
      nextServiceDate: '',
      nextServiceKm: '',
    },
    async onSubmit(values) {
      if (!(await acceptReading(values.odometerKm))) return false;
      await move(booking.id, { status: 'completed', ...values });
      toast(t('bookings.garage.finish.done'), { tone: 'good' });
      return onDone();
    },
  });
  useSuggestedKinds(form, booking);
  const kinds = useWatch({ control: form.control, name: 'kinds' });

  return (
    <BookingFormFrame
      booking={booking}
      form={form}
      title={t('bookings.garage.finish.title')}
      footer={<SubmitButton form={form} label={t('bookings.garage.finish.submit')} />}
    >
      <Text variant="caption">{t('bookings.garage.finish.help')}</Text>
      <QuoteStanding quotes={booking.quotes} />
      <MoneyField name="costTzs" label={t('bookings.garage.finish.cost')} />
      <NumberField
        name="odometerKm"
        label={t('bookings.garage.finish.odometer')}
        suffix="km"
        hint={
          km && !isJobCard(booking)
            ? t('bookings.garage.finish.whenBooked', { km })
            : t('board.noReading')
        }
      />
      <TextField multiline name="description" label={t('bookings.garage.finish.description')} />
      <ChoiceField
        multiple
        scroll
        name="kinds"
        label={t('history.field.kinds')}
        hint={kinds.map((kind) => t(`work.${kind}`)).join(', ')}
        options={WORK_KINDS.map((value) => ({ value, label: t(`work.${value}`) }))}
      />
      <Text variant="caption">
        {kinds.some(isRoutineKind) ? t('history.effect.forOwner') : t('history.effect.notForOwner')}
      </Text>
      <NextServiceFields dateHint={t('bills.nextServiceHint')} />
    </BookingFormFrame>
  );
}
