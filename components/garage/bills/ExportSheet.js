import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { date } from '../../../domain/fields.js';
import { useExportBills } from '../../../hooks/garage/useBills';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { DateField } from '../../ui/DateField';
import { Form } from '../../ui/Form';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';

const schema = z.object({ from: date, to: date });

export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const exportBills = useExportBills();
  const form = useZodForm({
    schema,
    defaults: { from: `${today.slice(0, 7)}-01`, to: today },
    guard: false,
    onSubmit: (period) => exportBills(period).then(onClose),
  });
  const label = t('bills.money.export');
  return (
    <Sheet
      visible
      onClose={onClose}
      title={label}
      subtitle={t('bills.money.exportHelp')}
      footer={<SubmitButton form={form} label={label} />}
    >
      <Form form={form}>
        <DateField name="from" label={t('bills.money.from')} max={today} />
        <DateField name="to" label={t('bills.money.to')} max={today} />
      </Form>
    </Sheet>
  );
}
