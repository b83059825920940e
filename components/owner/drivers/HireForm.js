import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hireFields, hirePrice, periodProblems } from '../../../domain/drivers/hire.js';
import { phone } from '../../../domain/fields.js';
import { invalid } from '../../../domain/refusal.js';
import { HOUR, later, millisOf, toInstant } from '../../../domain/time.js';
import { useRequestHire } from '../../../hooks/driver/useDrivers';
import { useNow } from '../../../hooks/useNow';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { useSession } from '../../../store/session';
import { HirePrice } from '../../drivers/HirePrice';
import { VehicleField } from '../../jobs/VehicleField';
import { Card } from '../../ui/Card';
import { DateTimeField } from '../../ui/DateTimeField';
import { Form } from '../../ui/Form';
import { PhoneField } from '../../ui/PhoneField';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const periodFields = hireFields.pick({ start: true, end: true });
// An account with only an e-mail address still has to be reachable on the day.
const withPhone = hireFields.extend({ contactPhone: phone });

function workingDayFrom(now) {
  const start = toInstant((Math.floor(millisOf(now) / HOUR) + 1) * HOUR);
  return { start, end: later(start, 8 * HOUR) };
}

function Price({ form, dailyRateTzs }) {
  const { t } = useTranslation();
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const { data: period } = periodFields.safeParse({ start, end });
  if (!(period?.end > period?.start)) return <Text variant="caption">{t('hires.noPriceYet')}</Text>;
  return <HirePrice period={period} dailyRateTzs={dailyRateTzs} />;
}

export function HireForm({ driver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const hasPhone = useSession(({ user }) => Boolean(user?.phone));
  const requestHire = useRequestHire();
  const { id: driverId, dailyRateTzs } = driver;

  const form = useZodForm({
    schema: hasPhone ? hireFields : withPhone,
    defaults: {
      ...workingDayFrom(now),
      vehicleId: null,
      pickup: '',
      contactPhone: '',
      sharePapers: false,
    },
    async onSubmit(values) {
      const problems = periodProblems(values, now);
      if (problems) throw invalid(problems);
      const { priceTzs } = hirePrice(values, dailyRateTzs);
      const { id } = await requestHire({ ...values, driverId, priceTzs });
      navigation.replace('Hire', { id });
    },
  });

  return (
    <Screen
      title={t('hires.request')}
      subtitle={driver.businessName}
      footer={
        <>
          <Price form={form} dailyRateTzs={dailyRateTzs} />
          <SubmitButton form={form} label={t('hires.send')} />
        </>
      }
    >
      <Form form={form}>
        <VehicleField form={form} label={t('hires.vehicle')} />
        <DateTimeField name="start" label={t('hires.start')} min={today} />
        <DateTimeField name="end" label={t('hires.end')} min={today} />
        <TextField name="pickup" label={t('hires.pickup')} hint={t('hires.pickupHint')} />
        {!hasPhone && (
          <PhoneField name="contactPhone" label={t('hires.phone')} hint={t('hires.phoneHint')} />
        )}
        <Card>
          <SwitchField name="sharePapers" label={t('hires.share')} hint={t('hires.shareHint')} />
        </Card>
        <Text variant="caption">{t('hires.priceHelp')}</Text>
      </Form>
    </Screen>
  );
}
