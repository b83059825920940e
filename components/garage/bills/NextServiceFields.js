import { useTranslation } from 'react-i18next';
import { DateField } from '../../ui/DateField';
import { NumberField } from '../../ui/NumberField';

export function NextServiceFields({ dateHint }) {
  const { t } = useTranslation();
  const optional = t('common.optional');
  return (
    <>
      <DateField
        name="nextServiceDate"
        label={t('bills.nextServiceDate')}
        hint={dateHint ?? optional}
      />
      <NumberField
        name="nextServiceKm"
        label={t('bills.nextServiceKm')}
        suffix="km"
        hint={optional}
      />
    </>
  );
}
