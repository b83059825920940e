import { useFormat } from '../../../hooks/useFormat';
import { Form } from '../../ui/Form';
import { Screen } from '../../ui/Screen';
import { useBookingWords } from './bookingWords';

/** The frame of a form about one booking. */
export function BookingFormFrame({ booking, form, children, ...screen }) {
  const format = useFormat();
  const { service } = useBookingWords(booking);
  return (
    <Screen backIcon="close" subtitle={`${service} · ${format.plate(booking.plate)}`} {...screen}>
      <Form form={form}>{children}</Form>
    </Screen>
  );
}
