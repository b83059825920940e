import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { date, kilometres, optional } from '../../../domain/fields.js';
import { newSale } from '../../../domain/sales.js';
import { vehicleLine } from '../../../domain/vehicleName.js';
import { useOdometer } from '../../../hooks/owner/useOdometer';
import { useOpenJobs } from '../../../hooks/owner/useOpenJobs';
import { useSale } from '../../../hooks/owner/useSale';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/DateField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';

const schema = newSale.extend({ date, odometerKm: optional(kilometres) });

export function SaleForm({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { id: vehicleId } = vehicle;
  const { sell } = useSale(vehicleId);
  const { saveReading } = useOdometer(vehicleId);
  const hasOpenJobs = Object.values(useOpenJobs()).some(({ items }) =>
    items.some((job) => job.vehicleId === vehicleId),
  );

  const form = useZodForm({
    schema,
    defaults: { date: today, odometerKm: '' },
    async onSubmit({ odometerKm = null, ...sale }) {
      const reading = { ...sale, odometerKm, oldOdometerKm: null };
      if (odometerKm !== null && !(await saveReading(reading))) return false;
      await sell(sale);
      navigation.popToTop();
      navigation.navigate('SoldVehicle', { vehicleId });
      return true;
    },
  });

  return (
    <Screen
      title={t('sales.start')}
      subtitle={vehicleLine(vehicle)}
      footer={<SubmitButton form={form} label={t('sales.mark')} />}
    >
      {hasOpenJobs && (
        <Notice
          tone="warning"
          message={t('errors.sale_has_open_jobs')}
          action={{ label: t('sales.seeJobs'), onPress: () => navigation.navigate('Activity') }}
        />
      )}
      <Card>
        <Text>{t('sales.markHelp')}</Text>
      </Card>
      <Form form={form}>
        <DateField name="date" label={t('sales.date')} max={today} />
        <NumberField
          name="odometerKm"
          label={t('sales.reading')}
          hint={t('sales.readingHelp')}
          suffix="km"
        />
      </Form>
    </Screen>
  );
}
