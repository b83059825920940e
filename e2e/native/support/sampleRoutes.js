import { z } from 'zod';
import { DateField } from '../../../components/ui/DateField';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { Form } from '../../../components/ui/Form';
import { MoneyField } from '../../../components/ui/MoneyField';
import { PhoneField } from '../../../components/ui/PhoneField';
import { PlateField } from '../../../components/ui/PlateField';
import { Screen } from '../../../components/ui/Screen';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { date, instant, money, phone, plate } from '../../../domain/fields.js';
import { useZodForm } from '../../../hooks/useZodForm';

export const sample = { save: jest.fn(), broken: true };

const schema = z.object({ plate, phone, cost: money, expiry: date, start: instant });
const defaults = {
  plate: 'T123ABC',
  phone: '+255754123456',
  cost: 85000,
  expiry: '2027-03-05',
  start: '2027-01-07T05:00:00.000Z',
};

function SampleForm({ navigation }) {
  const form = useZodForm({
    schema,
    defaults,
    async onSubmit(values) {
      await sample.save(values);
      navigation.goBack();
    },
  });
  return (
    <Screen title="Sample form" footer={<SubmitButton form={form} />}>
      <Form form={form}>
        <PlateField name="plate" label="Plate" />
        <PhoneField name="phone" label="Phone" />
        <MoneyField name="cost" label="Cost" />
        <DateField name="expiry" label="Expiry" />
        <DateTimeField name="start" label="Start" />
      </Form>
    </Screen>
  );
}

function SampleFault() {
  if (sample.broken) throw new Error('Sample fault');
  return <Screen title="Mended" />;
}

/** Screens that use the kit alone, so that its tests rest on no feature. */
export const sampleRoutes = [
  { name: 'SampleForm', path: 'sample-form', bundled: () => ({ default: SampleForm }) },
  { name: 'SampleFault', path: 'sample-fault', bundled: () => ({ default: SampleFault }) },
];
