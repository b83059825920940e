import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';

// What an owner would have to type again, each with the name of its format.
const SHOWN_FIELDS = {
  plate: 'plate',
  make: null,
  model: null,
  year: null,
  name: null,
  phone: 'phone',
  licenceExpiryDate: 'date',
  since: 'date',
  title: null,
  description: null,
  number: null,
  issuer: null,
  date: 'date',
  issueDate: 'date',
  expiryDate: 'date',
  dueDate: 'date',
  odometerKm: 'km',
  costTzs: 'money',
  amountTzs: 'money',
  litres: null,
  garageName: null,
  note: null,
};

/** The values of a refused edit, which may be stored nowhere else. */
export function EditedFields({ fields }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = Object.entries(SHOWN_FIELDS).filter(([name]) => (fields[name] ?? '') !== '');
  if (shown.length === 0) return null;
  return (
    <Card inset>
      {shown.map(([name, kind]) => (
        <DetailRow
          key={name}
          label={t(`sync.field.${name}`)}
          value={kind ? format[kind](fields[name]) : String(fields[name])}
        />
      ))}
    </Card>
  );
}
